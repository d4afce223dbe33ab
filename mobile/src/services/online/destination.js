const OUTSIDE_PROTOCOLS = ['https:', 'http:', 'mailto:', 'tel:'];
const DOCUMENT_PATH = /^documents\/([^/]+)\/file\/?$/i;
const NOWHERE = { kind: 'nowhere' };

function classify(server, url) {
  // Under a sub-path, the rest of the host belongs to others, who must not see the token either.
  if (url.origin !== server.origin || !url.pathname.startsWith(server.pathname)) {
    return OUTSIDE_PROTOCOLS.includes(url.protocol) ? { kind: 'outside', url: url.href } : NOWHERE;
  }
  // Android's web view would hand a PDF to the public Downloads folder.
  const documentId = url.pathname.slice(server.pathname.length).match(DOCUMENT_PATH)?.[1];
  if (documentId) return { kind: 'document', documentId: decodeURIComponent(documentId) };
  return { kind: 'page', url: url.href };
}

/**
 * Where an address leads: to a `page` of the council's server, to one of its `document`s,
 * `outside`, or `nowhere`. A path counts from the server's address, sub-path included.
 */
export function destinationOf(serverUrl, address) {
  try {
    const url = new URL(address.startsWith('/') ? serverUrl + address : address);
    return classify(new URL(`${serverUrl}/`), url);
  } catch {
    return NOWHERE;
  }
}

const withoutFragment = (url) => url.split('#')[0];

export const isSamePage = (url, otherUrl) => withoutFragment(url) === withoutFragment(otherUrl);

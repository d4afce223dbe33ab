import { randomUUID } from 'node:crypto';

export const PASSWORD = 'test-password';
export const CHEAPEST_PASSWORD_COST = 4;

/** One call. `body` is the parsed JSON of a JSON answer, and otherwise its bytes. */
export async function callServer(url, path, { method = 'GET', token, body, headers } = {}) {
  const response = await fetch(url + path, {
    method,
    redirect: 'manual',
    body: typeof body === 'object' ? JSON.stringify(body) : body,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson ? JSON.parse(bytes) : bytes,
  };
}

export const logIn = (url, username, password = PASSWORD, headers = {}) =>
  callServer(url, '/auth/login', { method: 'POST', body: { username, password }, headers });

/** The lists of all pages as one, with `full` of the first page and the rest of the last. */
function joinPages(pages) {
  const lists = Object.keys(pages[0]).filter((key) => Array.isArray(pages[0][key]));
  const joined = lists.map((list) => [list, pages.flatMap((page) => page[list])]);
  return { ...pages.at(-1), ...Object.fromEntries(joined), full: pages[0].full, pages };
}

/** The least that a tablet is: a token and a cursor. */
export async function signIn(url, username) {
  const { status, body: account } = await logIn(url, username);
  if (status !== 200) throw new Error(`${username} cannot sign in: ${account.code}`);
  const call = (path, options) =>
    callServer(url, path, { token: account.sessionToken, ...options });
  let cursor = '';

  async function nextPage(query) {
    const { status: pageStatus, body } = await call(
      `/sync?${new URLSearchParams({ cursor, ...query })}`,
    );
    if (pageStatus !== 200) throw new Error(`The sync failed: ${body.code}`);
    cursor = body.cursor;
    return body;
  }

  return {
    account,
    call,
    nextPage,
    async sync(query) {
      const pages = [await nextPage(query)];
      while (pages.at(-1).hasMore) pages.push(await nextPage(query));
      return joinPages(pages);
    },
    waitForPush: () => call(`/push/wait?${new URLSearchParams({ cursor })}`),
    putNote: ({ id, ...body }) => call(`/notes/${id}`, { method: 'PUT', body }),
    answer: (taskId, body) => call(`/workflows/${taskId}/response`, { method: 'POST', body }),
  };
}

/** A private margin note on a synced document. */
export const noteOn = (document, fields) => ({
  id: randomUUID(),
  documentId: document.id,
  documentChecksum: document.checksum,
  page: 1,
  type: 'margin',
  rect: null,
  quote: null,
  color: 'yellow',
  text: 'Ask about the cost',
  shared: false,
  sharedAt: null,
  deleted: false,
  conflict: false,
  createdAt: '2027-01-10T10:00:00.000Z',
  updatedAt: '2027-01-10T10:00:00.000Z',
  edits: { kitchen: 1 },
  ...fields,
});

export const idsOf = (records) => records.map(({ id }) => id);

export const withId = (records, id) => records.find((record) => record.id === id);

import { normalizeUsername } from '@margenda/shared/usernames.js';

const WEB_SCHEME = /^(https?)[:/]+/i;
const ANY_SCHEME = /^[a-z]+:\/\//i;
const LOCAL_HOST = /^(localhost|[\d.]+)([:/]|$)/i;

function withScheme(address, allowsHttp) {
  if (WEB_SCHEME.test(address)) return address.replace(WEB_SCHEME, '$1://');
  if (ANY_SCHEME.test(address)) return address;
  return `${allowsHttp && LOCAL_HOST.test(address) ? 'http' : 'https'}://${address}`;
}

/** Gives `{ serverUrl }`, in one spelling and without a trailing slash, or `{ fault }`. */
function readAddress(typed, allowsHttp) {
  if (typed === '') return { fault: 'address_missing' };
  const address = withScheme(typed, allowsHttp);
  // An e-mail address would pass as a URL, and send the password to its mail domain.
  if (/[\s@]/.test(address) || !URL.canParse(address)) return { fault: 'address_invalid' };

  const { protocol, host, pathname } = new URL(address);
  if (!WEB_SCHEME.test(protocol)) return { fault: 'address_invalid' };
  if (protocol === 'http:' && !allowsHttp) return { fault: 'address_not_https' };
  const folders = pathname.split('/').filter(Boolean);
  return { serverUrl: [`${protocol}//${host.toLowerCase()}`, ...folders].join('/') };
}

/** Cleans what the member typed. `faults` has an error code, or null, for each field. */
export function readSignInForm({ address, username, password }, { allowsHttp }) {
  const { serverUrl, fault = null } = readAddress(address.trim(), allowsHttp);
  const credentials = { serverUrl, username: normalizeUsername(username), password };
  const faults = {
    address: fault,
    username: credentials.username === '' ? 'username_missing' : null,
    password: password === '' ? 'password_missing' : null,
  };
  return { credentials, faults };
}

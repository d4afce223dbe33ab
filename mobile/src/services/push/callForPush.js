import { callServer } from '../account/callServer.js';

/**
 * Like `api.request`, but a failure does not mark the server as unreachable: a proxy may cut
 * every long wait short while all else works.
 */
export function callForPush({ adapters, api }, { path, ...request }) {
  return api.withSession(({ serverUrl, headers }) =>
    callServer(adapters.clock, { ...request, url: serverUrl + path, headers }),
  );
}

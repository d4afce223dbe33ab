import { paperOf, settle } from '@margenda/dev/testing/inspectTablet.js';

export const stateOf = async (tablet, id) => (await paperOf(tablet, id)).downloadState;

export async function wait(tablet, delay) {
  tablet.adapters.clock.advance(delay);
  await settle(tablet);
}

/** Keeps each file's transfer on the line until `release()`. `started` lists their documents. */
export function holdTransfers({ adapters: { files } }) {
  const { download } = files;
  const line = { started: [], requests: [] };
  const released = new Promise((resolve) => {
    line.release = resolve;
  });
  files.download = async (request) => {
    line.started.push(request.url.split('/').at(-2));
    line.requests.push(request);
    await Promise.race([
      released,
      new Promise((resolve) => request.signal.addEventListener('abort', resolve)),
    ]);
    return download(request);
  };
  return line;
}

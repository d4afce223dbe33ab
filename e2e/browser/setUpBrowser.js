import { openPreview } from '@margenda/dev/testing/openPreview.js';

/**
 * Gives a test file its `openPreview`. Each browser is closed after its test, which fails if the
 * app has logged a warning or an error.
 */
export function setUpBrowser() {
  jest.setTimeout(180_000);
  const previews = [];

  afterEach(async () => {
    const opened = previews.splice(0);
    const problems = opened.flatMap((preview) => preview.problems);
    await Promise.all(opened.map((preview) => preview.close()));
    expect(problems).toEqual([]);
  });

  return async (options) => {
    previews.push(await openPreview(options));
    return previews.at(-1);
  };
}

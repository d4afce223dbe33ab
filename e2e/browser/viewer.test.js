import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { fingersOn } from '@margenda/dev/testing/fingers.js';
import { PHONE, PORTRAIT } from '@margenda/dev/testing/openPreview.js';
import { NEXT_MEETING, setUpTown } from '@margenda/dev/testing/town.js';
import { setUpBrowser } from './setUpBrowser.js';

const council = setUpTown();
const openPreview = setUpBrowser();

const MIDDLE = { x: 664, y: 410 };
const FITTED_WIDTH = 1008;

/** Waits until `check(box)` holds for an element's box, and gives that box. */
async function boxOnce(locator, check) {
  for (;;) {
    const box = await locator.boundingBox();
    if (box && check(box)) return box;
  }
}

const isWide = (width) => (box) => Math.round(box.width) === width;
const pointIn = (box, x, y) => ({ x: box.x + box.width * x, y: box.y + box.height * y });

async function read(documentId, pageNumber, options) {
  const { page, signIn, restart, unlock } = await openPreview(options);
  await signIn({ address: council.url, username: 'anna', password: PASSWORD });
  await restart(`/viewer?meetingId=next&documentId=${documentId}&page=${pageNumber}`);
  await unlock(PASSWORD);
  const sheet = page.getByTestId(`sheet:${documentId}:${pageNumber}`);
  await sheet.locator('[data-drawn]').first().waitFor();
  const button = (name) => page.getByRole('button', { name, exact: true });
  return { page, sheet, button, fingers: await fingersOn(page) };
}

test('a fling carries the pages further than the finger went', async () => {
  const { sheet, fingers } = await read('proposal', 2);
  const { y } = await sheet.boundingBox();
  await fingers.fling({ x: 600, y: 600 }, { x: 600, y: 400 });
  const flung = await boxOnce(sheet, (box) => box.y < y - 300);
  expect(flung.width).toBeCloseTo(FITTED_WIDTH, 0);
});

test('a pinch zooms around the fingers, and the page is then drawn sharp', async () => {
  const { sheet, fingers } = await read('proposal', 2);
  const word = pointIn(await sheet.boundingBox(), 0.4, 0.25);
  await fingers.pinch(word, 80, 180);

  const canvas = sheet.getByTestId('page-view');
  await canvas.and(sheet.locator(`[width="${FITTED_WIDTH}"]`)).waitFor({ state: 'detached' });
  const zoomed = await sheet.boundingBox();
  const { x, y } = pointIn(zoomed, 0.4, 0.25);
  // The gesture begins only once the fingers have moved a little.
  expect(zoomed.width / FITTED_WIDTH).toBeGreaterThan(1.5);
  expect(Math.hypot(x - word.x, y - word.y)).toBeLessThan(10);
  expect(Number(await canvas.first().getAttribute('width'))).toBeGreaterThan(FITTED_WIDTH);
});

test('a double tap zooms in on the spot', async () => {
  const { sheet, fingers } = await read('proposal', 2);
  const word = pointIn(await sheet.boundingBox(), 0.4, 0.25);
  await fingers.doubleTap(word);
  const zoomed = await boxOnce(sheet, isWide(2.5 * FITTED_WIDTH));
  expect(pointIn(zoomed, 0.4, 0.25)).toEqual({
    x: expect.closeTo(word.x, -1),
    y: expect.closeTo(word.y, -1),
  });
});

test('a tap on the edge turns the page, which stays when the tablet is turned', async () => {
  const { page, fingers } = await read('proposal', 1);
  await fingers.tap({ ...MIDDLE, x: 1150 });
  await page.getByText('Page 2 of 3').waitFor();
  await page.setViewportSize(PORTRAIT);
  const turned = await boxOnce(page.getByTestId('sheet:proposal:2'), isWide(648));
  const body = await page.getByTestId('viewer-body').boundingBox();
  expect(turned.y - body.y).toBeCloseTo(12, 0);
});

test('a highlight covers the ink of a cropped page that both the file and the member rotate', async () => {
  const pages = [{ text: 'Footbridge', rotate: 90, cropBox: [100, 200, 400, 700] }];
  await council.publish({
    meetings: [{ ...NEXT_MEETING, documents: [{ id: 'summons', title: 'Summons', pages }] }],
  });
  const { page, sheet, button, fingers } = await read('summons', 1);
  const ink = await sheet.getByTestId('page-view').evaluate((canvas) => {
    const { data, width, height } = canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height);
    const firstDark = data.findIndex((value) => value < 128) / 4;
    return { x: (firstDark % width) / width, y: Math.floor(firstDark / width) / height };
  });

  const start = pointIn(await sheet.boundingBox(), ink.x, ink.y);
  await button('Highlight').tap();
  await page.getByText('Drag over the text').waitFor();
  await fingers.drag(start, { ...start, y: start.y + 60 });
  await sheet.getByTestId('highlight').waitFor();
  await button('Rotate').tap();

  const turnedInk = pointIn(
    await boxOnce(sheet, (box) => box.height > box.width),
    1 - ink.y,
    ink.x,
  );
  const mark = await sheet.getByTestId('highlight').boundingBox();
  expect(mark.height).toBeLessThan(60);
  expect((turnedInk.x - mark.x) / mark.width).toBeCloseTo(0.5, 0);
  expect((turnedInk.y - mark.y) / mark.height).toBeCloseTo(0.5, 0);
});

test('a sync that lands while a note is being typed leaves the text and the caret', async () => {
  const { page, button, fingers } = await read('proposal', 1);
  await button('Annotation').tap();
  await page.getByText('Tap the page').waitFor();
  await fingers.tap(MIDDLE);
  const field = page.getByRole('textbox', { name: 'Note text' });
  await field.waitFor();
  await page.keyboard.type('Who pays?');
  await page.keyboard.press('ArrowLeft');

  const documents = [{ ...NEXT_MEETING.documents[0], title: 'New summons' }];
  await council.publish({ meetings: [{ ...NEXT_MEETING, documents }] });
  await page.evaluate(() => globalThis.margenda.services.sync.run());
  await page.getByText('New summons').last().waitFor();
  await page.keyboard.type(' for it');
  expect(await field.inputValue()).toBe('Who pays for it?');
});

test('on a narrow screen with text at 200%, every control lies within the window', async () => {
  const { button } = await read('valuation', 1, { viewport: PHONE, textScale: 2 });
  await button('More tools').tap();
  for (const name of [
    'Next page',
    'Previous page',
    'Zoom in',
    'Zoom out',
    'Rotate',
    'Thumbnails',
    'Contents',
    'Notes',
  ]) {
    const { x, y, width, height } = await button(name).boundingBox();
    expect(
      Math.min(x, y, PHONE.width - x - width, PHONE.height - y - height),
    ).toBeGreaterThanOrEqual(0);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});

import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { setUpTown } from '@margenda/dev/testing/town.js';
import { setUpBrowser } from './setUpBrowser.js';

const council = setUpTown();
const openPreview = setUpBrowser();
let page;

const button = (name) => page.getByRole('button', { name, exact: true });
const field = (label) => page.getByLabel(label, { exact: true });
const passMinutes = (minutes) =>
  page.evaluate((time) => globalThis.margenda.clock.advance(time), minutes * 60_000);
const drawnPage = () => page.locator('[data-testid=page-view][data-page="2"][data-drawn]').first();

beforeEach(async () => {
  const preview = await openPreview();
  page = preview.page;
  await preview.signIn({ address: council.url, username: 'anna', password: PASSWORD });
  await preview.restart('/viewer?documentId=proposal&page=2');
  await preview.unlock(PASSWORD);
  await drawnPage().waitFor();
});

test('a member who only touches the page of a paper is not locked out', async () => {
  await passMinutes(10);
  await page.touchscreen.tap(590, 400);
  await passMinutes(10);
  expect(await page.evaluate(() => globalThis.margenda.state.lock.get().isLocked)).toBe(false);
});

test('a half-written note is out of a keyboard’s reach while locked, and intact afterwards', async () => {
  await button('Margin note').tap();
  await field('Note text').fill('Ask about the');
  await passMinutes(15);
  await field('Password').focus();

  for (let press = 0; press < 10; press += 1) {
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.type('x');
  }
  expect(await field('Password').inputValue()).toBe('xxxxxxxxxx');

  await field('Password').fill(PASSWORD);
  await button('Unlock').tap();
  expect(await page.getByRole('textbox', { name: 'Note text' }).inputValue()).toBe('Ask about the');
  await page.getByRole('button', { name: /Page 2 of 3/ }).waitFor();
});

import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { NEXT_MEETING, setUpTown } from '@margenda/dev/testing/town.js';
import { setUpBrowser } from './setUpBrowser.js';

const council = setUpTown();
const openPreview = setUpBrowser();

test('a member who synced at home reads a draft resolution in three taps, with the server gone', async () => {
  const { page, restart } = await openPreview();
  const tap = (name) => page.getByRole('button', { name }).tap();
  const type = (label, text) => page.getByLabel(label, { exact: true }).fill(text);

  await type('Server address', council.url);
  await type('Username', 'anna');
  await type('Password', PASSWORD);
  await tap('Sign in');
  await page.getByText('Ready offline').waitFor();

  await council.stop();
  await restart();
  await type('Password', PASSWORD);
  await tap('Unlock');
  await page.getByRole('button', { name: /^Server unreachable/ }).waitFor();

  await tap(NEXT_MEETING.title);
  await tap(/^1 Cycle path/);
  await tap('Report on the cycle path');

  const firstPage = page.getByTestId('sheet:proposal:1').locator('[data-drawn]').first();
  expect(await firstPage.getAttribute('data-page')).toBe('1');
});

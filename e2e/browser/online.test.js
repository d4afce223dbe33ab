import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { inDays, setUpTown } from '@margenda/dev/testing/town.js';
import { setUpBrowser } from './setUpBrowser.js';

const council = setUpTown();
const openPreview = setUpBrowser();

test('a member whose session has expired reads their allowance statement, with markup as text', async () => {
  const description = 'Site visit <script>alert(1)</script>';
  await council.publish({
    allowances: [
      { id: 'visit', username: 'anna', date: '2027-01-20', description, amountCents: 4500 },
    ],
  });
  const { page, signIn } = await openPreview();
  await signIn({ address: council.url, username: 'anna', password: PASSWORD });
  await council.setTime(inDays(2));

  await page.getByText('Online Functions').first().tap();
  await page.getByRole('button', { name: /^\W*Allowance statement/ }).tap();

  const line = page.frameLocator('iframe').getByText('Site visit');
  expect(await line.innerText()).toBe(description);
});

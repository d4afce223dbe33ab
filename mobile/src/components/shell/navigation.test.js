import { readdirSync } from 'node:fs';
import { showApp, tap } from '@margenda/dev/testing/showApp.js';
import { setUpTown, syncedTablet } from '@margenda/dev/testing/town.js';
import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../config/routes.js';
import { en } from '../../i18n/en/index.js';

const council = setUpTown();

test.each(Object.values(en.common.sections))(
  'the drawer leads from an agenda to %s',
  async (name) => {
    showApp(await syncedTablet(council), { location: '/agenda?meetingId=next' });
    await tap(name, 'link');
    expect(await screen.findByRole('heading', { name })).toBeVisible();
  },
);

test('every screen beside the drawer has an address', () => {
  const screens = readdirSync('mobile/app/(drawer)/(stack)')
    .filter((file) => file !== '_layout.js')
    .map((file) => `/${file.replace(/(index)?\.js$/, '')}`);
  expect(Object.values(ROUTES).map((route) => route().pathname)).toEqual(
    expect.arrayContaining(screens),
  );
});

test('Back from a screen that a link opened leads to Home', async () => {
  showApp(await syncedTablet(council), { location: '/item?itemId=item-1' });
  await tap('Back');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeVisible();
});

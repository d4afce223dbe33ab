import { showApp, tap } from '@margenda/dev/testing/showApp.js';
import { ALLOWANCE_LINK, setUpTown, syncedTablet, syncFully } from '@margenda/dev/testing/town.js';
import { screen, waitFor } from '@testing-library/react-native';
import { SECOND } from '../../config/time.js';

const council = setUpTown();

const WEBSITE = { id: 'website', label: 'Town website', url: 'https://town.example/' };
const ALLOWANCE = /Allowance statement/;

async function showAt(location) {
  const tablet = await syncedTablet(council);
  showApp(tablet, { location });
  return tablet;
}

const showList = () => showAt('/online');
const showAllowance = () => showAt('/online-page?linkId=allowance');
const findWebPage = async () => (await screen.findByTestId('web-page')).props;
const expectWebPage = (check) => waitFor(() => check(screen.getByTestId('web-page').props));

describe('the list', () => {
  test('opens the allowance statement with the member’s session', async () => {
    const tablet = await showList();

    await tap(ALLOWANCE);

    expect(await findWebPage()).toMatchObject({
      url: `${council.url}/online/allowance`,
      headers: { Authorization: `Bearer ${await tablet.services.keychain.readToken()}` },
    });
  });

  test('hands a link to another site to the browser', async () => {
    await council.publish({ links: [WEBSITE] });
    const tablet = await showList();

    await tap(/Town website/);

    expect(tablet.adapters.system.opened).toEqual([WEBSITE.url]);
    expect(screen.queryByTestId('web-page')).toBeNull();
  });

  test('says offline that a link requires a connection', async () => {
    const tablet = await showList();

    tablet.goOffline();

    expect(await screen.findByText('Requires connection')).toBeVisible();
    expect(screen.getByRole('button', { name: ALLOWANCE })).toBeDisabled();
  });

  test('offers a link that needs 1.9.0 once a sync finds the server at 1.10.0', async () => {
    await council.publish({ links: [{ ...ALLOWANCE_LINK, minServerVersion: '1.9.0' }] });
    const tablet = await showList();
    await screen.findByText(/needs version 1\.9\.0 of the council’s server, which has 1\.0\.0/);
    expect(screen.getByRole('button', { name: ALLOWANCE })).toBeDisabled();

    await council.setVersion('1.10.0');
    await syncFully(tablet);

    await waitFor(() => expect(screen.getByRole('button', { name: ALLOWANCE })).toBeEnabled());
  });
});

describe('a page', () => {
  test('of another site never gets the session, even through a deep link', async () => {
    await council.publish({ links: [WEBSITE] });

    await showAt('/online-page?linkId=website');

    expect(await screen.findByText('Opens in your browser')).toBeVisible();
    expect(screen.queryByTestId('web-page')).toBeNull();
  });

  test('sends its links to other sites to the browser', async () => {
    const tablet = await showAllowance();

    expect((await findWebPage()).mayNavigate(WEBSITE.url)).toBe(false);

    expect(tablet.adapters.system.opened).toEqual([WEBSITE.url]);
  });

  test('may load itself and jump within itself', async () => {
    await showAllowance();
    const { url, mayNavigate } = await findWebPage();

    expect([mayNavigate(url), mayNavigate(`${url}#total`)]).toEqual([true, true]);
  });

  test('takes the session along to another page of the server', async () => {
    await showAllowance();
    const { headers, mayNavigate } = await findWebPage();
    const url = `${council.url}/online/rooms`;

    expect(mayNavigate(url)).toBe(false);

    await expectWebPage((page) => expect(page).toMatchObject({ url, headers }));
  });

  test('is loaded again with a new session when the old one has expired', async () => {
    await showAllowance();
    const { headers, onError } = await findWebPage();

    onError({ status: 401 });

    await expectWebPage((page) =>
      expect(page.headers.Authorization).not.toBe(headers.Authorization),
    );
  });

  test('that fails after it seemed loaded says so, and can be tried again', async () => {
    await showAllowance();
    const { onLoad, onError } = await findWebPage();

    onLoad();
    onError({ status: null });
    await screen.findByText(/Server unreachable/);
    await tap('Retry');

    expect(await screen.findByTestId('web-page')).toBeOnTheScreen();
  });

  test('that never loads is given up', async () => {
    const tablet = await showAllowance();
    await findWebPage();

    await waitFor(() => {
      tablet.adapters.clock.advance(30 * SECOND);
      expect(screen.getByText(/Server unreachable/)).toBeVisible();
    });
  });
});

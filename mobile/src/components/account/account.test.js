import { createTablet, PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { showApp, tap, typeInto } from '@margenda/dev/testing/showApp.js';
import { setUpTown, syncedTablet, writeNoteOnMap } from '@margenda/dev/testing/town.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ROUTES } from '../../config/routes.js';

const council = setUpTown();
let tablet;

const findHome = () => screen.findByRole('heading', { name: 'Home' });
const BIOMETRICS = 'Use biometrics next time';

async function signIn({ username = 'anna', password = PASSWORD } = {}) {
  await typeInto('Server address', council.url);
  await typeInto('Username', username);
  await typeInto('Password', password);
  await tap('Sign in');
}

afterEach(() => jest.restoreAllMocks());

describe('on a new tablet', () => {
  beforeEach(async () => {
    tablet = createTablet();
    await tablet.launch();
    showApp(tablet);
  });

  test('an empty form says what each field needs', async () => {
    await tap('Sign in');
    expect(await screen.findByText('Enter your username.')).toBeOnTheScreen();
    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  test('a wrong password is rejected, and what was typed stays', async () => {
    await signIn({ password: 'a wrong guess' });
    await screen.findByText('Credentials rejected. Check your username and password.');
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(council.url);
  });

  test('an unreachable server says what to check', async () => {
    await council.setFaults([{ path: '/auth/login', fault: 'dropRequest' }]);
    await signIn();
    expect(await screen.findByText(/Server unreachable. Check the address/)).toBeOnTheScreen();
  });

  test('an unsupported server says whom to ask', async () => {
    await council.setVersion('0.9.0');
    await signIn();
    expect(await screen.findByText(/Unsupported server version. Ask your/)).toBeOnTheScreen();
  });

  test('biometrics are offered only after the first success, with who can then unlock', async () => {
    await screen.findByLabelText('Password');
    expect(screen.queryByLabelText(BIOMETRICS)).toBeNull();
    await signIn();
    await findHome();
    await screen.findByText(/Everyone whose fingerprint or face is enrolled/);
    fireEvent(screen.getByLabelText(BIOMETRICS), 'valueChange', true);
    await waitFor(() => expect(tablet.state.settings.get().biometric).toBe(true));
  });

  test('the offer of biometrics goes away when it is declined', async () => {
    await signIn();
    await findHome();
    await tap('Not now');
    await waitFor(() => expect(screen.queryByLabelText(BIOMETRICS)).not.toBeOnTheScreen());
    expect(tablet.state.settings.get().biometric).toBe(false);
  });
});

describe('after the server has refused the saved password', () => {
  const NEW_PASSWORD = 'a brand new password';

  beforeEach(async () => {
    tablet = await syncedTablet(council);
    tablet.goOffline();
    await writeNoteOnMap(tablet, 'Ask about the bridge');
    await council.setPassword('anna', NEW_PASSWORD);
    await tablet.restart();
    showApp(tablet);
    await screen.findByText('Margenda is locked');
    tablet.goOnline();
    await screen.findByText(/no longer accepts your saved password/);
  });

  test('the member types only the new one, and is back on Home', async () => {
    await typeInto('Password', NEW_PASSWORD);
    await tap('Sign in');
    expect(await findHome()).toBeOnTheScreen();
  });

  test('the member can choose biometrics for next time', async () => {
    fireEvent(await screen.findByLabelText(BIOMETRICS), 'valueChange', true);
    await signIn({ password: NEW_PASSWORD });
    await findHome();
    expect(tablet.state.settings.get().biometric).toBe(true);
  });

  test('another member is first told whose unsent work would be lost', async () => {
    await signIn({ username: 'ben' });
    await screen.findByText(/papers and notes of Anna Adler/);
    expect(screen.getByText('1 note that has not been sent')).toBeOnTheScreen();

    await tap('Remove and sign in');
    await findHome();
    expect(screen.queryByText(/Anna/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('when the store cannot be opened', () => {
  let keychainRead;

  beforeEach(async () => {
    tablet = await syncedTablet(council);
    keychainRead = jest.spyOn(tablet.adapters.secrets, 'get').mockRejectedValue(new Error('Shut'));
    await tablet.restart();
    showApp(tablet);
    await screen.findByText(/secure storage did not answer/);
  });

  test('Retry opens it once the cause is gone', async () => {
    keychainRead.mockRestore();
    await tap('Retry');
    expect(await screen.findByText('Margenda is locked')).toBeOnTheScreen();
  });

  test('returning to the app tries again by itself', async () => {
    keychainRead.mockRestore();
    tablet.adapters.appState.set('active');
    expect(await screen.findByText('Margenda is locked')).toBeOnTheScreen();
  });

  test('the data is deleted only after a question', async () => {
    await tap('Delete data and start again');
    await screen.findByText('Delete the data on this tablet?');
    expect(await tablet.adapters.database.exists()).toBe(true);
    await tap('Delete data');
    await screen.findByLabelText('Server address');
    expect(await tablet.adapters.database.exists()).toBe(false);
  });
});

describe('there is a way to Home', () => {
  beforeEach(async () => {
    tablet = await syncedTablet(council);
  });

  test('from a link that leads nowhere', async () => {
    showApp(tablet, { location: '/no/such/page' });
    await tap('Go to Home');
    expect(await findHome()).toBeOnTheScreen();
  });

  test('from a screen that crashes', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    tablet.state.account.set({ groupName: { cannotBeDrawn: true } });
    showApp(tablet);
    await findHome();
    act(() => router.navigate(ROUTES.settings()));
    await screen.findByText('This screen could not be shown');
    await tap('Go to Home');
    expect(await findHome()).toBeOnTheScreen();
  });

  test('from a crash of the frame around the screens', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    showApp(tablet, { location: '/settings' });
    await screen.findByText('Retention period');
    tablet.state.account.set({ memberName: { cannotBeDrawn: true } });
    await screen.findByText('This screen could not be shown');
    tablet.state.account.set({ memberName: 'Anna Adler' });
    await tap('Go to Home');
    expect(await findHome()).toBeOnTheScreen();
  });
});

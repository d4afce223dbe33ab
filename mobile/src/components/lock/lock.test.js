import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { showApp, tap, typeInto } from '@margenda/dev/testing/showApp.js';
import { setUpTown, syncedTablet } from '@margenda/dev/testing/town.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';
import { ROUTES } from '../../config/routes.js';
import { MINUTE } from '../../config/time.js';

const council = setUpTown();
let tablet;

const findLock = () => screen.findByText('Margenda is locked');
const findHome = () => screen.findByRole('heading', { name: 'Home' });
const pass = (time) => act(() => tablet.adapters.clock.advance(time));
const EVEN_HIDDEN = { includeHiddenElements: true };

async function unlock(password = PASSWORD) {
  await typeInto('Password', password);
  await tap('Unlock');
}

beforeEach(async () => {
  tablet = await syncedTablet(council);
});

afterEach(() => jest.restoreAllMocks());

describe('an app that is in use', () => {
  beforeEach(async () => {
    showApp(tablet, { location: '/meeting-filter' });
    await typeInto('Search bodies', 'Build');
  });

  test('shows nothing once locked, to the eye or to a screen reader', async () => {
    pass(15 * MINUTE);
    await findLock();
    expect(screen.queryByText('Building Committee')).not.toBeOnTheScreen();
    expect(screen.getByText('Building Committee', EVEN_HIDDEN)).not.toBeVisible();
  });

  test('returns to the same place, with half-typed text intact', async () => {
    pass(15 * MINUTE);
    await unlock();
    expect(await screen.findByLabelText('Search bodies')).toHaveDisplayValue('Build');
  });

  test('closes the keyboard when it locks, so that nobody types on into a hidden field', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    pass(15 * MINUTE);
    expect(dismiss).toHaveBeenCalled();
  });

  test('stays open while the member types', async () => {
    pass(10 * MINUTE);
    await typeInto('Search bodies', 'Buildi');
    pass(10 * MINUTE);
    expect(screen.getByText('Building Committee')).toBeVisible();
  });

  test('stays open while the member touches anything', () => {
    pass(10 * MINUTE);
    fireEvent(screen.getByText('My bodies'), 'startShouldSetResponderCapture');
    pass(10 * MINUTE);
    expect(screen.getByText('Building Committee')).toBeVisible();
  });

  test('stays open while the member presses controls with TalkBack or a keyboard', () => {
    pass(10 * MINUTE);
    fireEvent(screen.getByText('My bodies'), 'clickCapture');
    pass(10 * MINUTE);
    expect(screen.getByText('Building Committee')).toBeVisible();
  });

  test('keeps the Enter key from a control that had the focus when it locked', () => {
    const click = { stopPropagation: jest.fn() };
    pass(15 * MINUTE);
    fireEvent(screen.getByText('Building Committee', EVEN_HIDDEN), 'clickCapture', click);
    expect(click.stopPropagation).toHaveBeenCalled();
  });

  test('is hidden in the app switcher', () => {
    act(() => tablet.adapters.appState.set('background'));
    expect(screen.getByText('Building Committee')).not.toBeVisible();
    expect(tablet.adapters.screen.isHiddenInAppSwitcher).toBe(true);
  });

  test('shows Sign-in on return when the server refused the password meanwhile', async () => {
    act(() => tablet.adapters.appState.set('background'));
    await council.setPassword('anna', 'a brand new password');
    await tablet.services.sync.run();
    act(() => tablet.adapters.appState.set('active'));
    expect(await screen.findByLabelText('Server address')).toBeVisible();
  });

  test('keeps its lock and its text when a link that leads nowhere arrives', async () => {
    pass(15 * MINUTE);
    act(() => router.navigate('/no/such/page'));
    await screen.findByText('This page does not exist', EVEN_HIDDEN);
    expect(await findLock()).toBeVisible();
    expect(screen.getByLabelText('Search bodies', EVEN_HIDDEN)).toHaveDisplayValue('Build');
  });
});

describe('an open sheet', () => {
  let backListeners;

  beforeEach(async () => {
    backListeners = jest.spyOn(BackHandler, 'addEventListener');
    showApp(tablet, { location: '/settings' });
    await tap(/Retention period/);
    await screen.findByText('24 months');
    pass(15 * MINUTE);
    await findLock();
  });

  test('is hidden by the lock, and is back after it', async () => {
    expect(screen.queryByText('24 months')).not.toBeOnTheScreen();
    await unlock();
    expect(await screen.findByText('24 months')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('is out of reach of the Back button', async () => {
      const [, pressBack] = backListeners.mock.lastCall;
      expect(pressBack()).toBe(true);
      await unlock();
      expect(await screen.findByText('24 months')).toBeVisible();
    });
  }
});

describe('after a cold start', () => {
  beforeEach(async () => {
    await tablet.restart();
    showApp(tablet);
    await findLock();
  });

  test('a deep link shows nothing until the member has unlocked', async () => {
    act(() => router.navigate(ROUTES.agenda({ meetingId: 'next' })));
    await screen.findByText(/Sale of land/, EVEN_HIDDEN);
    expect(screen.queryByText(/Sale of land/)).not.toBeOnTheScreen();
    await unlock();
    expect(await screen.findByText(/Sale of land/)).toBeVisible();
  });

  test('a wrong password is named, and the field is emptied', async () => {
    await unlock('a wrong guess');
    await screen.findByText(/Wrong password/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  test('a screen reader says that the password was wrong', async () => {
    await unlock('a wrong guess');
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringMatching(/Wrong password/),
      ),
    );
  });

  test('a wait is counted down, and then the password unlocks again', async () => {
    for (let guess = 0; guess < 7; guess += 1) {
      pass(5 * MINUTE);
      await unlock('a wrong guess');
      await screen.findByText(/Wrong password/);
    }
    expect(screen.getByText(/Try again in \d+ seconds/)).toBeVisible();
    pass(5 * MINUTE);
    await unlock();
    expect(await findHome()).toBeVisible();
  });

  test('biometrics are switched on only by the right password', async () => {
    fireEvent(await screen.findByLabelText('Use biometrics next time'), 'valueChange', true);
    await unlock('a wrong guess');
    await screen.findByText(/Wrong password/);
    expect(tablet.state.settings.get().biometric).toBe(false);
    await unlock();
    await waitFor(() => expect(tablet.state.settings.get().biometric).toBe(true));
  });
});

describe('with biometrics', () => {
  beforeEach(async () => {
    await tablet.services.settings.update({ biometric: true });
    await tablet.restart();
  });

  test('the prompt waits until the app is in front', async () => {
    tablet.adapters.appState.set('background');
    showApp(tablet);
    await screen.findByRole('button', { name: 'Use biometrics' });
    expect(tablet.adapters.biometrics.promptCount).toBe(0);
    tablet.adapters.appState.set('active');
    expect(await findHome()).toBeVisible();
  });

  test('a cancelled prompt comes back only when the member asks for it', async () => {
    const { appState, biometrics } = tablet.adapters;
    biometrics.answer = 'cancelled';
    showApp(tablet);
    await waitFor(() => expect(biometrics.promptCount).toBe(1));
    await act(async () => appState.set('inactive'));
    await act(async () => appState.set('active'));
    expect(biometrics.promptCount).toBe(1);

    biometrics.answer = 'success';
    await tap('Use biometrics');
    expect(await findHome()).toBeVisible();
  });

  test('a failed prompt asks for the password', async () => {
    tablet.adapters.biometrics.answer = 'failed';
    showApp(tablet);
    expect(await screen.findByText(/Biometrics did not work/)).toBeVisible();
  });
});

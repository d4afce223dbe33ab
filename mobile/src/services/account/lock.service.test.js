import { createTablet, PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { setUpTown } from '@margenda/dev/testing/town.js';
import { waitFor } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, SECOND } from '../../config/time.js';

const council = setUpTown();
let tablet, clock, appState, biometrics;

const isLocked = () => tablet.state.lock.get().isLocked;
const waitSeconds = () => tablet.state.lock.get().waitSeconds;
const unlock = (password = PASSWORD) => tablet.services.lock.unlockWithPassword(password);
const promptBiometrics = () => tablet.services.lock.unlockWithBiometrics();

async function guessWrong(times) {
  for (let guess = 0; guess < times; guess += 1) {
    clock.advance(waitSeconds() * SECOND);
    await expect(unlock('wrong')).rejects.toMatchObject({ code: 'password_wrong' });
  }
}

afterEach(() => jest.restoreAllMocks());

beforeEach(async () => {
  // Time passes only when a test says so, however slow the machine is.
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  tablet = createTablet();
  ({ clock, appState, biometrics } = tablet.adapters);
  await tablet.launch();
  await tablet.signIn(council, 'anna');
});

describe('locking', () => {
  test('a member who has just signed in is not asked again', () => {
    expect(isLocked()).toBe(false);
  });

  test('a cold start is locked', async () => {
    await tablet.restart();
    expect(isLocked()).toBe(true);
  });

  test('the app locks after 15 idle minutes', () => {
    clock.advance(14 * MINUTE);
    expect(isLocked()).toBe(false);
    clock.advance(MINUTE);
    expect(isLocked()).toBe(true);
  });

  test('a touch starts the 15 minutes again', () => {
    clock.advance(10 * MINUTE);
    tablet.services.lock.noteActivity();
    clock.advance(10 * MINUTE);
    expect(isLocked()).toBe(false);
    clock.advance(5 * MINUTE);
    expect(isLocked()).toBe(true);
  });

  test('a shorter auto-lock time takes effect at once', async () => {
    await tablet.services.settings.update({ autoLockMin: 5 });
    clock.advance(5 * MINUTE);
    expect(isLocked()).toBe(true);
  });

  test('a short visit to another app does not lock', () => {
    appState.set('background');
    clock.advance(2 * MINUTE);
    appState.set('active');
    expect(isLocked()).toBe(false);
  });

  test('a tablet that slept for the set time is locked, though no timer ran', () => {
    appState.set('background');
    clock.setWrongBy(15 * MINUTE);
    appState.set('active');
    expect(isLocked()).toBe(true);
  });

  test('a touch that comes before the overdue timer does not save the app from locking', () => {
    clock.setWrongBy(HOUR);
    tablet.services.lock.noteActivity();
    expect(isLocked()).toBe(true);
  });

  test('the app is locked when the clock was set back while it was away', () => {
    appState.set('background');
    clock.setWrongBy(-HOUR);
    appState.set('active');
    expect(isLocked()).toBe(true);
  });

  test('the app is locked when the clock was set back to just after it was left', () => {
    appState.set('background');
    clock.advance(10 * MINUTE);
    clock.setWrongBy(-9 * MINUTE);
    appState.set('active');
    expect(isLocked()).toBe(true);
  });

  test('the app locks again after it was unlocked', async () => {
    await tablet.restart();
    await unlock();
    clock.advance(15 * MINUTE);
    expect(isLocked()).toBe(true);
  });
});

describe('the password', () => {
  beforeEach(async () => {
    tablet.goOffline();
    await tablet.restart();
  });

  test('unlocks without a network', async () => {
    await unlock();
    expect(isLocked()).toBe(false);
  });

  test('must be right', async () => {
    await guessWrong(1);
    expect(isLocked()).toBe(true);
  });

  test('may be mistyped twice without a wait', async () => {
    await guessWrong(2);
    await unlock();
    expect(isLocked()).toBe(false);
  });

  test('meets growing waits, which end at five minutes', async () => {
    const waits = [];
    while (waits.length < 9) {
      await guessWrong(1);
      waits.push(waitSeconds());
    }
    expect(waits).toEqual([0, 0, 10, 30, 60, 120, 300, 300, 300]);
  });

  test('is not checked during a wait', async () => {
    await guessWrong(7);
    await expect(unlock()).rejects.toMatchObject({ code: 'too_many_attempts' });
    expect(isLocked()).toBe(true);
  });

  test('still has to wait after a restart with the clock set ahead', async () => {
    await guessWrong(7);
    clock.setWrongBy(DAY);
    await tablet.restart();
    await expect(unlock()).rejects.toMatchObject({ code: 'too_many_attempts' });
  });

  test('waits no longer when the clock is set back', async () => {
    await guessWrong(7);
    clock.setWrongBy(-365 * DAY);
    clock.advance(5 * MINUTE);
    await unlock();
    expect(isLocked()).toBe(false);
  });

  test('does not wait a second time after a restart', async () => {
    await guessWrong(7);
    clock.advance(5 * MINUTE);
    await tablet.restart();
    expect(waitSeconds()).toBe(0);
  });

  test('keeps its count of wrong guesses over a restart', async () => {
    await guessWrong(2);
    await tablet.restart();
    await guessWrong(1);
    expect(waitSeconds()).toBe(10);
  });

  test('starts that count again once it was right', async () => {
    await guessWrong(2);
    await unlock();
    await tablet.restart();
    await guessWrong(1);
    expect(waitSeconds()).toBe(0);
  });

  test('unlocks at the next try when the keychain refuses a read', async () => {
    jest.spyOn(tablet.adapters.secrets, 'get').mockRejectedValueOnce(new Error('Locked'));
    await expect(unlock()).rejects.toMatchObject({ code: 'keychain_refused' });
    await unlock();
    expect(isLocked()).toBe(false);
  });

  test('is asked for on Sign-in when the keychain has lost it', async () => {
    await tablet.adapters.secrets.remove('credentials');
    await expect(unlock()).rejects.toMatchObject({ code: 'sign_in_needed' });
    expect(tablet.state.account.get().status).toBe('refused');
  });
});

describe('biometrics', () => {
  beforeEach(async () => {
    await tablet.services.sync.run();
    await tablet.services.settings.update({ biometric: true });
    await tablet.restart();
  });

  test('unlock the app', async () => {
    await promptBiometrics();
    expect(isLocked()).toBe(false);
  });

  test('unlock nothing while they are switched off', async () => {
    await tablet.services.settings.update({ biometric: false });
    await promptBiometrics();
    expect(isLocked()).toBe(true);
  });

  test.each(['cancelled', 'failed'])('leave the app locked when the prompt has %s', async (end) => {
    biometrics.answer = end;
    await promptBiometrics();
    expect(isLocked()).toBe(true);
  });

  describe('that answer while the app is in the background', () => {
    let prompting;
    beforeEach(async () => {
      const subscribe = jest.spyOn(appState, 'subscribe');
      prompting = promptBiometrics();
      appState.set('background');
      await waitFor(() => expect(subscribe).toHaveBeenCalled());
    });

    test('leave it locked when the member has left', async () => {
      clock.advance(MINUTE);
      appState.set('active');
      await prompting;
      expect(isLocked()).toBe(true);
    });

    test('leave it locked when no timer ran meanwhile', async () => {
      clock.setWrongBy(MINUTE);
      appState.set('active');
      await prompting;
      expect(isLocked()).toBe(true);
    });
  });

  test('unlock when only the prompt itself had covered the app', async () => {
    appState.set('background');
    const prompting = promptBiometrics();
    setImmediate(() => appState.set('active'));
    await prompting;
    expect(isLocked()).toBe(false);
  });

  test('let the member in while someone else’s wrong guesses make the password wait', async () => {
    await guessWrong(7);
    await promptBiometrics();
    expect(tablet.state.lock.get()).toMatchObject({ isLocked: false, waitSeconds: 0 });
  });

  test('that are all removed from the tablet leave the password, and every meeting', async () => {
    biometrics.isEnrolled = false;
    tablet.goOffline();
    await tablet.restart();
    expect(await promptBiometrics()).toBe('failed');
    await unlock();
    expect(isLocked()).toBe(false);
    expect(await tablet.rows('SELECT id FROM meetings')).toHaveLength(2);
  });
});

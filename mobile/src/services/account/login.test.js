// The other tests call the server as Node does. These take a tablet's way, through its build of
// axios, React Native's Request and Expo's fetch, and fake only the native end.
import { createClockStandIn } from '@margenda/dev/testing/stand-ins/clock.js';
import { waitFor } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { Headers, Request, Response } from 'whatwg-fetch';
import { SECOND } from '../../config/time.js';

jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));

let logIn;

beforeAll(() => {
  Object.assign(globalThis, { Headers, Request, Response, XMLHttpRequest: class {} });
  // The test set-up has already loaded it with Node's axios.
  jest.isolateModules(() => {
    ({ logIn } = require('./login.js'));
  });
});

const CREDENTIALS = { serverUrl: 'test://council', username: 'anna', password: 'geheim-ä' };
const LOGIN = { sessionToken: 'token', memberId: 'anna', serverVersion: '1.0.0' };
const { NativeRequest, NativeResponse } = requireNativeModule('ExpoFetchModule');
const start = jest.spyOn(NativeRequest.prototype, 'start');

function answerWith(status, text) {
  Object.assign(NativeResponse.prototype, { status, text, _rawHeaders: [] });
}

test('a member signs in, and the password follows no redirect', async () => {
  answerWith(200, async () => JSON.stringify(LOGIN));

  expect(await logIn(createClockStandIn(), CREDENTIALS)).toMatchObject({ token: 'token' });

  const [url, options, body] = start.mock.lastCall;
  expect(url).toBe('test://council/auth/login');
  expect(options).toMatchObject({ method: 'POST', redirect: 'manual' });
  expect(options.headers).toContainEqual(['content-type', 'application/json']);
  expect(JSON.parse(Buffer.from(body))).toEqual({ username: 'anna', password: 'geheim-ä' });
});

test('an address that redirects is not taken for the council’s server', async () => {
  answerWith(308, async () => '');

  await expect(logIn(createClockStandIn(), CREDENTIALS)).rejects.toThrow('not_margenda');
});

test('an answer that breaks off does not keep the member waiting for ever', async () => {
  const clock = createClockStandIn();
  const readForEver = jest.fn(() => new Promise(() => undefined));
  answerWith(200, readForEver);

  const loggingIn = logIn(clock, CREDENTIALS);
  await waitFor(() => expect(readForEver).toHaveBeenCalled());
  clock.advance(30 * SECOND);

  await expect(loggingIn).rejects.toThrow('address_unreachable');
});

import { createClockStandIn } from '@margenda/dev/testing/stand-ins/clock.js';
import axios from 'axios';
import { SECOND } from '../../config/time.js';
import { callServer } from './callServer.js';

test('a slow answer may take as long as it needs, and only 30 silent seconds end it', async () => {
  const clock = createClockStandIn();
  const request = jest.spyOn(axios, 'request').mockReturnValue(new Promise(() => undefined));
  const call = callServer(clock, { method: 'GET', url: '/documents/budget/pages' });
  const [{ signal, onDownloadProgress }] = request.mock.lastCall;

  clock.advance(20 * SECOND);
  onDownloadProgress();
  clock.advance(20 * SECOND);
  expect(signal.aborted).toBe(false);
  clock.advance(10 * SECOND);
  expect(signal.aborted).toBe(true);
  await expect(call).rejects.toThrow('unreachable');
});

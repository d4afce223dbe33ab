import { startCouncil } from '../startCouncil.js';
import { PASSWORD, signIn } from './client.js';
import { SMALL_TOWN, TODAY } from './smallTown.js';

/**
 * Runs the tests against the real and the fake server. Each test starts with the small town
 * published. `council` is that of startCouncil(), with `signIn(username)` added.
 */
export function describeServers(defineTests, options) {
  describe.each(['real', 'fake'])('on the %s server', (kind) => {
    const council = { signIn: (username) => signIn(council.url, username) };

    beforeAll(async () => {
      Object.assign(council, await startCouncil({ kind, ...options }));
    });
    afterAll(() => council.stop());

    beforeEach(async () => {
      await council.reset();
      await council.setTime(TODAY);
      await council.publish(SMALL_TOWN);
      for (const { username } of SMALL_TOWN.members) await council.setPassword(username, PASSWORD);
    });

    defineTests(council);
  });
}

// For a long run: STORE_RUNS=2000 STORE_SEED=7 npx jest e2e/store/random
import { discardTablets, PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { startCouncil } from '@margenda/dev/testing/startCouncil.js';
import { MINUTE } from '@margenda/mobile/src/config/time.js';
import fc from 'fast-check';
import { play } from './random/actions.js';
import { calmDown, expectCompleteAndSafe, expectLikeFreshlySynced } from './random/calm.js';
import { startClerk } from './random/clerk.js';
import { startDevice } from './random/device.js';
import { createLedger } from './random/ledger.js';
import { anyStep, WARM_START } from './random/steps.js';

const RUNS = Number(process.env.STORE_RUNS ?? 40);
const SEED = Number(process.env.STORE_SEED ?? 1);
// So that even this small council takes several pages.
const RECORDS_PER_PAGE = 8;

const anyStory = fc
  .tuple(
    fc.constantFrom([], WARM_START, WARM_START),
    fc.array(anyStep, { maxLength: 40, size: 'max' }),
  )
  .map((parts) => parts.flat());

let server;
beforeAll(async () => {
  server = await startCouncil({ syncPageRecords: RECORDS_PER_PAGE });
});
afterAll(() => server.stop());

async function startWorld() {
  await server.reset();
  const clerk = await startClerk(server);
  for (const username of ['anna', 'ben']) await server.setPassword(username, PASSWORD);
  await clerk.backUp();
  const devices = [
    await startDevice(server, 'anna', 'ios'),
    await startDevice(server, 'anna', 'android'),
    await startDevice(server, 'ben', 'ios'),
  ];
  return { server, clerk, devices, ledger: createLedger(server, devices) };
}

async function expectNoHarm({ devices, ledger }) {
  for (const { tablet } of devices) {
    expect(tablet.state.problem.get().message).toBeNull();
    await ledger.expectNoPrivateNoteOn(tablet);
  }
}

async function liveThrough(story) {
  const world = await startWorld();
  for (const step of story) {
    await play(world, step);
    await expectNoHarm(world);
  }

  await calmDown(world);
  await expectNoHarm(world);
  await world.ledger.expectNoTextLost();
  await expectLikeFreshlySynced(world);
  for (const device of world.devices) await expectCompleteAndSafe(world, device);
}

test(
  'whatever happens, a tablet ends up like a freshly synced one, with no text lost or leaked',
  () =>
    fc.assert(fc.asyncProperty(anyStory, liveThrough).afterEach(discardTablets), {
      numRuns: RUNS,
      seed: SEED,
      unbiased: true,
      includeErrorInReport: true,
    }),
  RUNS * MINUTE,
);

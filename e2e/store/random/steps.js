import { FUTURE_MONTHS, RETENTION_MONTHS } from '@margenda/mobile/src/config/settings.js';
import fc from 'fast-check';
import { anyChange } from './clerk.js';

// Anna's two tablets are used more often than Ben's.
const device = fc.constantFrom(0, 1, 0, 1, 2);
const index = fc.nat(20);
// A sync with nothing new makes about 100 calls to the tablet, and a first sync about 600.
const afterCalls = fc.oneof(fc.nat(60), fc.nat(200), fc.nat(600));

const FAILURES = ['dropRequest', 'dropAnswer', 'cutShort', 'portal', 'unavailable'];
const failure = (path, faults) =>
  fc.record({
    path: fc.constant(path),
    fault: fc.constantFrom(...faults),
    after: fc.nat(2),
    times: fc.integer({ min: 1, max: 4 }),
  });
const fault = fc.oneof(
  failure('^/sync', FAILURES),
  failure('^/(notes|workflows)', ['dropAnswer']),
  failure('/file$', ['corrupt']),
  failure('', FAILURES),
);

const settings = fc.record({
  retentionMonths: fc.constantFrom(...RETENTION_MONTHS),
  futureMonths: fc.constantFrom(...FUTURE_MONTHS),
});

const step = (weight, action, choices) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), ...choices }, { noNullPrototype: true }),
});

export const anyStep = fc.oneof(
  step(8, 'publish', { change: anyChange }),
  step(1, 'backUp'),
  step(1, 'restore'),
  step(6, 'sync', { device }),
  step(1, 'syncWithEchoes', { device }),
  step(3, 'syncWithFault', { device, fault }),
  step(3, 'killDuringSync', { device, afterCalls }),
  step(2, 'changeSettings', { device, settings, afterCalls: fc.option(fc.nat(100), { freq: 2 }) }),
  step(2, 'writeNote', { device, index }),
  step(4, 'editNote', { device, index }),
  step(2, 'editNoteDuringSync', { device, index, afterCalls: fc.nat(200) }),
  step(1, 'deleteNote', { device, index }),
  step(2, 'shareNote', { device, index, shared: fc.boolean() }),
  step(1, 'vote', { device, response: fc.constantFrom('yes', 'no') }),
);

/** After these, every tablet has the papers and one shared note that Anna's two can quarrel over. */
export const WARM_START = [
  { action: 'sync', device: 0 },
  { action: 'writeNote', device: 0, index: 0 },
  { action: 'shareNote', device: 0, index: 0, shared: true },
  ...[0, 1, 2].map((each) => ({ action: 'sync', device: each })),
];

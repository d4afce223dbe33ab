import { randomUUID } from 'node:crypto';

/** What a writer can do with the change counter while it holds it. */
export const counterActions = (counter) => ({
  nextChangeNumber() {
    counter.lastNumber += 1;
    return counter.lastNumber;
  },

  /** Makes every tablet start a full pass. */
  renewEpoch() {
    counter.epoch = randomUUID();
  },
});

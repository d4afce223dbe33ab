import { amendFact, readFact } from '../../db/facts.js';

const AT_THE_START = {
  cursor: '',
  // The tablet has every meeting from this instant on. To get older ones takes a full pass.
  from: '',
  isFullPass: false,
  // False between the pages of a sync, when a paper may be on its way from one meeting to another.
  isComplete: false,
  // The server's time at the end of the last complete sync.
  syncedAt: null,
  // Something new is stored that the member has not been told of.
  hasNews: false,
};

/** Where the tablet stands in the server's changes. */
export async function readPosition(sql) {
  return { ...AT_THE_START, ...(await readFact(sql, 'position')) };
}

export const movePosition = (sql, changes) => amendFact(sql, 'position', changes);

import { createDatabase } from '../db/database.js';
import { createAccessServices, createAccountServices } from './account/index.js';
import { createStoreServices } from './offline/index.js';
import { createPushServices } from './push/index.js';
import { createSearchIndex } from './search/searchIndex.service.js';
import { createServerClock } from './serverClock.service.js';

/** Makes the services, each group from those before it. */
export function createServices({ adapters, state, i18n }) {
  const db = createDatabase({
    database: adapters.database,
    onChange: () => state.content.set({ version: state.content.get().version + 1 }),
  });
  const reportProblem = (error) => state.problem.set({ message: error.message });
  const serverClock = createServerClock({ adapters, db });
  const searchIndex = createSearchIndex({ db });
  const basics = { adapters, state, i18n, db, reportProblem, serverClock, searchIndex };

  const account = createAccountServices(basics);
  const store = createStoreServices({ ...basics, ...account });
  const push = createPushServices({ ...basics, ...account, ...store });
  const workers = [store.storeWorker, push.pushWorker];
  const access = createAccessServices({ ...basics, ...account, ...store, workers });

  const dismissProblem = state.problem.reset;
  return {
    db,
    reportProblem,
    dismissProblem,
    serverClock,
    searchIndex,
    ...account,
    ...store,
    ...push,
    ...access,
  };
}

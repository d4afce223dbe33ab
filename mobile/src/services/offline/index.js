import pLimit from 'p-limit';
import { retentionStart } from '../../config/meetingWindow.js';
import { measurePurge } from '../../db/cleanUp.js';
import { sumStoredBytes } from '../../db/files.js';
import { createAnswers } from '../uploads/answers.service.js';
import { createNotes } from '../uploads/notes.service.js';
import { createUploads } from '../uploads/uploads.service.js';
import { createCleanUp } from './cleanUp.service.js';
import { createDownloads } from './downloads/downloads.service.js';
import { createFeed } from './feed.service.js';
import { createPapers } from './papers.service.js';
import { createStoredFiles } from './storedFiles.service.js';
import { createSync } from './sync.service.js';
import { createTriggers } from './triggers.service.js';

function createStorage({ adapters, db }) {
  return {
    usedBytes: async () => (await db.read(sumStoredBytes)) + (await adapters.database.sizeBytes()),
  };
}

function createRetention({ db, serverClock }) {
  return {
    /** `{ meetingCount, bytes }` of what would leave the tablet with this retention. */
    preview: (months) => db.read(measurePurge, retentionStart(months, serverClock.lastHeard())),
  };
}

function createWorker({ storedFiles, uploads, downloads, sync, triggers, papers, notes }) {
  return {
    async load() {
      await storedFiles.load();
      await downloads.load();
      await sync.load();
      await uploads.count();
    },

    start() {
      for (const service of [uploads, downloads, sync, triggers]) service.start();
    },

    async stop() {
      const services = [triggers, notes, uploads, downloads, sync];
      await Promise.all([...services.map((service) => service.stop()), papers.closeAll()]);
    },
  };
}

/** The offline store: what comes down from the server, and what goes up. */
export function createStoreServices(given) {
  const services = {
    ...given,
    // Pages and uploads take turns, so that replies are stored in the order the server gave them.
    serverTurn: pLimit(1),
    // Nothing is cleaned away while a sync may be bringing it back.
    syncTurn: pLimit(1),
  };
  services.storedFiles = createStoredFiles(services);
  services.cleanUp = createCleanUp(services);
  services.feed = createFeed(services);
  services.uploads = createUploads(services);
  services.downloads = createDownloads(services);
  services.sync = createSync(services);
  services.triggers = createTriggers(services);
  services.papers = createPapers(services);
  services.notes = createNotes(services);

  const { sync, downloads, uploads, papers, notes } = services;
  return {
    sync,
    downloads,
    uploads,
    papers,
    notes,
    answers: createAnswers(services),
    storage: createStorage(services),
    retention: createRetention(services),
    storeWorker: createWorker(services),
  };
}

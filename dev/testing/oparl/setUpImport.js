import path from 'node:path';
import { createClient } from '@margenda/backend/src/services/oparl/fetching/client.js';
import { importOparl } from '@margenda/backend/src/services/oparl/importOparl.js';
import { createPdfReader } from '@margenda/backend/src/services/pdf/pdfReader.js';
import { listEntries } from '@margenda/backend/src/services/publishing/entries.js';
import { publishRecords } from '@margenda/backend/src/services/publishing/publishRecords.js';
import { openTestStore } from '../openTestStore.js';
import { startEndpoint } from './startEndpoint.js';

export const NOW = Date.parse('2027-01-15T02:00:00Z');

export const titlesOf = (records) => records.map(({ title }) => title);

/** Gives each test of a file an `endpoint` with its `town`, and an empty council to import into. */
export function setUpImport() {
  let pdfReader;
  const setUp = {
    run: ({ url = setUp.endpoint.url, ...options } = {}) => {
      const client = createClient('loopback', { sleep: async () => undefined });
      return importOparl({ ...setUp.context, client }, url, { since: '2025-01-15', ...options });
    },
    publishAsClerk: (council) => publishRecords(setUp.context, council),
    council: () => setUp.context.store.loadCouncil(),

    /** The published record of a type with this title or name. */
    async find(type, title) {
      const isWanted = (entry) =>
        entry.type === type && (entry.record.title ?? entry.record.name) === title;
      return listEntries(await setUp.council()).find(isWanted)?.record;
    },

    /** The requests for files since the last call, as in 'plan.pdf 200'. */
    takeDownloads: () =>
      setUp.endpoint.requests
        .splice(0)
        .filter(({ address }) => address.startsWith('download/'))
        .map(({ address, response }) => `${path.basename(address)} ${response.statusCode}`)
        .sort(),
  };

  beforeAll(() => {
    pdfReader = createPdfReader();
  });
  beforeEach(async () => {
    const server = await openTestStore();
    const downloadsDir = path.join(server.filesDir, 'downloads');
    setUp.context = { ...server, pdfReader, downloadsDir, now: () => NOW };
    setUp.endpoint = await startEndpoint();
    setUp.town = setUp.endpoint.town;
  });
  afterEach(async () => {
    setUp.endpoint.stop();
    await setUp.context.close();
  });
  afterAll(() => pdfReader.close());
  return setUp;
}

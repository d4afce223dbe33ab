import { and, eq, inArray } from 'drizzle-orm';
import { sha256 } from '../sha256.js';
import { inBatches, upsertAll } from './bulk.js';
import { importMemory } from './schema.js';

const isFrom = (source) => eq(importMemory.sourceHash, sha256(source));

export const importQueries = (db) => ({
  async recallImport(source) {
    const rows = await db.select().from(importMemory).where(isFrom(source));
    return new Map(rows.map(({ remoteId, value }) => [remoteId, value]));
  },

  rememberImport: (source, remoteId, value) =>
    upsertAll(db, importMemory, [
      { sourceHash: sha256(source), remoteIdHash: sha256(remoteId), remoteId, value },
    ]),

  async forgetImport(source, remoteIds) {
    for (const hashes of inBatches(remoteIds.map(sha256))) {
      await db
        .delete(importMemory)
        .where(and(isFrom(source), inArray(importMemory.remoteIdHash, hashes)));
    }
  },
});

import { and, eq, inArray } from 'drizzle-orm';
import { councilOf } from '../rules/council.js';
import { deleteAll, inBatches, upsertAll } from './bulk.js';
import { allowances, documents, records } from './schema.js';

export const councilQueries = (db) => ({
  loadCouncil: async () => councilOf(await db.select().from(records)),

  listRecordHashes: () =>
    db.select({ list: records.list, id: records.id, hash: records.hash }).from(records),

  async findRecord(list, id) {
    const [row] = await db
      .select()
      .from(records)
      .where(and(eq(records.list, list), eq(records.id, id)));
    return row?.content;
  },

  saveRecords: (rows) => upsertAll(db, records, rows),

  async deleteRecords(list, ids) {
    for (const batch of inBatches(ids)) {
      await db.delete(records).where(and(eq(records.list, list), inArray(records.id, batch)));
    }
  },

  async findDocument(id) {
    const [document] = await db.select().from(documents).where(eq(documents.id, id));
    return document;
  },

  listDocuments: () => db.select().from(documents),
  saveDocuments: (rows) => upsertAll(db, documents, rows),
  deleteDocuments: (ids) => deleteAll(db, documents, ids),

  listAllowances: (username) =>
    db.select().from(allowances).where(eq(allowances.username, username)),
  saveAllowances: (rows) => upsertAll(db, allowances, rows),
  deleteAllowances: (ids) => deleteAll(db, allowances, ids),
});

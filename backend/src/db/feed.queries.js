import { and, eq, getTableColumns, gt, inArray } from 'drizzle-orm';
import { upsertAll } from './bulk.js';
import { changeCounter, feedEntries } from './schema.js';

// An entry's head is all of it but the parts, which can be large.
const { parts, ...head } = getTableColumns(feedEntries);

export const feedQueries = (db) => ({
  async readCounter() {
    const [counter] = await db.select().from(changeCounter);
    return counter;
  },

  listHeads: () => db.select(head).from(feedEntries),

  listHeadsAfter: (changeNumber, limit) =>
    db
      .select(head)
      .from(feedEntries)
      .where(gt(feedEntries.changeNumber, changeNumber))
      .orderBy(feedEntries.changeNumber)
      .limit(limit),

  findEntries: (changeNumbers) =>
    db
      .select()
      .from(feedEntries)
      .where(inArray(feedEntries.changeNumber, changeNumbers))
      .orderBy(feedEntries.changeNumber),

  async findEntry(type, id) {
    const [entry] = await db
      .select()
      .from(feedEntries)
      .where(and(eq(feedEntries.type, type), eq(feedEntries.id, id)));
    return entry;
  },

  saveEntries: (entries) => upsertAll(db, feedEntries, entries),
});

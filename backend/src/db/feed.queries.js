import { and, eq, getTableColumns, gt, gte, inArray, isNull, or, sum } from 'drizzle-orm';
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

  async countPartsAfter(changeNumber, from) {
    const isRecent = from && or(isNull(feedEntries.start), gte(feedEntries.start, from));
    const [{ total }] = await db
      .select({ total: sum(feedEntries.partCount) })
      .from(feedEntries)
      .where(and(gt(feedEntries.changeNumber, changeNumber), isRecent));
    return Number(total);
  },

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

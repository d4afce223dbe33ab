import {
  bigint,
  boolean,
  char,
  date,
  index,
  int,
  mysqlTable,
  primaryKey,
  uniqueIndex,
  varchar,
} from 'drizzle-orm/mysql-core';
import { changeNumber, id, instant, json, sha256Hex, unicodeText } from './columns.js';

const keyword = () => varchar({ length: 32 });
const uuid = () => char({ length: 36 });

/** One row. Every writer locks it, so change numbers become visible in the order they were given. */
export const changeCounter = mysqlTable('change_counter', {
  id: int().primaryKey(),
  lastNumber: changeNumber().notNull(),
  epoch: uuid().notNull(),
});

/** What the administration has published, one row for each record of council.json. */
export const records = mysqlTable(
  'records',
  {
    list: keyword().notNull(),
    id: id().notNull(),
    hash: sha256Hex().notNull(),
    content: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.list, table.id] })],
);

// The next four tables are derived from `records` whenever something is published.

/** What travels as one in a sync. The row of a withdrawn record stays, without parts. */
export const feedEntries = mysqlTable(
  'feed_entries',
  {
    type: keyword().notNull(),
    id: id().notNull(),
    changeNumber: changeNumber().notNull(),
    start: instant(),
    stamps: json().notNull(),
    partCount: int().notNull(),
    parts: json().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    uniqueIndex('feed_entries_change').on(table.changeNumber),
  ],
);

export const documents = mysqlTable('documents', {
  id: id().primaryKey(),
  checksum: sha256Hex().notNull(),
  audiences: json().notNull(),
});

/** A withdrawn member keeps the row, so that their answers still have a name. */
export const members = mysqlTable('members', {
  username: id().primaryKey(),
  name: unicodeText().notNull(),
  groupId: id(),
  groupName: unicodeText(),
  bodyIds: json().notNull(),
  isWithdrawn: boolean().notNull(),
  passwordHash: varchar({ length: 255 }),
});

export const allowances = mysqlTable(
  'allowances',
  {
    id: id().primaryKey(),
    username: id().notNull(),
    date: date({ mode: 'string' }).notNull(),
    description: unicodeText().notNull(),
    amountCents: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index('allowances_member').on(table.username)],
);

// Notes and answers outlive what they refer to, which is why there are no foreign keys.

export const notes = mysqlTable(
  'notes',
  {
    id: uuid().primaryKey(),
    author: id().notNull(),
    documentId: id().notNull(),
    content: json().notNull(),
    changeNumber: changeNumber().notNull(),
    // The last change that the author's group could notice: 0 for a note that was never shared.
    groupChangeNumber: changeNumber().notNull(),
  },
  (table) => [
    uniqueIndex('notes_change').on(table.changeNumber),
    index('notes_document').on(table.documentId),
  ],
);

export const taskAnswers = mysqlTable(
  'task_answers',
  {
    taskId: id().notNull(),
    username: id().notNull(),
    response: keyword().notNull(),
    comment: unicodeText(),
    documentChecksum: sha256Hex().notNull(),
    answeredAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.taskId, table.username] })],
);

export const sessions = mysqlTable(
  'sessions',
  {
    tokenHash: sha256Hex().primaryKey(),
    username: id().notNull(),
    expiresAt: instant().notNull(),
    pushToken: unicodeText(),
  },
  (table) => [index('sessions_member').on(table.username)],
);

/** The name is hashed, because people type their password into the wrong field. */
export const failedLogins = mysqlTable(
  'failed_logins',
  {
    id: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    usernameHash: sha256Hex().notNull(),
    addressHash: sha256Hex().notNull(),
    failedAt: instant().notNull(),
  },
  (table) => [
    index('failed_logins_username').on(table.usernameHash),
    index('failed_logins_address').on(table.addressHash),
    index('failed_logins_time').on(table.failedAt),
  ],
);

/**
 * What publishing remembers between runs: each import's files, the files stored, and what the clerk
 * has withdrawn. Addresses can be too long for a key, hence the hashes.
 */
export const importMemory = mysqlTable(
  'import_memory',
  {
    sourceHash: sha256Hex().notNull(),
    remoteIdHash: sha256Hex().notNull(),
    remoteId: unicodeText().notNull(),
    value: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sourceHash, table.remoteIdHash] })],
);

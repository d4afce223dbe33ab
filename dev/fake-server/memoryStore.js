import { randomUUID } from 'node:crypto';
import { isTooOld } from '@margenda/backend/src/rules/changes.js';
import { councilOf } from '@margenda/backend/src/rules/council.js';
import { counterActions } from '@margenda/backend/src/rules/counter.js';
import pLimit from 'p-limit';
import { Table } from './Table.js';

const inOrder = (rows) => rows.toSorted((one, other) => one.changeNumber - other.changeNumber);
const firstAfter = (rows, number, limit) =>
  inOrder(rows.filter((row) => row.changeNumber > number)).slice(0, limit);

const councilQueries = ({ records, documents, allowances }) => ({
  loadCouncil: async () => councilOf(structuredClone(records.rows)),
  listRecordHashes: async () => records.rows,
  findRecord: async (list, id) => records.find({ list, id })?.content,
  saveRecords: async (rows) => records.save(rows),
  deleteRecords: async (list, ids) => ids.forEach((id) => records.remove({ list, id })),
  findDocument: async (id) => documents.find({ id }),
  listDocuments: async () => documents.rows,
  saveDocuments: async (rows) => documents.save(rows),
  deleteDocuments: async (ids) => ids.forEach((id) => documents.remove({ id })),
  listAllowances: async (username) => allowances.filter({ username }),
  saveAllowances: async (rows) => allowances.save(rows),
  deleteAllowances: async (ids) => ids.forEach((id) => allowances.remove({ id })),
});

const feedQueries = ({ entries, answers }) => ({
  listHeads: async () => entries.rows,
  listHeadsAfter: async (number, limit) => firstAfter(entries.rows, number, limit),
  countPartsAfter: async (number, from) =>
    firstAfter(entries.rows, number)
      .filter((entry) => !isTooOld(entry, from))
      .reduce((total, entry) => total + entry.partCount, 0),
  findEntries: async (numbers) => numbers.map((changeNumber) => entries.find({ changeNumber })),
  findEntry: async (type, id) => entries.find({ type, id }),
  saveEntries: async (rows) => entries.save(rows),
  listAnswersBy: async (username, ids) =>
    ids.flatMap((taskId) => answers.filter({ taskId, username })),
  listAnswersTo: async (taskId) => answers.filter({ taskId }),
  addAnswer: async (answer) => answers.save([answer]),
});

const memberQueries = ({ counters, members, sessions, failures }) => ({
  listMembers: async () => members.rows,
  findMember: async (username) => members.find({ username }),
  saveMembers: async (rows) => members.save(rows),
  async addSession(session, passwordHash) {
    if (!members.find({ username: session.username, passwordHash })) return false;
    sessions.save([session]);
    return true;
  },
  async findSession(tokenHash) {
    const { username, expiresAt } = sessions.find({ tokenHash }) ?? {};
    return username && { expiresAt, member: members.find({ username }), counter: counters.rows[0] };
  },
  setPushToken: async (tokenHash, pushToken) =>
    sessions.save(sessions.filter({ tokenHash }).map((session) => ({ ...session, pushToken }))),
  deleteSession: async (tokenHash) => sessions.remove({ tokenHash }),
  deleteSessionsOf: async (username) => sessions.remove({ username }),
  deleteExpiredSessionsOf: async (username, now) =>
    sessions.removeWhere((session) => session.username === username && session.expiresAt <= now),
  listFailedLogins: async (_attempt, since) => failures.rows.filter((one) => one.failedAt > since),
  addFailedLogin: async (failure) => failures.save([{ ...failure, id: randomUUID() }]),
  deleteFailedLoginsOf: async (usernameHash) => failures.remove({ usernameHash }),
  deleteFailedLoginsUntil: async (time) => failures.removeWhere((one) => one.failedAt <= time),
});

function noteQueries({ notes, members, documents }) {
  const notesFor = ({ username, groupId }) =>
    notes.rows.flatMap((note) => {
      const author = members.find({ username: note.author });
      const isOfGroup = groupId !== null && author.groupId === groupId;
      if (author.username !== username && !isOfGroup) return [];
      return {
        ...note,
        authorName: author.name,
        document: documents.find({ id: note.documentId }),
      };
    });

  return {
    findNote: async (id) => notes.find({ id }),
    saveNote: async (note) => notes.save([note]),
    listNotesAfter: async (member, number, limit) => firstAfter(notesFor(member), number, limit),
    listNotesOn: async (member, ids) =>
      notesFor(member).filter((one) => ids.includes(one.documentId)),
  };
}

const importQueries = ({ imports }) => ({
  recallImport: async (source) =>
    new Map(imports.filter({ source }).map(({ remoteId, value }) => [remoteId, value])),
  rememberImport: async (source, remoteId, value) => imports.save([{ source, remoteId, value }]),
  forgetImport: async (source, ids) =>
    ids.forEach((remoteId) => imports.remove({ source, remoteId })),
});

const createTables = () => ({
  counters: new Table('id'),
  records: new Table('list', 'id'),
  entries: new Table('type', 'id'),
  documents: new Table('id'),
  members: new Table('username'),
  allowances: new Table('id'),
  notes: new Table('id'),
  answers: new Table('taskId', 'username'),
  sessions: new Table('tokenHash'),
  failures: new Table('id'),
  imports: new Table('source', 'remoteId'),
});

/** The real server's store, on arrays. It has no rules: those stay in the real services. */
export function createMemoryStore() {
  const tables = createTables();
  tables.counters.save([{ id: 1, lastNumber: 0, epoch: randomUUID() }]);
  const queries = {
    readCounter: async () => tables.counters.rows[0],
    ...councilQueries(tables),
    ...feedQueries(tables),
    ...importQueries(tables),
    ...memberQueries(tables),
    ...noteQueries(tables),
  };
  const oneTransactionAtATime = pLimit(1);
  const onePublisherAtATime = pLimit(1);

  /** Returns a function that puts all rows back as they are now. */
  function snapshot() {
    const saved = Object.values(tables).map((table) => [table, table.rows]);
    return () => saved.forEach(([table, rows]) => Object.assign(table, { rows }));
  }

  async function write(work) {
    const counter = { ...tables.counters.rows[0] };
    const result = await work({ ...queries, ...counterActions(counter) });
    tables.counters.save([counter]);
    return result;
  }

  return {
    ...queries,
    read: (work) => oneTransactionAtATime(work, queries),
    write: (work) => oneTransactionAtATime(write, work),
    withPublishingLock: (work) => onePublisherAtATime(work),
    snapshot,
  };
}

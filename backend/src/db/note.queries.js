import { and, eq, getTableColumns, gt, inArray, or } from 'drizzle-orm';
import { upsertAll } from './bulk.js';
import { documents, members, notes } from './schema.js';

/** The member's own notes, and those that their group has been shown at some time. */
function concerns({ username, groupId }) {
  const isOwn = eq(notes.author, username);
  if (groupId === null) return isOwn;
  return or(isOwn, and(eq(members.groupId, groupId), gt(notes.groupChangeNumber, 0)));
}

export function noteQueries(db) {
  const selectNotes = () =>
    db
      .select({ ...getTableColumns(notes), authorName: members.name, document: documents })
      .from(notes)
      .innerJoin(members, eq(members.username, notes.author))
      .leftJoin(documents, eq(documents.id, notes.documentId));

  return {
    async findNote(id) {
      const [note] = await db.select().from(notes).where(eq(notes.id, id));
      return note;
    },

    saveNote: (note) => upsertAll(db, notes, [note]),

    listNotesAfter: (member, changeNumber, limit) =>
      selectNotes()
        .where(and(gt(notes.changeNumber, changeNumber), concerns(member)))
        .orderBy(notes.changeNumber)
        .limit(limit),

    listNotesOn: (member, documentIds) =>
      selectNotes().where(and(inArray(notes.documentId, documentIds), concerns(member))),
  };
}

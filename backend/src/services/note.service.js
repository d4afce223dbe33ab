import { ERROR_CODES } from '@margenda/shared/errors.js';
import { ApiError, notFound } from '../errors.js';
import { isOwnNote, isWithGroup, mergeNote, noteAsSeenBy } from '../rules/notes.js';
import { requireDocument } from './document.service.js';

async function storeNote(writer, member, id, sent) {
  const stored = await writer.findNote(id);
  if (stored && !isOwnNote(member, stored)) throw notFound();
  // A note that is here already stays the member's to change, whatever became of its document.
  if (stored?.documentId !== sent.documentId) {
    await requireDocument(writer, member, sent.documentId);
  }

  const { content, isConflict } = mergeNote(stored?.content, sent);
  // A UUID can be written in either case, and keeps the one in which it first came.
  const note = {
    id: stored?.id ?? id,
    author: member.username,
    documentId: content.documentId,
    content,
  };
  if (JSON.stringify(content) !== JSON.stringify(stored?.content)) {
    const changeNumber = writer.nextChangeNumber();
    const concernsGroup = isWithGroup(content) || (stored && isWithGroup(stored.content));
    const groupChangeNumber = concernsGroup ? changeNumber : (stored?.groupChangeNumber ?? 0);
    await writer.saveNote({ ...note, changeNumber, groupChangeNumber });
  }
  return { note, isConflict };
}

export async function putNote(store, member, id, sent) {
  const result = await store.write((writer) => storeNote(writer, member, id, sent));
  const note = noteAsSeenBy(member, { ...result.note, authorName: member.name });
  if (!result.isConflict) return note;
  throw new ApiError(409, ERROR_CODES.noteConflict, 'The note was changed elsewhere.', { note });
}

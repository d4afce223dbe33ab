import { covers, latestSharing } from '@margenda/shared/notes.js';
import { maySee } from './audiences.js';
import { memberIdOf } from './members.js';

export const isWithGroup = (content) => content.shared && !content.deleted;

export const isOwnNote = (member, note) => note.author === member.username;

/** What to keep when a tablet sends a note. Sharing is settled even where the edits conflict. */
export function mergeNote(stored, sent) {
  if (!stored) return { content: sent, isConflict: false };
  const isConflict = !covers(sent.edits, stored.edits);
  return {
    content: { ...(isConflict ? stored : sent), ...latestSharing(stored, sent) },
    isConflict,
  };
}

/** `note` is the member's own, or by someone in their group. */
export const mayRead = (member, note) =>
  isOwnNote(member, note) || (isWithGroup(note.content) && maySee(member, note.document));

/** A quote may repeat words that the new version of a paper was published to remove. */
export function noteAsSeenBy(member, note) {
  const { id, content, author, authorName, document } = note;
  const showsQuote = isOwnNote(member, note) || content.documentChecksum === document.checksum;
  const quote = showsQuote ? content.quote : null;
  return { id, ...content, quote, authorId: memberIdOf(author), authorName };
}

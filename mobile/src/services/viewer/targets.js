import { readPage } from '../../db/pages.js';
import { readBookmark } from '../../db/reading.js';
import { readNotesIn } from '../../db/noteLists.js';
import { isDrawnOn } from '../notes/marks.js';
import { findLines } from '../search/matches.js';
import { placeOfBox, topOfPage } from './place.js';

async function placeOfBookmark(sql, paper) {
  const bookmark = paper.pageSizes && (await readBookmark(sql, paper.documentId));
  if (!bookmark) return topOfPage(paper, 1);
  if (bookmark.fraction === 0) return topOfPage(paper, bookmark.page);
  return { ...bookmark, paperKey: paper.key };
}

async function placeOfMatch(sql, paper, page, query) {
  const content = await readPage(sql, paper.checksum, page);
  const [line] = content ? findLines(content, query) : [];
  return line ? placeOfBox(paper, page, line) : topOfPage(paper, page);
}

function placeOfNote(paper, note) {
  if (note.rect && isDrawnOn(note, paper)) return placeOfBox(paper, note.page, note.rect);
  return topOfPage(paper, note.page);
}

/** Where to open a paper: at a note, at a search's match, at a page, or else where it was left. */
export async function findPlace(sql, paper, { noteId, page, query }) {
  const notes = noteId ? await readNotesIn(sql, { documentId: paper.documentId }) : [];
  const note = notes.find(({ id }) => id === noteId);
  if (note) return placeOfNote(paper, note);
  if (!Number.isInteger(page) || page < 1) return placeOfBookmark(sql, paper);
  return query ? placeOfMatch(sql, paper, page, query) : topOfPage(paper, page);
}

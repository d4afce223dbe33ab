import { newestPlaceOf } from './places.js';

// Each search takes `{ terms, meetingId, limit }`: ?1 is meetingId, ?2 limit, then the spellings.
const FIRST_SPELLING = 3;
const spellingsIn = (terms) => [...new Set(terms.flat())];
// GLOB scans faster than instr(). Within brackets, its wildcards stand for themselves.
const patternOf = (spelling) => `*${spelling.replace(/[*?[]/g, '[$&]')}*`;
const valuesOf = ({ terms, meetingId = null, limit }) => [
  meetingId,
  limit,
  ...spellingsIn(terms).map(patternOf),
];

/** Joins a condition on each spelling so that every term must occur, in one spelling or another. */
const allTerms = (terms, conditionOf) =>
  terms.map((spellings) => `(${spellings.map(conditionOf).join(' OR ')})`).join(' AND ');

const holdsAll = (column, terms) =>
  allTerms(
    terms,
    (spelling) => `${column} GLOB ?${FIRST_SPELLING + spellingsIn(terms).indexOf(spelling)}`,
  );

const matching = (source, terms) =>
  `(SELECT id FROM shortTexts WHERE source = '${source}' AND ${holdsAll('folded', terms)})`;

const isInMeeting = (documentId) =>
  `(?1 IS NULL OR ${documentId} IN (SELECT documentId FROM meetingDocuments WHERE meetingId = ?1))`;

const joinMeetingOf = (documentId) =>
  `LEFT JOIN meetings ON meetings.id = coalesce(?1, ${newestPlaceOf('meetingId', documentId)})`;

const MEETING = 'meetings.id AS meetingId, meetings.title AS meetingTitle, meetings.start';
const DOCUMENT = `documents.id AS documentId, documents.title AS documentTitle, documents.isPublic,
  coalesce(meetings.start, documents.publishedAt, '0000') AS date`;

/** An FTS5 query for the pages that hold every run of three characters in a spelling. */
function trigramQuery(spelling) {
  const characters = [...spelling];
  const trigrams = characters
    .slice(2)
    .map((_, start) => characters.slice(start, start + 3).join(''));
  return trigrams.map((trigram) => `"${trigram.replaceAll('"', '""')}"`).join(' AND ');
}

export function findItems(sql, search) {
  return sql.all(
    `SELECT items.id AS itemId, items.number AS itemNumber, items.isPublic, ${MEETING}, meetings.start AS date,
       concat_ws(' · ', items.title, drafts.reference, nullif(drafts.title, items.title), items.decisionText) AS text
     FROM items
     JOIN meetings ON meetings.id = items.meetingId
     LEFT JOIN drafts ON drafts.id = items.draftId
     WHERE items.id IN (
         SELECT id FROM ${matching('items', search.terms)}
         UNION ALL SELECT id FROM items WHERE draftId IN ${matching('drafts', search.terms)})
       AND (?1 IS NULL OR meetings.id = ?1)
     ORDER BY meetings.start DESC, items.position LIMIT ?2`,
    valuesOf(search),
  );
}

export function findDocuments(sql, search) {
  return sql.all(
    `SELECT ${DOCUMENT}, ${MEETING}, documents.title AS text
     FROM documents ${joinMeetingOf('documents.id')}
     WHERE documents.id IN ${matching('documents', search.terms)} AND ${isInMeeting('documents.id')}
     ORDER BY date DESC LIMIT ?2`,
    valuesOf(search),
  );
}

export function findNotes(sql, search) {
  return sql.all(
    `SELECT notes.id AS noteId, notes.page, iif(isOwn, NULL, authorName) AS authorName, ${DOCUMENT}, ${MEETING},
       concat_ws(' · ', nullif(notes.text, ''), notes.quote) AS text
     FROM notes LEFT JOIN documents ON documents.id = notes.documentId ${joinMeetingOf('notes.documentId')}
     WHERE notes.id IN ${matching('notes', search.terms)} AND NOT deleted AND ${isInMeeting('notes.documentId')}
     ORDER BY date DESC, notes.page LIMIT ?2`,
    valuesOf(search),
  );
}

// One meeting has few enough pages to read them all, which also gives them in reading order.
function findPagesOfMeeting(sql, search) {
  return sql.all(
    `WITH inOrder AS MATERIALIZED (
       SELECT documentId, min(itemPosition) AS itemPosition, section, position
       FROM meetingDocuments WHERE meetingId = ?1 GROUP BY documentId)
     SELECT pages.page, pages.text, pages.folded, ${DOCUMENT}, ${MEETING}
     FROM inOrder
     CROSS JOIN documents ON documents.id = inOrder.documentId
     CROSS JOIN pages ON pages.checksum = documents.storedChecksum
     JOIN meetings ON meetings.id = ?1
     WHERE ${holdsAll('pages.folded', search.terms)}
     ORDER BY itemPosition, section, position, pages.page LIMIT ?2`,
    valuesOf(search),
  );
}

// The index names candidates, newest first, and stops at the limit. Ranking them all is what costs.
function findPagesAnywhere(sql, search) {
  return sql.all(
    `WITH found AS MATERIALIZED (
       SELECT pages.id, pages.checksum, pages.page, pages.text, pages.folded
       FROM pageTrigrams CROSS JOIN pages ON pages.id = pageTrigrams.rowid
       WHERE pageTrigrams MATCH ?${FIRST_SPELLING + spellingsIn(search.terms).length} AND ${holdsAll('pages.folded', search.terms)}
         AND EXISTS (SELECT 1 FROM documents WHERE storedChecksum = pages.checksum)
       ORDER BY pageTrigrams.rowid LIMIT ?2)
     SELECT found.page, found.text, found.folded, ${DOCUMENT}, ${MEETING}
     FROM found CROSS JOIN documents ON documents.storedChecksum = found.checksum ${joinMeetingOf('documents.id')}
     ORDER BY date DESC, documents.id, found.page LIMIT ?2`,
    [...valuesOf(search), allTerms(search.terms, trigramQuery)],
  );
}

export function findPages(sql, search) {
  return search.meetingId ? findPagesOfMeeting(sql, search) : findPagesAnywhere(sql, search);
}

/** How many papers search cannot look into. */
export function countUnsearchable(sql, meetingId = null) {
  return sql.get(
    `SELECT count(storedChecksum) AS scans, count(*) - count(storedChecksum) AS missing
     FROM documents
     WHERE ${isInMeeting('id')} AND NOT EXISTS (SELECT 1 FROM pages WHERE pages.checksum = storedChecksum)`,
    [meetingId],
  );
}

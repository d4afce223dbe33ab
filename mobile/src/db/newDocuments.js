import { MEETINGS_WITH_BODIES, PASSES_FILTER } from './meetingLists.js';
import { PAPER } from './paperLists.js';
import { withItems } from './places.js';

// Each unseen paper once. Of the meetings that hold it, it goes under one that is listed, and among
// those under the next one. Those of news have no meeting. ?1 is today, ?2 the window's end.
const UNSEEN = `papers
  LEFT JOIN meetings ON meetings.id = (
    SELECT meetingId FROM documentPlaces place CROSS JOIN ${MEETINGS_WITH_BODIES}
    WHERE place.documentId = papers.id AND meetings.id = place.meetingId
    ORDER BY place.start >= ?2, NOT ${PASSES_FILTER}, place.start < ?1, abs(julianday(place.start) - julianday(?1))
    LIMIT 1)
  LEFT JOIN bodies ON bodies.id = meetings.bodyId
  WHERE novelty IS NOT NULL AND coalesce(meetings.start < ?2, 1)`;

export function countNewDocuments(sql, { today, to }) {
  return sql.get(
    `SELECT count(*) FILTER (WHERE ${PASSES_FILTER}) AS shownCount,
       count(*) FILTER (WHERE NOT ${PASSES_FILTER}) AS hiddenCount
     FROM ${UNSEEN}`,
    [today, to],
  );
}

export async function listNewDocuments(sql, { today, to }) {
  const papers = await sql.all(
    `SELECT ${PAPER}, papers.id AS documentId, meetings.id AS meetingId, meetings.title AS meetingTitle, meetings.start
     FROM ${UNSEEN} AND ${PASSES_FILTER}
     ORDER BY meetings.start < ?1 NULLS LAST, abs(julianday(meetings.start) - julianday(?1)), papers.title`,
    [today, to],
  );
  const { hiddenCount } = await countNewDocuments(sql, { today, to });
  return { papers: await withItems(sql, papers), hiddenCount };
}

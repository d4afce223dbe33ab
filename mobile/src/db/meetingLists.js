import { LISTED } from './batches.js';

export const MEETINGS_WITH_BODIES = 'meetings LEFT JOIN bodies ON bodies.id = meetings.bodyId';
export const PASSES_FILTER = 'coalesce(bodies.selected, 1)';

/** Adds `paperCount` and `readyCount` to each meeting. */
export async function withReadiness(sql, meetings) {
  const rows = await sql.all(
    `SELECT meetingId, count(*) AS paperCount, sum(isReady) AS readyCount
     FROM (SELECT DISTINCT meetingId, documentId FROM meetingDocuments WHERE meetingId IN ${LISTED})
     JOIN papers ON papers.id = documentId GROUP BY meetingId`,
    [JSON.stringify(meetings.map((meeting) => meeting.id))],
  );
  const counts = new Map(rows.map(({ meetingId, ...count }) => [meetingId, count]));
  return meetings.map((meeting) => ({
    ...meeting,
    paperCount: 0,
    readyCount: 0,
    ...counts.get(meeting.id),
  }));
}

async function listBetween(sql, from, before, direction, limit) {
  const meetings = await sql.all(
    `SELECT meetings.*, bodies.name AS bodyName FROM ${MEETINGS_WITH_BODIES}
     WHERE start >= ? AND start < ? AND ${PASSES_FILTER} ORDER BY start ${direction} LIMIT ?`,
    [from, before, limit],
  );
  return withReadiness(sql, meetings);
}

/** From the start of today on, the next one first. */
export function listUpcomingMeetings(sql, { today, to }, limit) {
  return listBetween(sql, today, to, 'ASC', limit);
}

export async function countHiddenMeetings(sql, from, before) {
  const { count } = await sql.get(
    `SELECT count(*) AS count FROM ${MEETINGS_WITH_BODIES} WHERE start >= ? AND start < ? AND NOT ${PASSES_FILTER}`,
    [from, before],
  );
  return count;
}

/** Up to `limit` meetings of a period: the upcoming ones, and then the past, the latest first. */
export async function listMeetings(sql, { from, today, to }, period, limit) {
  const earliest = period === 'upcoming' ? today : from;
  const latest = period === 'past' ? today : to;
  const upcoming = await listUpcomingMeetings(sql, { today, to: latest }, limit);
  const past = await listBetween(sql, earliest, today, 'DESC', limit - upcoming.length);
  return { upcoming, past, hiddenCount: await countHiddenMeetings(sql, earliest, latest) };
}

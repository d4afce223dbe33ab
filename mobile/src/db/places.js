import { groupBy } from '@margenda/shared/groupBy.js';
import { LISTED } from './batches.js';

/** SQL for a column of `documentPlaces`, from the newest meeting that holds the document. */
export const newestPlaceOf = (column, documentId) => `(
  SELECT place.${column} FROM documentPlaces place
  WHERE place.documentId = ${documentId} ORDER BY place.start DESC LIMIT 1)`;

const WITHOUT_ITEM = { itemNumber: null, heading: null, itemPosition: -1 };

/**
 * Adds the agenda item to rows that have a `documentId` and a `meetingId`. Councils give most
 * papers the same few titles, so only the item tells them apart.
 */
export async function withItems(sql, rows) {
  const places = await sql.all(
    `SELECT documentId, place.meetingId, number AS itemNumber, title AS heading, position AS itemPosition
     FROM documentPlaces place CROSS JOIN items ON items.id = itemId
     WHERE documentId IN ${LISTED} ORDER BY position`,
    [JSON.stringify(rows.map((row) => row.documentId))],
  );
  const placesByDocument = groupBy(places, (place) => place.documentId);
  return rows.map((row) => ({
    ...WITHOUT_ITEM,
    ...placesByDocument.get(row.documentId)?.find(({ meetingId }) => meetingId === row.meetingId),
    ...row,
  }));
}

import { withItems } from '../../db/places.js';
import { findDocuments, findItems, findNotes, findPages } from '../../db/search.js';
import { foldShortTexts } from './searchIndex.service.js';
import { readingsOf } from './terms.js';

export const SEARCH_TYPES = ['all', 'documents', 'items', 'notes'];

/** How many results each group shows until the member asks for more. */
export const FIRST_LIMITS = { titles: 10, notes: 10, pages: 50 };

// The groups of results in the order shown, each with its query for every type that it holds.
const GROUPS = {
  titles: { items: findItems, documents: findDocuments },
  notes: { notes: findNotes },
  pages: { documents: findPages },
};

async function findGroup(sql, name, { type, terms, meetingId, limit }) {
  const finders = Object.entries(GROUPS[name]).filter(
    ([holds]) => type === 'all' || type === holds,
  );
  let found = [];
  for (const [, find] of finders) {
    // One more than is shown tells whether there are more, without counting them all.
    found = found.concat(await find(sql, { terms, meetingId, limit: limit + 1 }));
  }
  found.sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
  const results = await withItems(sql, found.slice(0, limit));
  return { name, results, hasMore: found.length > limit };
}

/**
 * Searches what is on the tablet, or only one meeting. Gives the `query`, the `groups` that have
 * results, and the `terms` to mark in them.
 */
export async function search(sql, { query, type = 'all', meetingId, limits = FIRST_LIMITS }) {
  let isBehind = true;
  while (isBehind) isBehind = await foldShortTexts(sql);

  for (const terms of readingsOf(query)) {
    const groups = [];
    for (const name of Object.keys(GROUPS)) {
      const group = await findGroup(sql, name, { type, terms, meetingId, limit: limits[name] });
      if (group.results.length > 0) groups.push(group);
    }
    if (groups.length > 0) return { query, terms, groups };
  }
  return { query, terms: [], groups: [] };
}

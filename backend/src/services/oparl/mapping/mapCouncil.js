import { byId } from '../../../rules/council.js';
import { createBodyMapper } from './bodies.js';
import { mapDraft } from './drafts.js';
import { byRecordId, recordId } from './ids.js';
import { linkObjects } from './links.js';
import { mapMeeting } from './meetings.js';
import { findDanglingReferences } from './references.js';

// A date on which papers are parked until they have a real meeting.
const isPlaceholder = ({ name }) => /sammeldatum/i.test(name);

/** By item id, the drafts that stay on their items because an incomplete list may have lost them. */
function findUnlistedDrafts(papers, { source, published }) {
  if (papers.isCertain) return new Map();
  const listed = byRecordId(source, 'draft', papers);
  const items = published.meetings.flatMap((meeting) => meeting.items);
  return new Map(
    items.filter(({ draftId }) => !listed.has(draftId)).map((item) => [item.id, item.draftId]),
  );
}

/** `since` bounds what is taken in. What has been imported is kept up to date, however old. */
function chooseWanted({ meetings, papers }, { source, since, published }) {
  const publishedIds = new Set([...published.meetings, ...published.drafts].map(({ id }) => id));
  const isWanted = (type, { key }, date) =>
    !date || date >= since || publishedIds.has(recordId(source, type, key));

  const inPeriod = [...meetings.values()].filter((each) => isWanted('meeting', each, each.start));
  const realMeetings = inPeriod.filter((meeting) => !isPlaceholder(meeting));
  const wantedMeetings = realMeetings.filter(({ start }) => start);
  const items = wantedMeetings.flatMap((meeting) => meeting.items);
  const onAgendas = new Set(items.flatMap((item) => item.papers));
  return {
    meetings: wantedMeetings,
    papers: [...papers.values()].filter(
      (paper) => onAgendas.has(paper) || isWanted('draft', paper, paper.date ?? paper.created),
    ),
    placeholders: inPeriod.filter(isPlaceholder),
    undated: realMeetings.filter(({ start }) => !start),
  };
}

/**
 * Turns a council's OParl lists into `records` in the shape of council.json, whose documents have
 * an `origin` in place of a `file`. `remarks` say what could not be followed, and `missed` what
 * members will lack. `options` are `{ source, councilName, since, now, published }`, the last being
 * what the server holds.
 */
export function mapCouncil(lists, options) {
  const linked = linkObjects(lists);
  const wanted = chooseWanted(linked, options);
  const context = {
    ...options,
    ...createBodyMapper(linked, options),
    unlistedDrafts: findUnlistedDrafts(lists.papers, options),
    meetings: linked.meetings,
    wantedMeetingKeys: new Set(wanted.meetings.map(({ key }) => key)),
  };
  return {
    records: {
      bodies: [...byId(wanted.meetings.map(context.bodyOf)).values()],
      drafts: wanted.papers.map((paper) => mapDraft(paper, context)),
      meetings: wanted.meetings.map((meeting) => mapMeeting(meeting, context)),
    },
    remarks: [
      ...wanted.placeholders.map(({ id }) => `${id} is only a placeholder`),
      ...findDanglingReferences(wanted, linked),
    ],
    missed: [
      ...[lists.meetings, lists.papers]
        .filter(({ hasGaps }) => hasGaps)
        .map(({ url }) => `${url} did not give its whole list`),
      ...wanted.undated.map(({ id }) => `${id} has no start with a date, a time and an offset`),
    ],
  };
}

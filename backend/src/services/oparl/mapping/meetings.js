import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { createDocumentMapper, filesOfPaper, ofKind, withKindByName } from './documents.js';
import { createIdCounter, recordId } from './ids.js';

const CANCELLED = /abgesagt|ausgefallen|entfällt|entfallen|fällt aus/i;
const MIDNIGHT = /T00:00:00/;
const FILLER_END = /T(00:00:00|23:59:59)/;
const LONG_MEETING_MS = hoursToMilliseconds(6);
const DAY_MS = hoursToMilliseconds(24);

const endOf = ({ start, end }) =>
  Date.parse(end) > Date.parse(start) && !FILLER_END.test(end) ? end : null;

function statusOf(meeting, now) {
  const { cancelled, meetingState, name, start } = meeting;
  if (cancelled || CANCELLED.test(`${meetingState} ${name}`)) return 'cancelled';
  // A start at midnight stands for an unknown time on that day.
  const latestEnd = Date.parse(start) + (MIDNIGHT.test(start) ? DAY_MS : LONG_MEETING_MS);
  return now > (Date.parse(endOf(meeting)) || latestEnd) ? 'held' : 'planned';
}

function describeLocation({ description, room, streetAddress, locality }) {
  return description ?? ([room, streetAddress, locality].filter(Boolean).join(', ') || null);
}

function filesOfItem(item) {
  return [
    // An item names one draft, so the files of any further paper become its own.
    ...item.papers.slice(1).flatMap(filesOfPaper),
    ...ofKind('decision', item.resolutionFile),
    ...withKindByName(item.auxiliaryFile),
  ];
}

export function mapMeeting(meeting, { source, now, bodyOf, unlistedDrafts }) {
  const body = bodyOf(meeting);
  const toDocuments = createDocumentMapper(source, meeting);
  const itemIdOf = createIdCounter(source, 'item', meeting.key);
  return {
    id: recordId(source, 'meeting', meeting.key),
    bodyId: body.id,
    title: meeting.name ?? body.name,
    status: statusOf(meeting, now),
    start: meeting.start,
    end: endOf(meeting),
    location: meeting.location && describeLocation(meeting.location),
    documents: toDocuments([
      ...ofKind('agenda', meeting.invitation),
      ...ofKind('minutes', [...meeting.resultsProtocol, ...meeting.verbatimProtocol]),
      ...withKindByName(meeting.auxiliaryFile),
    ]),
    items: meeting.items.map((item) => {
      const [paper] = item.papers;
      const id = itemIdOf(item.key);
      return {
        id,
        number: item.number,
        title: item.name ?? paper?.name ?? '–',
        isPublic: item.isPublic,
        draftId: paper ? recordId(source, 'draft', paper.key) : (unlistedDrafts.get(id) ?? null),
        decisionText: [item.resolutionText, item.result].filter(Boolean).join('\n\n') || null,
        documents: toDocuments(filesOfItem(item)),
      };
    }),
  };
}

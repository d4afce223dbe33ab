import { createDocumentMapper, filesOfPaper } from './documents.js';
import { recordId } from './ids.js';

const UNDATED = '9999';

// The day in the council's own time zone, which is how `start` is written.
const dayOf = (meeting) => meeting?.start?.split('T')[0] ?? null;

function deliberationsOf({ steps }, { meetings, organizationNameOf, bodyOf }) {
  const meetingOf = (step) => meetings.get(step.item?.meetingKey ?? step.meeting?.key);

  // Whoever sees the draft sees its deliberations. The result of a non-public item is therefore
  // shown only if nobody outside that item's body can come to the draft.
  const audiences = new Set(
    steps
      .filter(({ item }) => item)
      .map((step) => (step.item.isPublic ? 'everyone' : bodyOf(meetingOf(step)).id)),
  );
  const resultOf = (item) => (item && (item.isPublic || audiences.size === 1) ? item.result : null);

  return steps
    .map((step) => {
      const meeting = meetingOf(step);
      return {
        bodyName: meeting ? bodyOf(meeting).name : organizationNameOf(step.organization[0]),
        date: dayOf(meeting),
        result: resultOf(step.item),
      };
    })
    .filter(({ bodyName }) => bodyName)
    .sort((one, other) => (one.date ?? UNDATED).localeCompare(other.date ?? UNDATED));
}

export function mapDraft(paper, context) {
  const { source, wantedMeetingKeys } = context;
  const isPublic = paper.steps.some(
    ({ item }) => item?.isPublic && wantedMeetingKeys.has(item.meetingKey),
  );
  const documents = createDocumentMapper(source, paper)(filesOfPaper(paper));
  return {
    id: recordId(source, 'draft', paper.key),
    reference: paper.reference,
    title: paper.name ?? paper.reference ?? '–',
    deliberations: deliberationsOf(paper, context),
    // Without the flag, a document is as public as the items that name its draft.
    documents: documents.map((document) => ({ ...document, isPublic: isPublic || null })),
  };
}

import { format } from 'date-fns';
import { EXCLUSION, SUMMONS, UNAPPROVED_MEETING_ID } from '../content/bodies.js';
import { OFFICERS } from '../content/town.js';
import { section } from './blocks.js';

const when = (meeting) => format(meeting.start, "EEEE d MMMM yyyy 'at' h.mm aaa");

function factsOf(meeting, firstFact) {
  const [chair, ...others] = meeting.members.map((member) => member.name);
  return {
    type: 'facts',
    facts: {
      ...firstFact,
      Place: meeting.body.location,
      Councillors: [`${chair} (Chair)`, ...others].join(', '),
    },
  };
}

function agendaList(items) {
  const entries = items.map(({ number, title, draft }) => [number, title, draft?.reference ?? '']);
  return { type: 'agenda', entries };
}

export function agendaPaper(meeting, items) {
  const confidential = items.filter((item) => !item.isPublic);
  return {
    title: meeting.title,
    reference: 'Agenda',
    blocks: [
      factsOf(meeting, { Date: when(meeting) }),
      ...section('Summons', SUMMONS, OFFICERS.clerk),
      ...section('Part 1: in public'),
      agendaList(items.filter((item) => item.isPublic)),
      ...(confidential.length > 0
        ? [
            ...section('Part 2: without the public', EXCLUSION),
            agendaList(
              confidential.map(({ number }) => ({ number, title: 'Confidential report' })),
            ),
          ]
        : []),
    ],
  };
}

function minuteOf({ number, title, minute, draft, result, decisionText }) {
  const heading = `${number}  ${title}`;
  if (!draft) return section(heading, minute);
  return section(
    heading,
    `${OFFICERS[draft.officer]}, presented report ${draft.reference}. ${draft.summary}`,
    `${result}. ${decisionText ?? ''}`,
  );
}

export function minutesPaper(meeting, items) {
  // A paper that members may have answered on cannot be replaced, so this one prints no date.
  const firstFact =
    meeting.id === UNAPPROVED_MEETING_ID
      ? { Status: 'Draft, for approval' }
      : { Date: when(meeting) };
  return {
    title: meeting.title,
    reference: 'Minutes',
    blocks: [
      factsOf(meeting, firstFact),
      ...items.filter((item) => item.isPublic).flatMap(minuteOf),
    ],
  };
}

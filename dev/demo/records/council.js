import { BODIES } from '../content/bodies.js';
import { DECISIONS, LINKS, NEWS, TASKS } from '../content/notices.js';
import { GROUPS, MEMBERS } from '../content/town.js';
import { section } from './blocks.js';
import { BUSINESS } from './business.js';
import { dayOf, scheduleMeetings, timeInWeek } from './calendar.js';
import { draftRecord } from './drafts.js';
import { meetingRecord } from './meetings.js';

function briefingDocument(id, { title, sections }, addPaper) {
  const blocks = Object.entries(sections).flatMap(([heading, text]) => section(heading, text));
  return addPaper(
    { id: `${id}-note`, title, kind: 'other' },
    { title, reference: 'Briefing', blocks },
  );
}

function newsRecord({ week, paper, ...news }, { today, addPaper }) {
  return {
    ...news,
    publishedAt: timeInWeek(today, { week }).toISOString(),
    documents: paper ? [briefingDocument(news.id, paper, addPaper)] : [],
  };
}

function decisionRecord({ draftId, status, dueWeek }, { today }) {
  const draft = BUSINESS.find(({ id }) => id === draftId);
  return {
    id: `${draftId}-decision`,
    meetingId: draft.decidingMeetingId,
    decisionText: draft.resolution,
    status,
    dueDate: dayOf(timeInWeek(today, { week: dueWeek })),
    isPublic: draft.isPublic,
  };
}

function taskRecord({ week, ...task }, { today }) {
  return { ...task, deadline: timeInWeek(today, { week }).toISOString() };
}

function allowanceRecords(meeting) {
  if (meeting.status !== 'held') return [];
  return meeting.members.map(({ username }) => ({
    id: `${meeting.id}-${username}`,
    username,
    date: dayOf(meeting.start),
    description: `Attendance: ${meeting.title}`,
    amountCents: meeting.body.allowanceCents,
  }));
}

/** The demo's council.json as it stands on `today`, and what to draw for each file that it names. */
export function buildCouncil(today) {
  const papers = new Map();
  const addPaper = (document, paper) => {
    const file = `${document.id}.pdf`;
    papers.set(file, paper);
    return { ...document, file };
  };
  const context = { today, addPaper, meetings: scheduleMeetings(today) };
  const meetings = [...context.meetings.values()];
  const council = {
    groups: GROUPS,
    bodies: BODIES.map(({ id, name }) => ({ id, name })),
    members: MEMBERS,
    drafts: BUSINESS.map((draft) => draftRecord(draft, context)),
    meetings: meetings.map((meeting) => meetingRecord(meeting, context)),
    news: NEWS.map((news) => newsRecord(news, context)),
    decisions: DECISIONS.map((decision) => decisionRecord(decision, context)),
    tasks: TASKS.map((task) => taskRecord(task, context)),
    links: LINKS,
    allowances: meetings.flatMap(allowanceRecords),
  };
  return { council, papers };
}

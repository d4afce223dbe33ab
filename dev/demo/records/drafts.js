import { LETTER } from '../content/letter.js';
import { PLAN } from '../content/plan.js';
import { OFFICERS } from '../content/town.js';
import { section } from './blocks.js';
import { budgetBook } from './budgetBook.js';
import { dayOf } from './calendar.js';
import { moneyTable } from './money.js';

const ATTACHMENTS = {
  budget: budgetBook(),
  letter: { layout: 'scan', ...LETTER },
  plan: { layout: 'plan', ...PLAN },
};

function financeBlocks({ finances, costs }) {
  const text = section('4  Finances', finances);
  return costs ? [{ type: 'newPage' }, ...text, moneyTable(['Item', 'Estimate'], costs)] : text;
}

function appendixBlocks({ title, columns, rows }) {
  return [
    { type: 'newPage', layout: 'landscape' },
    ...section(title),
    { type: 'table', columns, rows },
  ];
}

// A report prints no date. Its file is then the same on every day, and notes and answers keep.
function report(draft, decidingBody) {
  return {
    title: draft.title,
    reference: draft.reference,
    isConfidential: !draft.isPublic,
    blocks: [
      {
        type: 'facts',
        facts: {
          'For decision by': decidingBody.name,
          'Report of': OFFICERS[draft.officer],
          Wards: draft.wards ?? 'All',
        },
      },
      ...section('1  Summary', draft.summary),
      ...section('2  Recommendation', 'Members are recommended to:'),
      { type: 'recommendations', texts: draft.recommendations },
      ...section('3  Background', ...draft.background),
      ...financeBlocks(draft),
      ...Object.entries(draft.furtherSections ?? {}).flatMap(([heading, paragraphs]) =>
        section(heading, ...paragraphs),
      ),
      ...(draft.appendix ? appendixBlocks(draft.appendix) : []),
    ],
  };
}

export function draftRecord(draft, { meetings, addPaper }) {
  const { id, reference, title, isPublic, attachments = [] } = draft;
  return {
    id,
    reference,
    title,
    deliberations: Object.entries(draft.route).map(([meetingId, result]) => {
      const { body, start } = meetings.get(meetingId);
      return { bodyName: body.name, date: dayOf(start), result };
    }),
    documents: [
      addPaper(
        { id: `${id}-report`, title: `Report: ${title}`, kind: 'draft', isPublic },
        report(draft, meetings.get(draft.decidingMeetingId).body),
      ),
      ...attachments.map((name) =>
        addPaper(
          { id: `${id}-${name}`, title: ATTACHMENTS[name].title, kind: 'attachment', isPublic },
          { ...ATTACHMENTS[name], reference },
        ),
      ),
    ],
  };
}

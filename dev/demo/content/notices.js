// What the administration publishes besides meetings. A `week` counts from this week.

export const NEWS = [
  {
    id: 'budget-briefing',
    week: -1,
    title: 'Budget briefing before the council meeting',
    body: 'The Head of Finance will take questions on the budget in Committee Room 1, an hour before the next council meeting. The note below answers those asked most often so far.',
    paper: {
      title: 'The budget: questions and answers',
      sections: {
        'Why does the precept rise?':
          'Pay and insurance have risen faster than income from charges. Lower electricity bills cover about a third of the difference.',
        'Could the reserves be used?':
          'Only once. The general reserve is close to the three months’ spending that the auditor advises.',
        'How do I move an amendment?':
          'Send it to the Town Clerk by noon on the day before the meeting. It must say where the money would come from.',
      },
    },
  },
  {
    id: 'bridge-closure',
    week: -2,
    title: 'Mill Bridge closes for three nights',
    body: 'The county will resurface Mill Bridge next month, between eight in the evening and six in the morning. People on foot can still cross. Residents of Mill Lane and Tanners Row have had a letter.',
  },
  {
    id: 'interests-guide',
    week: -9,
    title: 'New guidance on declaring interests',
    body: 'Please read the revised guidance and check that your entry in the register is up to date.',
    paper: {
      title: 'Declaring interests: a guide for members',
      sections: {
        'What to register':
          'Your employment, land in the town, contracts with the council and any gift worth more than £50. The same applies to your partner.',
        'At a meeting':
          'Declare the interest when the item is called. If it is financial, leave the room until the vote has been taken.',
        'If in doubt':
          'Ask whether a resident who knew the facts would think your judgement affected, and speak to the Town Clerk beforehand.',
      },
    },
  },
];

/** How far the resolution on each decided draft has been carried out. */
export const DECISIONS = [
  { draftId: 'street-lamps', status: 'inProgress', dueWeek: 5 },
  { draftId: 'solar-roof', status: 'done', dueWeek: -16 },
  { draftId: 'playground', status: 'done', dueWeek: -8 },
  { draftId: 'speed-limit', status: 'inProgress', dueWeek: -3 },
  { draftId: 'allotments', status: 'inProgress', dueWeek: 10 },
  { draftId: 'grounds-contract', status: 'done', dueWeek: -12 },
  { draftId: 'bus-shelters', status: 'open', dueWeek: -1 },
  { draftId: 'guildhall-roof', status: 'open', dueWeek: 14 },
  { draftId: 'evening-market', status: 'open', dueWeek: 26 },
];

export const TASKS = [
  {
    id: 'sign-flood-agreement',
    type: 'cosign',
    title: 'Co-sign the agreement on flood wardens',
    documentId: 'flood-agreement-report',
    week: 1,
    usernames: ['ruth', 'tom', 'priya'],
  },
  {
    id: 'vote-lido-boiler',
    type: 'circulation',
    title: 'Order a heat pump for the lido',
    documentId: 'lido-boiler-report',
    week: 2,
    usernames: ['alan', 'ruth', 'tom', 'dominik', 'eleanor'],
  },
  {
    id: 'approve-council-minutes',
    type: 'minutesApproval',
    title: 'Minutes of the Town Council’s 48th meeting',
    documentId: 'council-48-minutes',
    week: 3,
    usernames: ['ruth', 'tom', 'priya'],
  },
];

export const LINKS = [
  {
    id: 'allowance',
    label: 'Allowance statement',
    url: '/online/allowance',
    minServerVersion: '1.0.0',
  },
];

/**
 * Each body with its calendar. `weeks` count from this week, and its meetings are numbered from
 * `firstNumber`, so the council's meeting next week is `council-49`.
 */
export const BODIES = [
  {
    id: 'council',
    name: 'Town Council',
    location: 'Council Chamber, The Guildhall',
    weekday: 'Tuesday',
    time: '19:00',
    firstNumber: 41,
    weeks: [-62, -56, -44, -35, -26, -18, -10, -4, 1, 8, 16],
    allowanceCents: 4500,
  },
  {
    id: 'finance',
    name: 'Finance Committee',
    location: 'Committee Room 1, The Guildhall',
    weekday: 'Wednesday',
    time: '18:00',
    firstNumber: 21,
    weeks: [-58, -46, -37, -20, -11, -2, 3, 12],
    allowanceCents: 3000,
  },
  {
    id: 'planning',
    name: 'Planning and Transport Committee',
    location: 'Committee Room 2, The Guildhall',
    weekday: 'Thursday',
    time: '18:30',
    firstNumber: 31,
    weeks: [-60, -47, -28, -19, -7, -3, 2, 6],
    allowanceCents: 3000,
  },
  {
    id: 'community',
    name: 'Community and Culture Committee',
    location: 'Reading Room, Corn Street Library',
    weekday: 'Monday',
    time: '18:00',
    firstNumber: 11,
    weeks: [-59, -38, -22, -6, 4, 7],
    allowanceCents: 3000,
  },
];

export const CANCELLED_MEETING_ID = 'community-15';

/** Its minutes are still a draft, which a task asks members to approve. */
export const UNAPPROVED_MEETING_ID = 'council-48';

/** Every agenda opens with these. `minute` is what the minutes say of them. */
export const OPENING_ITEMS = [
  { title: 'Apologies for absence', minute: 'All members were present.' },
  {
    title: 'Declarations of interest',
    minute: 'The Chair reminded members of the code of conduct. No interests were declared.',
  },
  {
    title: 'Questions from the public',
    minute: 'Two residents spoke on items on the agenda. Each will have a written reply.',
  },
];

export const SUMMONS =
  'Councillors are summoned to attend this meeting for the business below. The public and the press are welcome. Anyone who wishes to ask a question should tell the Town Clerk by noon on the day before.';

export const EXCLUSION =
  'The public and the press are excluded from the following business, which concerns individuals or the commercial affairs of the council.';

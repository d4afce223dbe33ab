import { CYCLE_PATH_DRAFT } from './cyclePathDraft.js';
import { PARKING_DRAFT } from './parkingDraft.js';

// The public business of the coming meetings. `route` names each meeting that takes a draft, with
// the result of those that have been held. A recommendation completes "Resolved to …".
export const CURRENT_DRAFTS = [
  CYCLE_PATH_DRAFT,
  {
    id: 'budget',
    reference: 'FC/131',
    title: 'Budget and precept for the coming year',
    officer: 'finance',
    route: { 'finance-26': 'Recommended, 4 votes to 1', 'council-49': null },
    summary:
      'The proposed budget keeps every service open and balances without drawing on the general reserve. It needs a rise in the precept of 3.4 per cent, which is 14 pence a week for the average household.',
    recommendations: [
      'adopt the revenue budget as set out in the budget book',
      'raise the precept by 3.4 per cent',
      'keep the general reserve at no less than three months’ spending',
    ],
    background: [
      'Pay and insurance account for most of the growth. The new street lamps and the solar panels on the leisure centre have cut the electricity bill by a fifth, which offsets about a third of it.',
      'The committee considered freezing the precept. That would mean closing the lido a month early and halving community grants, and would leave a larger gap in the following year.',
    ],
    finances:
      'The Head of Finance considers the estimates robust and the reserves adequate. The main risk is the pay award: each further one per cent costs £21,000.',
    attachments: ['budget'],
  },
  PARKING_DRAFT,
  {
    id: 'library-hours',
    reference: 'CC/087',
    title: 'Sunday opening at Corn Street Library',
    officer: 'community',
    route: { 'community-14': 'Recommended unanimously', 'council-49': null },
    summary:
      'During a trial of twelve Sundays the library had 310 visitors a day, more than on any weekday. Two in five had not used it in the previous year. This report proposes to keep the Sunday hours.',
    recommendations: [
      'open the library from eleven until four every Sunday',
      'close it at five on Mondays, its quietest evening',
    ],
    background: [
      'Most Sunday visitors were families and students. The study room was full on nine of the twelve days, and loans of children’s books rose by 18 per cent.',
      'Staff and their union have been consulted. Sunday shifts will be voluntary, with help from the Friends of the Library.',
    ],
    finances: 'The net cost is £14,800 a year, which the proposed budget includes.',
  },
  {
    id: 'flood-agreement',
    reference: 'TC/302',
    title: 'Agreement with the county on flood wardens',
    officer: 'clerk',
    wards: 'Millfield, Abbey',
    route: { 'council-49': null },
    summary:
      'The county offers to train, equip and insure twelve volunteer flood wardens if the town provides a store and a coordinator. The agreement runs for five years and needs the signatures of three councillors.',
    recommendations: [
      'enter into the agreement for five years',
      'make the old weighbridge office available as a store',
    ],
    background: [
      'The Alder has left its banks three times in ten years. On the last occasion sandbags reached Tanners Row four hours after the warning, because they were kept at the county depot.',
      'Wardens will watch the gauges, clear grilles and call on residents who have asked for help. They will not enter flood water or close roads.',
    ],
    finances: 'Shelving and a new lock cost £1,900. Coordination takes about two hours a week.',
  },
  {
    id: 'school-street',
    reference: 'PT/217',
    title: 'A school street for Orchard Lane',
    officer: 'planning',
    wards: 'Orchard',
    route: { 'planning-37': null, 'council-50': null },
    summary:
      'Orchard Lane Primary School asks for its street to be closed to through traffic for 45 minutes at each end of the school day. Residents, taxis for disabled pupils and the emergency services would be exempt.',
    recommendations: [
      'ask the county for an experimental order of eighteen months',
      'measure traffic and air quality in the neighbouring streets',
    ],
    background: [
      'The pavement outside the gate is 1.1 metres wide. The school has recorded fourteen near misses since the start of the school year.',
      'Parents will be able to park free at the Cattle Market, six minutes’ walk away.',
    ],
    finances: 'Signs, folding barriers and monitoring cost £11,400 from the road safety budget.',
  },
  {
    id: 'lido-boiler',
    reference: 'FC/134',
    title: 'Urgent replacement of the lido boiler with a heat pump',
    officer: 'estates',
    wards: 'Abbey',
    route: { 'finance-27': null },
    summary:
      'The lido’s boiler has failed its inspection and cannot be repaired. A heat pump takes fourteen weeks to deliver, so members are asked to decide by written circulation. The result will be reported to the committee.',
    recommendations: ['order an air source heat pump for £68,500 from the repairs reserve'],
    background: [
      'The boiler is 31 years old and its heat exchanger is cracked. Without heating, the lido would lose about half of its 46,000 yearly visits.',
      'A new gas boiler would cost £27,000 less to buy, but £5,900 a year more to run. Three firms have quoted for each.',
    ],
    finances: 'The repairs reserve stands at £212,000. The extra cost is recovered in five years.',
    costs: [
      ['Heat pump and controls', 51200],
      ['Electrical supply', 11800],
      ['Removal of the boiler and flue', 5500],
    ],
  },
  {
    id: 'lantern-festival',
    reference: 'CC/090',
    title: 'The future of the Lantern Festival',
    officer: 'community',
    route: { 'community-16': null },
    summary:
      'The festival drew 8,000 people last year and has outgrown Market Square. The organisers propose to end the procession at Abbey Fields, and ask for support over three years.',
    recommendations: [
      'allow the use of Abbey Fields without charge',
      'grant £7,500 a year for three years',
    ],
    background: [
      'The safety advisory group has limited the square to 5,000 people. Abbey Fields has four exits, level paths and room for a viewing area for wheelchairs.',
    ],
    finances: 'The grant replaces one of £6,000. The organisers will make good any damaged turf.',
  },
];

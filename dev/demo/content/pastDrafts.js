// Public business that has been decided. The shape is that of currentDrafts.js.

export const PAST_DRAFTS = [
  {
    id: 'standing-orders',
    reference: 'TC/271',
    title: 'Revised standing orders',
    officer: 'clerk',
    route: { 'council-41': 'Approved unanimously' },
    summary:
      'The standing orders were last revised eight years ago. The new text gives the public fifteen minutes for questions and allows urgent decisions by written circulation.',
    recommendations: ['adopt the revised standing orders with immediate effect'],
    background: [
      'A working party from both groups met three times. Any two members may require that a circulated matter comes to a meeting.',
    ],
    finances: 'Sending papers to tablets saves about £5,200 a year in printing and postage.',
  },
  {
    id: 'street-lamps',
    reference: 'PT/188',
    title: 'Conversion of street lamps to LED',
    officer: 'planning',
    route: {
      'planning-31': 'Recommended unanimously',
      'finance-21': 'Recommended unanimously',
      'council-42': 'Approved unanimously',
    },
    summary:
      'The town owns 640 sodium lamps for which bulbs are no longer made. Warm white LED lanterns use a third of the electricity and throw less light into the sky.',
    recommendations: ['convert all 640 street lamps within twelve months'],
    background: [
      'A trial in Abbey Walk drew 58 comments, of which 49 were favourable. The cast iron columns in the conservation area will be kept.',
    ],
    finances: 'The cost of £208,000 is recovered from lower bills in under six years.',
  },
  {
    id: 'solar-roof',
    reference: 'FC/109',
    title: 'Solar panels for the leisure centre',
    officer: 'estates',
    route: {
      'planning-32': 'No objection',
      'finance-22': 'Recommended, 4 votes to 1',
      'council-43': 'Approved, 7 votes to 1',
    },
    summary:
      'The roof of the sports hall can carry 290 panels, enough for two fifths of the electricity that the centre uses.',
    recommendations: ['install solar panels on the sports hall for no more than £118,000'],
    background: [
      'An engineer has confirmed that the roof needs no strengthening. The hall can stay open during the work.',
    ],
    finances: 'A loan over ten years costs £14,600 a year, against savings of £23,000.',
  },
  {
    id: 'playground',
    reference: 'CC/071',
    title: 'An inclusive playground at Abbey Fields',
    officer: 'community',
    wards: 'Abbey',
    route: {
      'community-12': 'Recommended unanimously',
      'finance-23': 'Recommended, with a cap of £95,000',
      'council-44': 'Approved unanimously',
    },
    summary:
      'None of the town’s six playgrounds can be used by a child in a wheelchair. The design, chosen by pupils of three schools, has a level roundabout, a basket swing and a sensory garden.',
    recommendations: ['rebuild the Abbey Fields playground for no more than £95,000'],
    background: [
      'The present equipment is 22 years old, and the last inspection closed the climbing frame. The nearest inclusive playground is eleven miles away.',
    ],
    finances: 'Contributions from developers cover £61,000, and the capital reserve the rest.',
  },
  {
    id: 'speed-limit',
    reference: 'PT/199',
    title: 'A limit of 20 mph in the old town',
    officer: 'planning',
    wards: 'Guildhall',
    route: { 'planning-33': 'Recommended, 3 votes to 2', 'council-45': 'Approved, 5 votes to 3' },
    summary:
      'A petition of 1,140 residents asks for a lower limit inside the old walls, where pavements are narrow and most collisions involve people on foot.',
    recommendations: ['apply to the county for a limit of 20 mph inside the old walls'],
    background: [
      'The bus company expects journeys to take 40 seconds longer. The police support the limit if signs and planters make it plain.',
    ],
    finances: 'The order and signs cost £16,500, shared equally with the county.',
  },
  {
    id: 'allotments',
    reference: 'CC/079',
    title: 'New allotments at Glebe Meadow',
    officer: 'community',
    wards: 'Orchard',
    route: { 'community-13': 'Recommended unanimously', 'council-46': 'Approved unanimously' },
    summary:
      'Ninety households are waiting for an allotment, some for four years. The lower part of Glebe Meadow has room for 48 half plots and a shared orchard.',
    recommendations: ['lay out 48 allotments at Glebe Meadow, with a water supply'],
    background: [
      'The grazing licence has ended. Six plots beside the gate will have raised beds and firm paths.',
    ],
    finances: 'Fencing, paths and water cost £32,000. Rents will cover the upkeep.',
  },
  {
    id: 'bus-shelters',
    reference: 'PT/204',
    title: 'Bus shelters on Station Road',
    officer: 'planning',
    wards: 'Station',
    route: { 'planning-34': 'Approved unanimously' },
    summary:
      'The four shelters on Station Road leak and have no seats. Their replacements would have seats, lighting and live departure times.',
    recommendations: ['replace the four bus shelters on Station Road'],
    background: [
      'About 700 passengers board at these stops each weekday. The county will supply the displays and raise the kerbs.',
    ],
    finances: 'The shelters cost £29,600, which is within the committee’s own budget.',
  },
  {
    id: 'guildhall-roof',
    reference: 'FC/126',
    title: 'Repairs to the Guildhall roof and clock tower',
    officer: 'estates',
    wards: 'Guildhall',
    route: { 'finance-25': 'Recommended unanimously', 'council-47': 'Approved, 7 votes to 1' },
    summary:
      'Water is entering above the council chamber, and two beams in the clock tower have begun to rot. The architect advises repair within a year.',
    recommendations: [
      'apply for listed building consent to repair the roof and tower',
      'set aside £174,000 from the repairs reserve',
    ],
    background: [
      'About two thirds of the slates can be used again. Bats roost in the tower, so the work needs a licence.',
    ],
    finances: 'A heritage grant of up to £70,000 has been applied for, but is not assumed.',
  },
  {
    id: 'evening-market',
    reference: 'TC/296',
    title: 'A monthly evening market',
    officer: 'clerk',
    wards: 'Guildhall',
    route: { 'community-14': 'Recommended, 4 votes to 1', 'council-48': 'Approved, 6 votes to 2' },
    summary:
      'Traders propose a market of food and crafts on the first Friday evening of each month, for people who are at work during the day market.',
    recommendations: [
      'hold six evening markets as a trial',
      'offer five free stalls to traders under 25',
    ],
    background: [
      'Fourteen shops have agreed to stay open. Music will end at nine, and the square will be cleared by ten.',
    ],
    finances: 'Stall fees should cover the cost of £1,100 an evening once 28 stalls are let.',
  },
];

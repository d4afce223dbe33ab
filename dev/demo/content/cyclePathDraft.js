export const CYCLE_PATH_DRAFT = {
  id: 'cycle-path',
  reference: 'PT/214',
  title: 'Riverside cycle path: Mill Bridge to the station',
  officer: 'planning',
  wards: 'Millfield, Station',
  route: {
    'planning-36': 'Recommended, 5 votes to 0',
    'finance-26': 'Recommended, provided that the county grant is confirmed',
    'council-49': null,
  },
  summary:
    'A lit path, three metres wide, would link Mill Bridge with the railway station along the north bank of the Alder. It closes the last gap in the town’s cycle network and takes about 400 school journeys a day off Station Road. The scheme costs £486,000, of which the county would pay 60 per cent.',
  recommendations: [
    'approve the route on the north bank, as shown on the site plan',
    'commit £194,400 from the capital reserve, subject to the county grant',
    'invite tenders, so that work can begin after the nesting season',
  ],
  background: [
    'Station Road carries 9,200 vehicles a day and has no room for a cycle lane. Eleven cyclists have been injured there in five years, seven of them pupils of Aldermere Academy.',
    'Three routes went to consultation. Of 612 replies, 71 per cent preferred the north bank. Residents of Tanners Row were concerned about light in their gardens, so that stretch will have low bollards which dim after ten at night.',
    'The path crosses the water meadow on a boardwalk, above the level of the last great flood. Four willows must be felled and twenty alders will be planted. The survey found no sign of water voles on this bank.',
  ],
  finances:
    'The estimate includes a contingency of ten per cent. Sweeping, lighting and inspection will add £6,500 a year to the highways budget.',
  costs: [
    ['Path and drainage, 1.4 km', 238000],
    ['Boardwalk across the water meadow', 121000],
    ['Lighting, signs and planting', 82800],
    ['Contingency', 44200],
  ],
  furtherSections: {
    '5  Other routes considered': [
      'The south bank is 300 metres shorter, but would need a new footbridge at a cost of about £350,000. A lane on Station Road would remove 60 parking spaces and still leave cyclists beside heavy traffic at the level crossing.',
    ],
    '6  Risks': [
      'The county’s offer lapses unless a contract is let within nine months. The tender documents are ready, so this can be met if members decide at this meeting.',
      'The ground in the water meadow may need deeper piles than the two trial holes suggest. The contingency allows for a further metre throughout.',
    ],
    '7  Access for all': [
      'No slope is steeper than 1 in 20, and there will be a bench every 200 metres. The Angling Society asks for two level fishing platforms near Mill Bridge. Its letter is attached, and officers support the request.',
    ],
  },
  attachments: ['plan', 'letter'],
};

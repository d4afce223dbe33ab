/** The site plan of the cycle path. Places are in points on an A1 sheet, and paths are SVG. */
export const PLAN = {
  title: 'Site plan',
  heading: 'Riverside cycle path',
  details: ['Mill Bridge to the station', 'Drawing PT/214/01, revision C', 'Scale 1:2000 at A1'],
  river: 'M 40 1120 C 420 960 640 1240 1060 1130 S 1640 860 2350 1010',
  route: 'M 330 985 C 600 1010 760 1125 1050 1050 S 1500 850 1860 870 Q 2010 875 2020 520',
  railway: 'M 1900 40 L 2350 900',
  greens: [
    'M 820 760 L 1500 700 L 1560 900 L 1060 1100 L 800 1110 Z',
    'M 480 1260 L 1500 1210 L 1560 1600 L 440 1600 Z',
  ],
  streets: [
    { name: 'Station Road', from: [300, 470], to: [2020, 470] },
    { name: 'Mill Lane', from: [300, 60], to: [330, 1620], isBuiltUp: false },
    { name: 'Corn Street', from: [300, 200], to: [1820, 170] },
    { name: 'Tanners Row', from: [320, 800], to: [790, 850] },
    { name: 'Academy Way', from: [1520, 700], to: [1960, 690] },
    { name: 'Abbey Walk', from: [1560, 1170], to: [2300, 1170] },
  ],
  treeRows: [
    { from: [860, 800], to: [1460, 745], count: 14 },
    { from: [520, 1300], to: [1470, 1255], count: 20 },
  ],
  labels: [
    { text: 'MILL BRIDGE', at: [110, 960] },
    { text: 'WATER MEADOW', at: [980, 880] },
    { text: 'RIVER ALDER', at: [1850, 948] },
    { text: 'ABBEY FIELDS', at: [900, 1420] },
    { text: 'STATION', at: [2160, 440] },
  ],
  key: { route: 'Proposed path, 3 m wide', river: 'River', green: 'Open space' },
};

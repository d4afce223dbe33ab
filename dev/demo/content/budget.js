export const BUDGET_TITLE = 'Budget book';

export const BUDGET_INTRODUCTION =
  'This book shows what each service spent last year, what it expects to spend this year and what it asks for next year. The summary is followed by a page for each cost centre. Income is shown in brackets.';

/** Each service's cost centres, with about what they spend in a year, in pounds. */
export const SERVICES = {
  'Democracy and administration': {
    'Town Clerk’s office': 286000,
    'Members and meetings': 64000,
    Elections: 22000,
    'Finance and audit': 171000,
    'Information technology': 98000,
    'Civic events and twinning': 27000,
  },
  'Parks and open spaces': {
    'Abbey Fields': 132000,
    'Water meadow': 31000,
    Playgrounds: 58000,
    'Sports pitches': 76000,
    Allotments: 19000,
    'Trees and verges': 69000,
    Cemetery: 88000,
  },
  'Streets and transport': {
    'Street lighting': 94000,
    'Street cleaning': 203000,
    'Car parks': 167000,
    'Footpaths and cycle paths': 72000,
    'Bus shelters': 16000,
    'Road safety': 34000,
    'Community bus': 61000,
  },
  'Leisure and culture': {
    'Leisure centre': 612000,
    Lido: 189000,
    'Corn Street Library': 254000,
    'Tannery Museum': 83000,
    Festivals: 47000,
    'Visitor information': 39000,
  },
  Community: {
    'Youth centre': 118000,
    'Lunch clubs': 42000,
    'Community grants': 75000,
    'Neighbourhood wardens': 96000,
    'Flood preparation': 24000,
  },
  'Property and markets': {
    'The Guildhall': 157000,
    'Market Square': 91000,
    'Shops and workshops': 53000,
    'Public toilets': 66000,
    'Works depot': 124000,
  },
};

/** The lines of a cost centre, each with its usual share of the spending. Income is negative. */
export const BUDGET_LINES = {
  'Salaries and wages': 0.42,
  'Pensions and national insurance': 0.11,
  Training: 0.01,
  'Repairs and maintenance': 0.12,
  'Energy and water': 0.08,
  'Rates and insurance': 0.06,
  'Vehicles and travel': 0.03,
  'Equipment and materials': 0.07,
  'Contractors and fees': 0.1,
  'Charges and rents': -0.19,
  'Grants received': -0.06,
};

export const BUDGET_YEARS = ['Last year', 'This year', 'Next year'];

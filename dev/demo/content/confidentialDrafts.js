// Business that is taken without the public. The shape is that of currentDrafts.js.

export const CONFIDENTIAL_DRAFTS = [
  {
    id: 'wharf-purchase',
    reference: 'FC/132',
    title: 'Purchase of land at Tannery Wharf',
    officer: 'estates',
    wards: 'Millfield',
    route: { 'finance-26': 'Recommended unanimously', 'council-49': null },
    summary:
      'The owner of the disused wharf has offered it to the council before it goes to auction. The site of 0.4 hectares adjoins the proposed cycle path and would give the town its only public slipway.',
    recommendations: [
      'offer up to £165,000 for the freehold',
      'make the offer conditional on a survey of the ground',
    ],
    background: [
      'The district valuer puts the site at £150,000 to £175,000. A house builder has shown interest, but flood risk makes consent for homes unlikely.',
      'Hides were tanned on the site for a century, so the soil may hold chromium. The seller has agreed to trial pits.',
    ],
    finances: 'The price and fees of £9,000 can be met from the sale of the old depot.',
  },
  {
    id: 'cafe-arrears',
    reference: 'FC/135',
    title: 'Rent arrears at the Boathouse Café',
    officer: 'finance',
    wards: 'Abbey',
    route: { 'finance-27': null },
    summary:
      'The tenant owes £8,400 after the towpath was closed for repairs during most of a season. She has paid on time for nine years and proposes to clear the debt in instalments.',
    recommendations: [
      'accept repayment over eighteen months without interest',
      'waive one month’s rent in view of the closure',
    ],
    background: [
      'Takings fell by 44 per cent while the path was shut. Finding a new tenant would take about six months and cost more than the arrears.',
    ],
    finances: 'The waiver costs £1,400, which the provision for bad debts covers.',
  },
  {
    id: 'grounds-contract',
    reference: 'FC/122',
    title: 'Award of the grounds maintenance contract',
    officer: 'estates',
    route: { 'finance-24': 'Recommended, 4 votes to 1', 'council-46': 'Approved, 6 votes to 2' },
    summary:
      'Four firms tendered to look after the parks, verges and cemetery for four years. Harrow and Hedge scored highest on quality and was second on price.',
    recommendations: ['award the contract to Harrow and Hedge at £142,000 a year'],
    background: [
      'The cheapest tender allowed for half as many cuts of the sports pitches as the specification requires. The five present staff will transfer on their existing terms.',
    ],
    finances: 'The price is £6,000 a year below the estimate, and is fixed for two years.',
  },
];

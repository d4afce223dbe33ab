export const PARKING_DRAFT = {
  id: 'parking',
  reference: 'PT/211',
  title: 'Review of car park charges',
  officer: 'planning',
  route: {
    'planning-35': 'Deferred for a survey of traders',
    'planning-36': 'Recommended, 3 votes to 2',
    'council-49': null,
  },
  summary:
    'The central car parks are full by ten on market days, while those five minutes’ walk away stand half empty. A free first hour at the edge of town, paid for by higher charges in the centre, should spread the demand.',
  recommendations: [
    'adopt the charges in the appendix from the start of the next quarter',
    'review their effect on trade after twelve months',
  ],
  background: [
    'Charges have not changed for six years. Counts on eight market days found that a quarter of the traffic in Corn Street was looking for a space.',
    'Of 84 traders who answered the survey, 52 supported the change. Parking stays free on Sundays and for disabled badge holders.',
  ],
  finances:
    'Income should rise by £18,000 a year. New signs and changes to the machines cost £4,200 once.',
  appendix: {
    title: 'Appendix: use and proposed charges by car park',
    columns: [
      'Car park',
      'Spaces',
      'Full, weekday',
      'Full, Saturday',
      '1 hour now',
      '1 hour new',
      'All day now',
      'All day new',
    ],
    rows: [
      ['Market Square', '64', '88%', '100%', '£0.80', '£1.20', '£6.00', '£9.00'],
      ['Corn Street', '112', '81%', '98%', '£0.80', '£1.20', '£6.00', '£8.00'],
      ['Guildhall Yard', '38', '76%', '97%', '£0.80', '£1.00', '£6.00', '£8.00'],
      ['Station Approach', '186', '92%', '71%', '£0.60', '£0.60', '£4.50', '£5.00'],
      ['Mill Bridge', '95', '44%', '62%', '£0.60', 'Free', '£4.00', '£3.50'],
      ['Tanners Row', '72', '35%', '51%', '£0.60', 'Free', '£4.00', '£3.00'],
      ['Cattle Market', '240', '29%', '48%', '£0.50', 'Free', '£3.50', '£3.00'],
      ['Leisure Centre', '150', '57%', '55%', '£0.50', 'Free', '£3.50', '£3.50'],
      ['Abbey Fields', '58', '18%', '33%', '£0.40', 'Free', '£2.50', '£2.00'],
    ],
  },
};

/** A letter that came by post and was scanned, so its PDF holds a picture and no text. */
export const LETTER = {
  title: 'Letter from the Angling Society (scan)',
  sender: 'Aldermere and District Angling Society',
  address: 'The Old Eel House, Tanners Row, Aldermere',
  paragraphs: [
    'Dear Ms Castellane,',
    'Our committee has studied the plans for the riverside cycle path. Members have fished the north bank for ninety years, and some feared that they would lose it.',
    'Having walked the route with your engineer, we are content, provided that the path keeps four metres from the water between pegs 12 and 20. A rod drawn back is a hazard to anyone riding past.',
    'We should also be grateful for two level platforms near Mill Bridge, as several of our older members can no longer manage the bank. The Society would gladly pay for the timber.',
    'Please put this letter before the council.',
    'Yours sincerely,',
  ],
  signatory: 'Walter Penhallow, Honorary Secretary',
  stamp: 'RECEIVED\nTOWN CLERK',
};

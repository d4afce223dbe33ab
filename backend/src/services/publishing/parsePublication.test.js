import { FOLDER_FIELDS } from './fields.js';
import { parsePublication } from './parsePublication.js';

const MEETING = { id: 'm1', bodyId: 'council', title: 'Council', start: '2027-02-03T16:00:00Z' };
const ITEM = { id: 'i1', title: 'Cycle path', isPublic: true };
const PAPER = { id: 'f1', title: 'Offer', file: 'offer.pdf' };

const parse = (council) => parsePublication(council, FOLDER_FIELDS);
const meetingWith = (fields) => ({ meetings: [{ ...MEETING, ...fields }] });
const itemWith = (fields) => meetingWith({ items: [{ ...ITEM, ...fields }] });

function parsedMeeting(council) {
  const { publication, problems } = parse(council);
  expect(problems).toEqual([]);
  return publication.meetings[0];
}

test('what a clerk may leave out gets its default', () => {
  expect(parsedMeeting(itemWith({ documents: [PAPER] }))).toMatchObject({
    status: 'planned',
    end: null,
    documents: [],
    items: [{ number: null, draftId: null, documents: [{ kind: 'other', isPublic: null }] }],
  });
});

test.each([
  '2027-02-03T17:00:00+01:00',
  '2027-02-03T17:00+01:00',
  '2027-02-03 17:00:00+0100',
  ' 2027-02-03t16:00:00.000z ',
])('the time "%s" is understood', (start) => {
  expect(parsedMeeting(meetingWith({ start })).start).toBe('2027-02-03T16:00:00.000Z');
});

test.each([
  ['3.2.2027', 4500],
  ['2027/02/03', '4500'],
])('an allowance of the day "%s" and %j cents is understood', (date, amountCents) => {
  const { publication } = parse({ allowances: [{ id: 'a1', date, amountCents }] });
  expect(publication.allowances).toMatchObject([{ date: '2027-02-03', amountCents: 4500 }]);
});

test('letter case, stray spaces and blank fields make no difference', () => {
  const typed = meetingWith({ id: ' m1 ', status: 'Held ', end: '', location: ' ', items: null });
  expect(parsedMeeting(typed)).toEqual(parsedMeeting(meetingWith({ status: 'held' })));
});

test('a whole item number may go without quotes', () => {
  expect(parsedMeeting(itemWith({ number: 4 })).items[0].number).toBe('4');
});

test('a record is withdrawn by adding one key to it', () => {
  const council = meetingWith({ withdrawn: true, documents: [PAPER] });
  expect(parsedMeeting(council)).toEqual({ id: 'm1', withdrawn: true });
});

test('for a time without an offset the clerk is shown how to write it', () => {
  expect(parse(meetingWith({ start: '2027-02-03T17:00:00' })).problems).toEqual([
    'meeting "m1": start must be a time with its offset from UTC, ' +
      'such as "2027-02-03T17:00:00+01:00", not "2027-02-03T17:00:00"',
  ]);
});

test.each([
  ['council.json: must be one record', []],
  ['council.json: "meeting" is an unknown key', { meeting: [] }],
  ['council.json: meetings must be a list', { meetings: MEETING }],
  ['meetings[0] of council.json: must be a record', { meetings: [null] }],
  ['meetings[0] of council.json: id is longer than 255', meetingWith({ id: 'm'.repeat(256) })],
  ['meeting "m1": status must be one of planned, held', meetingWith({ status: 'off' })],
  ['meeting "m1": start must be a time', meetingWith({ start: '2027-02-30T16:00:00Z' })],
  ['meeting "m1": start must be in the years', meetingWith({ start: '0027-02-03T16:00:00Z' })],
  ['meeting "m1": withdrawn must be true or false', meetingWith({ withdrawn: 'yes' })],
  ['items[0] of meeting "m1": id is missing', itemWith({ id: undefined })],
  ['item "i1": isPublic is missing', itemWith({ isPublic: undefined })],
  ['item "i1": isPublic must be true or false', itemWith({ isPublic: 'false' })],
  ['item "i1": number must be text in quotes', itemWith({ number: 4.1 })],
  ['item "i1": title is empty', itemWith({ title: ' ' })],
  ['document "f1": "ispublic" is an unknown', itemWith({ documents: [{ ...PAPER, ispublic: 0 }] })],
  ['id cannot be "." or ".."', itemWith({ documents: [{ ...PAPER, id: '..' }] })],
  ['document "f1": isPublic must be', itemWith({ documents: [{ ...PAPER, isPublic: 0 }] })],
  [
    'decision "x1": isPublic is missing',
    { decisions: [{ id: 'x1', meetingId: 'm1', decisionText: 'Build it' }] },
  ],
  [
    'draft "d1": deliberations[0].date must be a date such as "2027-02-03"',
    { drafts: [{ id: 'd1', title: 'Path', deliberations: [{ bodyName: 'B', date: '1/2/2027' }] }] },
  ],
  ['link "l1": url must be', { links: [{ id: 'l1', label: 'Mail', url: 'javascript:alert(1)' }] }],
])('the clerk is told: %s', (problem, council) => {
  expect(parse(council).problems).toEqual([expect.stringContaining(problem)]);
});

import { inventTown } from '@margenda/dev/testing/oparl/town.js';
import fc from 'fast-check';
import { councilOf } from '../../../rules/council.js';
import { sha256 } from '../../../sha256.js';
import { listDocuments } from '../../publishing/entries.js';
import { STORED_FIELDS } from '../../publishing/fields.js';
import { parsePublication } from '../../publishing/parsePublication.js';
import { mapCouncil } from './mapCouncil.js';
import { MEETING, ORGANIZATION, PAPER } from './objects.js';

let town;
const resetTown = () => {
  town = inventTown('https://ris.example/oparl');
};
beforeEach(resetTown);

function map(since = '2025-01-15') {
  const listOf = (objects, schema) => ({
    objects: objects.map((each) => schema.parse(each)),
    isCertain: true,
  });
  const lists = {
    organizations: listOf(town.organizations, ORGANIZATION),
    meetings: listOf(town.meetings, MEETING),
    papers: listOf(town.papers, PAPER),
  };
  const now = Date.parse('2027-01-15T12:00:00Z');
  const options = {
    source: 'test',
    councilName: 'Erlenbrück',
    since,
    now,
    published: councilOf([]),
  };
  const { records, ...report } = mapCouncil(lists, options);
  return { records, ...report, meeting: records.meetings.at(-1), draft: records.drafts[0] };
}

describe('a meeting', () => {
  test.each([
    [{ end: '2027-02-03T19:30:00+01:00' }, { end: '2027-02-03T19:30:00+01:00' }],
    [{ end: '2027-02-03T00:00:00+01:00' }, { end: null }],
    [{ end: '2027-02-03T17:00:00+01:00' }, { end: null }],
    [{ end: '2027-02-03T23:59:59+01:00' }, { end: null }],
    [{ start: '2027-01-14T17:00:00+01:00' }, { status: 'held' }],
    [{ start: '2027-01-15T00:00:00+01:00' }, { status: 'planned' }],
    [{ cancelled: true }, { status: 'cancelled' }],
    [{ name: 'Rat - abgesagt!' }, { status: 'cancelled' }],
    [{ name: ' Haupt\u00adausschuss\r\n\t<Nord>\u007f' }, { title: 'Hauptausschuss <Nord>' }],
    [{ location: { room: 'Saal', streetAddress: '', locality: 'Au' } }, { location: 'Saal, Au' }],
  ])('with %j gets %j', (fields, expected) => {
    Object.assign(town.councilMeeting, fields);
    expect(map().meeting).toMatchObject(expected);
  });

  test.each([
    [{ start: '-0001-11-30T00:00:00+00:53' }, { missed: [expect.stringContaining('no start')] }],
    [{ name: 'Rat (Sammeldatum)' }, { remarks: [expect.stringContaining('placeholder')] }],
  ])('with %j is left out and reported', (fields, report) => {
    Object.assign(town.councilMeeting, fields);
    expect(map().records.meetings).toHaveLength(1);
    expect(map()).toMatchObject({ missed: [], remarks: [], ...report });
  });

  test('without an organization belongs to the council itself', () => {
    delete town.councilMeeting.organization;
    const { records, meeting } = map();
    expect(records.bodies).toContainEqual({ id: meeting.bodyId, name: 'Erlenbrück' });
  });

  test('before the period is left out, and still dates the deliberation', () => {
    const { records, draft } = map('2027-02-03');
    expect(records.meetings).toMatchObject([{ title: 'Rat (12. Sitzung)' }]);
    expect(draft.deliberations[0].date).toBe('2026-12-08');
  });

  test('gives a file that two items share an id for each', () => {
    for (const item of town.councilMeeting.agendaItem) {
      item.auxiliaryFile = town.file('a', 'Folien');
    }
    const ids = map().meeting.items.map(({ documents }) => documents[0].id);
    expect(new Set(ids).size).toBe(2);
  });

  test('keeps a file’s id when its item comes back under a new address', () => {
    const [item] = town.councilMeeting.agendaItem;
    item.resolutionFile = town.file('beschluss', 'Beschluss');
    const before = map().meeting.items[0].documents[0];
    item.id += '-new';
    expect(map().meeting.items[0].documents).toMatchObject([{ id: before.id, kind: 'decision' }]);
  });
});

describe('a paper', () => {
  const DELIBERATIONS = [
    { bodyName: 'Bauausschuss', date: '2026-12-08', result: 'einstimmig empfohlen' },
    { bodyName: 'Rat', date: '2027-02-03', result: null },
  ];

  test('is found from its items, and lists its deliberations by date', () => {
    const { meeting, draft } = map();
    expect(meeting.items.map(({ draftId }) => draftId)).toEqual([null, draft.id]);
    expect(draft.deliberations).toEqual(DELIBERATIONS);
  });

  test('is found from its consultations alone, even if they share one id', () => {
    for (const item of town.meetings.flatMap(({ agendaItem }) => agendaItem)) {
      delete item.consultation;
    }
    const id = town.at('consultations/9');
    town.paper.consultation = [10, 21].map((key) => ({ id, agendaItem: town.at(`items/${key}`) }));
    const { meeting, draft } = map();
    expect(meeting.items[1].draftId).toBe(draft.id);
    expect(draft.deliberations).toEqual(DELIBERATIONS);
  });

  test('lists a step that has no meeting yet last', () => {
    const organization = town.at('organizations/2');
    town.paper.consultation.unshift({ id: town.at('consultations/3'), organization });
    expect(map().draft.deliberations[2]).toEqual({
      bodyName: 'Bauausschuss',
      date: null,
      result: null,
    });
  });

  test('on a public agenda does not give away the result of a non-public item', () => {
    town.committeeMeeting.agendaItem[0].public = false;
    expect(map().draft.deliberations[0].result).toBeNull();
  });

  test('is not marked public when only non-public items name it', () => {
    for (const item of town.meetings.flatMap(({ agendaItem }) => agendaItem)) item.public = false;
    expect(map().draft.documents.map(({ isPublic }) => isPublic)).toEqual([null, null]);
  });

  test('that is the second of an item gives the item its files', () => {
    const consultation = { id: town.at('consultations/3'), agendaItem: town.at('items/21') };
    town.papers.push({ id: town.at('papers/2'), mainFile: town.file('b', 'Antrag'), consultation });
    expect(map().meeting.items[1].documents).toMatchObject([{ title: 'Antrag' }]);
  });

  test.each([
    [['Anlage zur Vorlage', 'Plan', 'Beschlussvorlage_neu'], 'Beschlussvorlage_neu'],
    [['Stellungnahme Antrag', 'Antrag Bürgerliste'], 'Antrag Bürgerliste'],
    [['Protokoll TOP 4', 'Abstimmungsergebnis', 'Radweg'], 'Radweg'],
  ])('without a main file, and with %j, opens with "%s"', (names, title) => {
    delete town.paper.mainFile;
    town.paper.auxiliaryFile = names.map((name, index) => town.file(index, name));
    const { documents } = map().draft;
    expect(documents).toHaveLength(names.length);
    expect(documents[0]).toMatchObject({ title, kind: 'draft' });
  });
});

test('references that lead nowhere are reported, and the rest is kept', () => {
  town.councilMeeting.organization = [town.at('organizations/99')];
  town.councilMeeting.agendaItem[0].consultation = town.at('consultations/99');
  town.paper.consultation.push({ id: town.at('consultations/3'), agendaItem: town.at('items/99') });

  const { meeting, remarks } = map();

  expect(meeting.items).toHaveLength(2);
  expect(remarks).toEqual(
    ['organizations/99', 'consultations/99', 'items/99'].map((key) => expect.stringContaining(key)),
  );
});

test('no odd value in any field makes publishing refuse the import', () => {
  const fields = ({ councilMeeting, paper }) =>
    [councilMeeting, councilMeeting.agendaItem[1], paper, paper.mainFile].flatMap((object) =>
      Object.keys(object)
        .slice(1)
        .map((name) => ({ object, name })),
    );
  const oddValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constant(undefined));

  const property = fc.property(fc.nat(fields(town).length - 1), oddValue, (index, value) => {
    resetTown();
    const { object, name } = fields(town)[index];
    object[name] = value;
    const { records } = map();
    for (const { record } of listDocuments(records)) {
      delete record.origin;
      record.checksum = sha256('');
    }
    expect(parsePublication(records, STORED_FIELDS).problems).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
});

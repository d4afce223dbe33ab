import {
  CYCLE_PATH_DRAFT,
  CYCLE_PATH_ITEM,
  inDays,
  LAND_SALE_ITEM,
  NEXT_MEETING,
  PAST_MEETING,
  setUpTown,
  syncedTablet,
  syncFully,
  writeNoteOnMap,
} from '@margenda/dev/testing/town.js';
import { countUnsearchable } from '../../db/search.js';
import { search } from './search.js';

const council = setUpTown();

const publishMinutes = (pages) =>
  council.publish({
    meetings: [{ ...PAST_MEETING, documents: [{ ...PAST_MEETING.documents[0], pages }] }],
  });

async function find(tablet, query, options) {
  const { groups } = await tablet.services.db.read(search, { query, ...options });
  return groups.flatMap((group) => group.results);
}

const documentsOf = (results) => results.map((result) => result.documentId);

describe('spelling', () => {
  test.each([
    ['strasse', 'Die Straße', 'Die Strecke'],
    ['Straße', 'DIE STRASSE', 'Die Strecke'],
    ['Mueller', 'Frau Müller', 'Frau Miller'],
    ['Mu\u0308ller', 'Frau Müller', 'Frau Miller'],
    ['satzung', 'Die Hundesteuersatzung', 'Der Satz und die Zunge'],
    ['cafe', 'Das Café', 'Der Kaffee'],
    ['B-Plan', 'Der B-Plan 7', 'Der Plan B'],
    ['2026/0815-1', 'Vorlage 2026/0815-1', 'Vorlage 2026/0815-2 Seite 1'],
    ['1.250,00', 'Kosten: 1.250,00 Euro', 'Kosten: 250,00 Euro je 1'],
    ['1250,00€', 'Kosten: 1.250,00 €', 'Kosten: 1.250,00 m'],
    ['5.000 €', 'Kosten: 5000€', 'Kosten: 500€'],
    ['5 %', 'um 5% mehr', 'um 5 mehr'],
    ['1.2.2027', 'ab 01.02.2027', 'ab 01.12.2027'],
    ['01.02.2027', 'ab 1.2.2027', 'ab 1.12.2027'],
    ['B-Plan', 'Der B-Plan 7', 'Den Betrieb planen'],
    ['Zug um Zug', 'Es geht Zug um Zug', 'Der Zug'],
    ['§ 34', 'nach § 34 BauGB', 'nach § 12, Seite 34'],
    ['§ 34', 'nach §34 BauGB', 'nach § 12, Seite 34'],
    ['§34', 'nach § 34 BauGB', 'nach § 12, Seite 34'],
    ['EU', 'Mittel (EU) fehlen', 'Neun Euro'],
    ['Zy', 'Der Zyklus', 'Das Enzym'],
    ['  ZAUN   tor ', 'Das Tor im Zaun', 'Der Zaun'],
    ['"Zaun', 'Der "Zaun"', 'Das Tor'],
    ['Rat*', 'Der Rat*innen', 'Das Rathaus'],
    ['50%', 'um 50% mehr', 'um 500 mehr'],
    ['a_b', 'Datei a_b', 'Datei axb'],
    ['ebb AND flow', 'ebb and flow', 'ebb, flow'],
    ['NEAR(', 'NEAR(x)', 'far'],
    ['long-term', 'It is a plan for the long-\nterm future', 'A long school term'],
    ['Hundesteuer', 'Es gilt die Hunde-\nsteuer weiter', 'Hunde und Katzen'],
  ])('%j finds %j but not %j', async (query, wanted, other) => {
    await publishMinutes([other, wanted]);
    const tablet = await syncedTablet(council);
    expect(await find(tablet, query)).toMatchObject([{ documentId: 'minutes', page: 2 }]);
  });

  test.each(['Grün\u00adfläche', 'Grünﬂäche'])('a title with %j is found whole', async (title) => {
    await council.publish({
      meetings: [{ ...NEXT_MEETING, items: [CYCLE_PATH_ITEM, { ...LAND_SALE_ITEM, title }] }],
    });
    const tablet = await syncedTablet(council);
    expect(await find(tablet, 'Grünfläche')).toMatchObject([{ itemId: LAND_SALE_ITEM.id }]);
  });

  test('a pasted string full of hyphens and amounts causes no error', async () => {
    const query = `${'ab-'.repeat(60)}c1000%1.000€`;
    expect(await find(await syncedTablet(council), query)).toEqual([]);
  });

  test.each(['""', '**', '%%', '__', '((', '\\"', 'a', '😀'])(
    '%j finds nothing, without an error',
    async (query) => {
      expect(await find(await syncedTablet(council), query)).toEqual([]);
    },
  );
});

describe('order and limits', () => {
  test('titles come before pages', async () => {
    const results = await find(await syncedTablet(council), 'cycle path');
    expect(results).toMatchObject([
      { itemId: 'item-1' },
      { text: 'Report on the cycle path' },
      { page: 1 },
    ]);
  });

  test('a reference finds the item of its draft', async () => {
    const results = await find(await syncedTablet(council), CYCLE_PATH_DRAFT.reference);
    expect(results).toMatchObject([{ itemId: 'item-1', meetingTitle: NEXT_MEETING.title }]);
  });

  test('pages of the newest meeting come first', async () => {
    expect(documentsOf(await find(await syncedTablet(council), 'railway'))).toEqual([
      'proposal',
      'minutes',
    ]);
  });

  test('a paper whose meeting has become the newest is not cut off by the limit', async () => {
    const tablet = await syncedTablet(council);
    await council.publish({ meetings: [{ ...PAST_MEETING, start: inDays(20) }] });
    await syncFully(tablet);
    const limits = { titles: 1, notes: 1, pages: 1 };
    expect(documentsOf(await find(tablet, 'railway', { limits }))).toEqual(['minutes']);
  });

  test('more pages than are shown are announced', async () => {
    await publishMinutes(Array(90).fill('Haushalt'));
    const tablet = await syncedTablet(council);
    const { groups } = await tablet.services.db.read(search, { query: 'haushalt' });
    expect(groups).toMatchObject([{ hasMore: true, results: { length: 50 } }]);
  });

  test('a search within one meeting leaves out the others', async () => {
    const results = await find(await syncedTablet(council), 'railway', { meetingId: 'past' });
    expect(documentsOf(results)).toEqual(['minutes']);
  });

  test('the type filter leaves out the other types', async () => {
    const results = await find(await syncedTablet(council), 'cycle path', { type: 'items' });
    expect(results).toMatchObject([{ itemId: 'item-1' }]);
  });
});

describe('following the store', () => {
  test('a replaced paper is found by its new words only', async () => {
    const tablet = await syncedTablet(council);
    await publishMinutes(['The committee adjourned.']);
    await syncFully(tablet);
    expect(
      [await find(tablet, 'discussed'), await find(tablet, 'adjourned')].map(documentsOf),
    ).toEqual([[], ['minutes']]);
  });

  test('a withdrawn item leaves no search text behind', async () => {
    const tablet = await syncedTablet(council);
    await council.publish({
      meetings: [
        { ...NEXT_MEETING, items: [CYCLE_PATH_ITEM, { id: LAND_SALE_ITEM.id, withdrawn: true }] },
      ],
    });
    await syncFully(tablet);
    const remains = await tablet.rows(`
      SELECT text FROM pages WHERE text LIKE '%orchard%'
      UNION ALL SELECT rowid FROM pageTrigrams('orc')
      UNION ALL SELECT id FROM shortTexts WHERE id IN ('item-2', 'valuation')`);
    expect(remains).toEqual([]);
  });

  test('a note is found by what it says now', async () => {
    const tablet = await syncedTablet(council);
    const noteId = await writeNoteOnMap(tablet, 'Ask about lamps');
    await find(tablet, 'lamps');
    await tablet.services.notes.edit(noteId, { text: 'Ask about benches' });
    expect([await find(tablet, 'lamps'), await find(tablet, 'benches')]).toMatchObject([
      [],
      [{ noteId }],
    ]);
  });

  test('a deleted note is not found', async () => {
    const tablet = await syncedTablet(council);
    await tablet.services.notes.remove(await writeNoteOnMap(tablet, 'Ask about lamps'));
    expect(await find(tablet, 'lamps')).toEqual([]);
  });

  test('scans and papers that are not downloaded are counted as unsearchable', async () => {
    await publishMinutes(['']);
    await council.setFaults([{ path: '/documents/map/file', fault: 'corrupt' }]);
    const tablet = await syncedTablet(council);
    expect(await tablet.services.db.read(countUnsearchable)).toEqual({ scans: 1, missing: 1 });
  });
});

import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withdrawn } from '@margenda/dev/testing/council/smallTown.js';
import { makePdf } from '@margenda/dev/testing/makePdf.js';
import { openOffice, problemsOf } from '@margenda/dev/testing/openOffice.js';
import { sha256 } from '../../sha256.js';
import { createPdfReader } from '../pdf/pdfReader.js';
import { withPublishingLock } from './lock.js';
import { publishRecords } from './publishRecords.js';
import { storeFile } from './storedFiles.js';

const BODY = { id: 'b', name: 'Rat' };
const MEETING = { id: 'm', bodyId: 'b', title: 'Rat', start: '2027-02-03T16:00:00Z' };

const pdfReader = createPdfReader();
let office;
let download;
let paper;

beforeEach(async () => {
  office = await openOffice(pdfReader);
  const bytes = await makePdf(['One', 'Two']);
  download = path.join(await office.makeFolder({}), 'download');
  await writeFile(download, bytes);
  paper = { id: 'f', title: 'Vorlage', checksum: sha256(bytes) };
});
afterEach(() => office.close());
afterAll(() => pdfReader.close());

async function importRecords(council) {
  await withPublishingLock(office.context, async () => {
    await storeFile(office.context, download);
    await publishRecords(office.context, { bodies: [BODY], ...council }, { source: 'import' });
  });
  return office.store.loadCouncil();
}

test('an import publishes a paper by the checksum of its stored file', async () => {
  const { meetings } = await importRecords({ meetings: [{ ...MEETING, documents: [paper] }] });
  expect(meetings[0].documents).toMatchObject([{ checksum: paper.checksum, pageCount: 2 }]);
});

test('an import cannot publish a paper without its file', async () => {
  const documents = [{ ...paper, checksum: sha256('another file') }];
  expect(await problemsOf(importRecords({ meetings: [{ ...MEETING, documents }] }))).toEqual([
    'document "f": checksum names no stored file',
  ]);
});

test('a paper that has vanished from the source is withdrawn with its file', async () => {
  await importRecords({ meetings: [{ ...MEETING, documents: [paper] }] });
  const { meetings } = await importRecords({ meetings: [MEETING] });
  expect([meetings[0].documents, await office.listFiles()]).toEqual([[], []]);
});

test.each([
  ['change', MEETING],
  ['withdraw', withdrawn(MEETING.id)],
])('an import does not %s what a clerk has published', async (_name, imported) => {
  await office.publish({ bodies: [BODY], meetings: [{ ...MEETING, title: 'By the clerk' }] });
  const { meetings } = await importRecords({ meetings: [imported] });
  expect(meetings).toMatchObject([{ title: 'By the clerk' }]);
});

test('an import does not bring back what a clerk has withdrawn', async () => {
  await importRecords({ meetings: [MEETING] });
  await office.publish({ meetings: [withdrawn(MEETING.id)] });
  expect((await importRecords({ meetings: [MEETING] })).meetings).toEqual([]);
});

test('an imported draft of both public and non-public items keeps its papers back', async () => {
  const item = (id, isPublic) => ({ id, title: id, isPublic, draftId: 'd' });
  const { drafts } = await importRecords({
    drafts: [{ id: 'd', title: 'Verkauf', documents: [paper] }],
    meetings: [{ ...MEETING, items: [item('open', true), item('closed', false)] }],
  });
  expect(drafts[0].documents).toMatchObject([{ isPublic: false }]);
});

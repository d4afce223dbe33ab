import { readFile, rm } from 'node:fs/promises';
import {
  AFTER_DEADLINE,
  MAP_REPLACED,
  MAP_WITHDRAWN,
  SMALL_TOWN,
  TODAY,
  VOTE,
  paper,
  withPublicItem,
  withdrawn,
} from '@margenda/dev/testing/council/smallTown.js';
import { makePdf } from '@margenda/dev/testing/makePdf.js';
import { openOffice, problemsOf } from '@margenda/dev/testing/openOffice.js';
import { openFilesFolder } from '../../files/filesFolder.js';
import { createPdfReader } from '../pdf/pdfReader.js';
import { indexEntries, nameOf } from './entries.js';
import { describeSummary } from './summary.js';

const pdfReader = createPdfReader();
let office;
let map;

const findPaper = async (id) =>
  indexEntries(await office.store.loadCouncil()).get(nameOf('document', id))?.record;
const everythingStored = () =>
  Promise.all([office.store.loadCouncil(), office.store.listHeads(), office.listFiles()]);
const draftWithPaper = (id) => ({ drafts: [{ id, title: id, documents: [paper(id)] }] });
const isStored = ({ checksum }) => office.context.files.has(checksum);

beforeEach(async () => {
  office = await openOffice(pdfReader);
  await office.publish(SMALL_TOWN);
  map = await findPaper('map');
});
afterEach(async () => {
  jest.restoreAllMocks();
  await office.close();
});
afterAll(() => pdfReader.close());

test('a paper is stored byte for byte, with its size and pages', async () => {
  const bytes = await makePdf(paper('map').pages);
  expect(bytes.equals(await readFile(office.context.files.pdfPath(map.checksum)))).toBe(true);
  expect(map).toMatchObject({ sizeBytes: bytes.length, pageCount: 1, publishedAt: TODAY });
});

test('publishing the same folder again changes nothing and reads no PDF', async () => {
  const before = await everythingStored();
  const read = jest.spyOn(pdfReader, 'read');
  office.context.now = () => Date.parse(AFTER_DEADLINE);

  expect(describeSummary(await office.publish(SMALL_TOWN))).toBe('Nothing changed.');
  expect(await everythingStored()).toEqual(before);
  expect(read).not.toHaveBeenCalled();
});

test('the clerk is told what was added, changed and withdrawn, and what is a scan', async () => {
  const documents = [withdrawn('map'), paper('letter', { pages: [''] })];
  expect(describeSummary(await office.publish(withPublicItem({ documents }))).split('\n')).toEqual([
    'Added: 1 document',
    '  document "letter" Paper letter',
    'Changed: 1 item',
    '  item "public-item" Cycle path',
    'Withdrawn: 1 document',
    '  document "map" Paper map',
    'Unsearchable, as scans have no text: 1 document',
    '  document "letter" Paper letter',
  ]);
});

test('a dry run tells what publishing would do, and stores nothing', async () => {
  const before = await everythingStored();
  const summary = await office.publish(MAP_REPLACED, { dryRun: true });
  expect(await everythingStored()).toEqual(before);
  expect(summary).toEqual(await office.publish(MAP_REPLACED));
});

test('problems of fields, files and references come at once, and nothing is kept', async () => {
  const before = await everythingStored();
  const documents = [paper('new'), { id: 'lost', title: 'Lost', file: 'lost.pdf' }];
  const faulty = withPublicItem({ title: '', draftId: 'typo', documents });

  expect(await problemsOf(office.publish(faulty))).toEqual([
    'item "public-item": title is empty',
    'document "lost": file "lost.pdf" is not in the folder',
    'item "public-item": draftId names the unknown draft "typo"',
    expect.stringContaining('item "public-item": documents leaves out document "map"'),
  ]);
  expect(await everythingStored()).toEqual(before);
});

test('a new task can name a member who has left, and the clerk is told of it', async () => {
  await office.publish({ members: [{ username: 'clara', withdrawn: true }] });
  expect(describeSummary(await office.publish({ tasks: [{ ...VOTE, id: 'next' }] }))).toContain(
    'References to what has been withdrawn: 1\n  task "next": usernames names member "clara"',
  );
});

test('a failure at the last write leaves nothing of the publication', async () => {
  const before = await everythingStored();
  const { write } = office.store;
  const saveEntries = () => Promise.reject(new Error('The disk is full'));
  office.store.write = (work) => write((writer) => work({ ...writer, saveEntries }));

  await expect(office.publish(MAP_REPLACED)).rejects.toThrow('The disk is full');
  expect(await everythingStored()).toEqual(before);
});

test('a replaced paper gets a new date, and its old file is removed', async () => {
  office.context.now = () => Date.parse(AFTER_DEADLINE);
  await office.publish(MAP_REPLACED);
  expect((await findPaper('map')).publishedAt).toBe(AFTER_DEADLINE);
  expect(await isStored(map)).toBe(false);
});

test('the file of a withdrawn paper stays while another paper uses it', async () => {
  const copy = { ...paper('map'), id: 'copy' };
  await office.publish(withPublicItem({ documents: [withdrawn('map'), copy] }));
  expect(await isStored(map)).toBe(true);
});

test('publishing again brings back a file that the server has lost', async () => {
  await rm(office.context.files.pdfPath(map.checksum));
  await office.publish(SMALL_TOWN);
  expect(await isStored(map)).toBe(true);
});

test('no paper is published into a folder that the server does not read', async () => {
  office.context.files = openFilesFolder(await office.makeFolder({}));
  await expect(office.publish(draftWithPaper('new'))).rejects.toThrow('FILES_DIR holds none');
});

test('a trial database that shares the files folder leaves the other papers alone', async () => {
  const trial = await openOffice(pdfReader);
  trial.context.files = office.context.files;
  await trial.publish(draftWithPaper('trial')).finally(trial.close);
  expect(await isStored(map)).toBe(true);
});

test('clerks who publish at the same time lose no record and no file', async () => {
  const ids = ['first', 'second', 'third'];
  await Promise.all(ids.map((id) => office.publish(draftWithPaper(id))));
  for (const id of ids) expect(await isStored(await findPaper(id))).toBe(true);
});

describe('once a member has voted', () => {
  const OVERTAKEN = [expect.stringContaining('members have answered the running task "vote"')];
  const vote = () =>
    office.store.addAnswer({
      taskId: VOTE.id,
      username: 'anna',
      response: 'yes',
      documentChecksum: map.checksum,
      answeredAt: TODAY,
    });

  test.each([
    ['a new file', MAP_REPLACED],
    ['another paper', { tasks: [{ ...VOTE, documentId: 'agenda' }] }],
  ])('the running task cannot get %s', async (_name, council) => {
    await vote();
    expect(await problemsOf(office.publish(council))).toEqual(OVERTAKEN);
  });

  test('withdrawing the paper first is no way to replace it', async () => {
    await vote();
    await office.publish(MAP_WITHDRAWN);
    expect(await problemsOf(office.publish(MAP_REPLACED))).toEqual(OVERTAKEN);
  });

  test('the task cannot change its type', async () => {
    await vote();
    const problems = await problemsOf(office.publish({ tasks: [{ ...VOTE, type: 'cosign' }] }));
    expect(problems).toEqual([expect.stringContaining('task "vote": type cannot change')]);
  });

  test('a vote that arrives during the publication still holds it back', async () => {
    const { write } = office.store;
    office.store.write = (work) => vote().then(() => write(work));
    expect(await problemsOf(office.publish(MAP_REPLACED))).toEqual(OVERTAKEN);
  });

  test('the paper can be corrected after the deadline', async () => {
    await vote();
    office.context.now = () => Date.parse(AFTER_DEADLINE);
    expect(await problemsOf(office.publish(MAP_REPLACED))).toEqual([]);
  });

  test('the clerk can start over with a new task, and the old vote is kept', async () => {
    await vote();
    await office.publish({
      ...MAP_REPLACED,
      tasks: [withdrawn(VOTE.id), { ...VOTE, id: 'again' }],
    });
    expect(await office.store.listAnswersTo(VOTE.id)).toMatchObject([{ response: 'yes' }]);
  });
});

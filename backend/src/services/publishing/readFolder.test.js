import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { UnreadablePdf } from '../pdf/UnreadablePdf.js';
import { readFolder } from './readFolder.js';

let parent;
let folder;

beforeEach(async () => {
  parent = await mkdtemp(path.join(tmpdir(), 'margenda-folder-'));
  folder = path.join(parent, 'February');
});
afterEach(() => rm(parent, { recursive: true }));

async function save(name, contents) {
  const file = path.join(folder, name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, contents);
}

const takeContents = async (file) => ({ contents: await readFile(file, 'utf8') });

async function read(councilJson, takePath = takeContents) {
  await save('council.json', councilJson);
  return readFolder(folder, takePath);
}

const naming = (file) =>
  JSON.stringify({ drafts: [{ id: 'd', title: 'D', documents: [{ id: 'f', title: 'F', file }] }] });

describe('council.json', () => {
  test.each([
    ['a byte-order mark', '\uFEFF{ "groups": [{ "id": "g", "name": "Grüne" }] }'],
    ['Windows line ends', '{\r\n"groups": [{ "id": "g", "name": "Grüne" }]\r\n}\r\n'],
    ['a comment and a last comma', '{ "groups": [{ "id": "g", "name": "Grüne" },] } // 2027'],
  ])('may have %s', async (_name, text) => {
    const groups = [{ id: 'g', name: 'Grüne' }];
    expect(await read(text)).toMatchObject({ publication: { groups }, problems: [] });
  });

  test.each([
    ['line 3, column 1: a comma is missing', '{\n"groups": []\n"bodies": []\n}'],
    ['a backslash must be written twice', '{ "file": "Anlagen\\Plan.pdf" }'],
    ['need straight double quotes', '{ „groups“: [] }'],
    ['a value is missing', ''],
    ['is nested too deeply', '['.repeat(100_000)],
    ['is not in UTF-8', Buffer.from('{ "groups": [{ "name": "Grüne" }] }', 'latin1')],
  ])('is refused with "%s"', async (message, text) => {
    await expect(read(text)).rejects.toThrow(message);
  });

  test('cannot make a paper public through a key written twice', async () => {
    await save('offer.pdf', '');
    const text = naming('offer.pdf').replace('"file"', '"isPublic":false,\n"isPublic":true,"file"');
    expect((await read(text)).problems).toEqual([
      'council.json: line 2 repeats the key "isPublic"',
    ]);
  });

  test('has no key with a hidden meaning', async () => {
    const { problems } = await read('{ "__proto__": { "groups": [] } }');
    expect(problems).toEqual([expect.stringContaining('"__proto__" is an unknown key')]);
  });

  test('must be in the folder', async () => {
    await expect(readFolder(parent, takeContents)).rejects.toThrow('is not in the folder');
  });
});

describe('a file', () => {
  test.each([
    ['backslashes', 'Anlagen/Plan.pdf', '.\\Anlagen\\Plan.pdf'],
    ['umlauts and spaces', 'Übersicht der Gebühren.PDF', 'Übersicht der Gebühren.PDF'],
    ['umlauts as a Mac saves them', 'Pla\u0308ne/Su\u0308d.pdf', 'Pläne/Süd.pdf'],
    ['umlauts as a Mac pastes them', 'Süd.pdf', 'Su\u0308d.pdf'],
    ['another letter case', 'Plan.PDF', 'plan.pdf'],
  ])('is found by a name with %s', async (_name, onDisk, written) => {
    await save(onDisk, 'the plan');
    const { publication } = await read(naming(written));
    expect(publication.drafts[0].documents[0].contents).toBe('the plan');
  });

  test.each([
    ['../private.pdf', 'lies outside the folder'],
    ['Anlagen\\..\\..\\private.pdf', 'lies outside the folder'],
    ['/private.pdf', 'lies outside the folder'],
    ['C:\\private.pdf', 'lies outside the folder'],
    ['link.pdf', 'lies outside the folder'],
    ['up/private.pdf', 'lies outside the folder'],
    ['Anlagen', 'is not a file'],
    ['Anlagen\neu.pdf', 'has a single backslash'],
  ])('named %j is refused because it %s', async (file, reason) => {
    await save('../private.pdf', '');
    await save('Anlagen/neu.pdf', '');
    await symlink('../private.pdf', path.join(folder, 'link.pdf'));
    await symlink('..', path.join(folder, 'up'));
    expect((await read(naming(file))).problems).toEqual([expect.stringContaining(reason)]);
  });

  test('that cannot be read is refused by name', async () => {
    await save('offer.pdf', '');
    const refuse = () => Promise.reject(new UnreadablePdf('needs a password'));
    const { problems } = await read(naming('offer.pdf'), refuse);
    expect(problems).toEqual(['document "f": file "offer.pdf" needs a password']);
  });
});

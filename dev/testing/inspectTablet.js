// Ways for tests to look at what a tablet holds, and to do small things on it.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const PATIENCE_MS = 30_000;

export async function until(condition) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`This never came true: ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Waits for the syncs and downloads that are under way, without asking for another. */
export async function settle({ services }) {
  await services.sync.whenIdle();
  await services.downloads.whenIdle();
}

export const idsIn = async (tablet, table) =>
  (await tablet.rows(`SELECT id FROM ${table} ORDER BY id`)).map((row) => row.id);

export const rowOf = async (tablet, table, id) =>
  (await tablet.rows(`SELECT * FROM ${table} WHERE id = ?`, [id]))[0];

export const paperOf = (tablet, id) => rowOf(tablet, 'papers', id);

/** The full paths of all files below a folder of the tablet. */
export function filesOn(tablet, folder = 'files') {
  const root = path.join(tablet.disk.folder, folder);
  const paths = readdirSync(root, { recursive: true }).map((name) => path.join(root, name));
  return paths.filter((each) => statSync(each).isFile()).sort();
}

export const checksumOf = (file) => createHash('sha256').update(readFileSync(file)).digest('hex');

/** The files that hold this version of a paper unencrypted. */
export const plainCopiesOf = (tablet, checksum) =>
  filesOn(tablet).filter((file) => checksumOf(file) === checksum);

export const pathOfUri = (uri) => uri.replace('file://', '');

/** Opens a paper as the viewer does, and gives the checksum of what would be drawn. */
export async function openedChecksum(tablet, id) {
  const { storedChecksum } = await paperOf(tablet, id);
  return checksumOf(pathOfUri(await tablet.services.papers.open(storedChecksum)));
}

export async function expectEveryPaperToOpen(tablet) {
  for (const { id, checksum } of await tablet.rows('SELECT id, checksum FROM documents')) {
    expect({ id, checksum: await openedChecksum(tablet, id) }).toEqual({ id, checksum });
  }
  await tablet.services.papers.closeAll();
}

/** Writes a margin note on the first page, and gives its id. */
export async function writeNote(tablet, documentId, text, fields) {
  const { checksum: documentChecksum } = await paperOf(tablet, documentId);
  return tablet.services.notes.create({
    documentId,
    documentChecksum,
    page: 1,
    type: 'margin',
    color: 'yellow',
    text,
    ...fields,
  });
}

// A file is known by its checksum, so documents with the same content share one.
import { LISTED, runForListed, selectIds } from './batches.js';

const NAMES_FILE = '(documents.checksum = files.checksum OR storedChecksum = files.checksum)';
const IS_NAMED = `EXISTS (SELECT 1 FROM documents WHERE ${NAMES_FILE})`;
const IS_SECRET = `EXISTS (SELECT 1 FROM documents WHERE ${NAMES_FILE} AND NOT isPublic)`;
const IS_PUBLISHED = 'EXISTS (SELECT 1 FROM documents WHERE documents.checksum = files.checksum)';

// A paper counts as replaced once its new version can be read.
const SWITCH_TO_PUBLISHED = `
  UPDATE documents SET storedChecksum = checksum,
    novelty = coalesce(novelty, iif(storedChecksum IS NULL, NULL, 'replaced'))
  WHERE storedChecksum IS NOT checksum`;

/** `{ isNamed, isSecret, replacesAnother }`: what the documents say about a file. */
export function readFileUse(sql, checksum) {
  return sql.get(
    `SELECT ${IS_NAMED} AS isNamed, ${IS_SECRET} AS isSecret,
       EXISTS (
         SELECT 1 FROM documents WHERE documents.checksum = files.checksum AND storedChecksum <> files.checksum
       ) AS replacesAnother
     FROM (SELECT ? AS checksum) files`,
    [checksum],
  );
}

export function readStoredFile(sql, checksum) {
  return sql.get("SELECT checksum, isEncrypted FROM files WHERE checksum = ? AND state = 'done'", [
    checksum,
  ]);
}

/** The published and the stored version of a document, or null. */
export function readVersions(sql, documentId) {
  return sql.get('SELECT checksum, storedChecksum FROM documents WHERE id = ?', [documentId]);
}

export async function markFileStored(sql, { checksum, isEncrypted, sizeBytes, pageSizes }) {
  await sql.run(
    `INSERT OR REPLACE INTO files (checksum, state, isEncrypted, sizeBytes, pageSizes)
     VALUES (?, 'done', ?, ?, ?)`,
    [checksum, isEncrypted, sizeBytes, JSON.stringify(pageSizes)],
  );
  await sql.run(`${SWITCH_TO_PUBLISHED} AND checksum = ?`, [checksum]);
}

/** Makes those documents ready whose file the tablet already has for another. */
export async function adoptStoredFiles(sql) {
  const { changes } = await sql.run(
    `${SWITCH_TO_PUBLISHED}
     AND EXISTS (SELECT 1 FROM files WHERE files.checksum = documents.checksum AND state = 'done')`,
  );
  if (changes > 0) sql.markChanged();
}

export async function markFilesLost(sql, checksums) {
  await runForListed(
    sql,
    `UPDATE files SET state = 'none', isEncrypted = 0 WHERE checksum IN ${LISTED}`,
    checksums,
  );
  await runForListed(
    sql,
    `UPDATE documents SET storedChecksum = NULL WHERE storedChecksum IN ${LISTED}`,
    checksums,
  );
  sql.markChanged();
}

export async function markEncryption(sql, { checksum, isEncrypted }) {
  await sql.run('UPDATE files SET isEncrypted = ? WHERE checksum = ?', [isEncrypted, checksum]);
  sql.markChanged();
}

/** An outdated version is never decrypted: the new one may be public for what it leaves out. */
export function listWronglyKeptFiles(sql) {
  return sql.all(
    `SELECT checksum, isEncrypted FROM files
     WHERE state = 'done' AND iif(isEncrypted, ${IS_PUBLISHED} AND NOT ${IS_SECRET}, ${IS_SECRET})`,
  );
}

export function listUnnamedFiles(sql) {
  return selectIds(sql, `SELECT checksum AS id FROM files WHERE NOT ${IS_NAMED}`);
}

export function deleteFiles(sql, checksums) {
  return runForListed(sql, `DELETE FROM files WHERE checksum IN ${LISTED}`, checksums);
}

/** The stored files whose checksums start with this hex digit. */
export function listStoredFiles(sql, digit) {
  return sql.all(
    "SELECT checksum, isEncrypted FROM files WHERE state = 'done' AND checksum BETWEEN ? AND ?",
    [digit, `${digit}g`],
  );
}

export async function sumStoredBytes(sql) {
  const { bytes } = await sql.get(
    "SELECT total(sizeBytes) AS bytes FROM files WHERE state = 'done'",
  );
  return bytes;
}

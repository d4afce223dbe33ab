import { existsSync } from 'node:fs';
import pLimit from 'p-limit';
import { UnreadablePdf } from '../pdf/UnreadablePdf.js';
import { listDocuments, problemWith } from './entries.js';
import { FOLDER_FIELDS } from './fields.js';
import { createFileFinder, FileNotFound } from './fileFinder.js';
import { parsePublication } from './parsePublication.js';
import { PublicationRefused } from './PublicationRefused.js';
import { readCouncilJson } from './readCouncilJson.js';

// Enough to keep the reader's threads busy while other files wait for the disk.
const FILES_AT_ONCE = 16;

async function findCouncilJson(findFile, folder) {
  try {
    return await findFile('council.json');
  } catch (error) {
    if (!(error instanceof FileNotFound)) throw error;
    const problem = existsSync(folder)
      ? `council.json ${error.message}`
      : 'there is no such folder';
    throw new PublicationRefused([`${folder}: ${problem}`]);
  }
}

/** Gives a map from each name to how it settled. Nothing is still running when this returns. */
async function takeFiles(names, takeFile, onProgress) {
  const limit = pLimit(FILES_AT_ONCE);
  let done = 0;
  const countDone = (file) => onProgress?.({ done: (done += 1), total: names.length, file });
  const outcomes = await Promise.allSettled(
    names.map((name) => limit(takeFile, name).finally(() => countDone(name))),
  );
  return new Map(names.map((name, index) => [name, outcomes[index]]));
}

/** Gives `{ publication, problems }`. Each document gains what `takePath` says of its file. */
export async function readFolder(folder, takePath, onProgress) {
  const findFile = createFileFinder(folder);
  const json = await readCouncilJson(await findCouncilJson(findFile, folder));
  const { publication, problems } = parsePublication(json.input, FOLDER_FIELDS);

  const documents = listDocuments(publication).filter(({ record }) => record.file);
  const names = [...new Set(documents.map(({ record }) => record.file))];
  const outcomes = await takeFiles(names, (name) => findFile(name).then(takePath), onProgress);

  for (const { name, record } of documents) {
    const { value, reason } = outcomes.get(record.file);
    if (value) Object.assign(record, value);
    else if (reason instanceof FileNotFound || reason instanceof UnreadablePdf) {
      problems.push(problemWith(name, 'file', `${JSON.stringify(record.file)} ${reason.message}`));
    } else throw reason;
  }
  return { publication, problems: [...json.problems, ...problems] };
}

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { byId } from '../../rules/council.js';
import { sha256 } from '../../sha256.js';
import { UnreadablePdf } from '../pdf/UnreadablePdf.js';
import { listDocuments } from '../publishing/entries.js';
import { storeFile } from '../publishing/storedFiles.js';
import { FetchFailed } from './fetching/FetchFailed.js';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

async function findStoredChecksums(files, published) {
  const checksums = new Map();
  for (const { id, record } of listDocuments(published)) {
    if (await files.has(record.checksum)) checksums.set(id, record.checksum);
  }
  return checksums;
}

/** Some systems give two addresses for a file, of which only one works. */
async function downloadFromAny(client, [url, ...others], target, earlier) {
  if (!url) throw new FetchFailed('The file', 'has no address');
  try {
    return await client.download(url, target, earlier);
  } catch (error) {
    if (!error.isGone || others.length === 0) throw error;
    return downloadFromAny(client, others, target, earlier);
  }
}

/**
 * Brings in one council's files. `fetch` downloads into a folder that outlasts an interruption,
 * while the clerk can still publish; `take` is for the holder of the publishing lock. For each
 * document the database remembers `{ place, revision, etag, lastModified, checksum }`.
 */
export async function openFileImporter(context, { source, published, onFailure }) {
  const { store, files, client } = context;
  const folder = path.join(context.downloadsDir, sha256(source));
  await mkdir(folder, PRIVATE_FOLDER);
  const memory = await store.recallImport(source);
  const checksums = await findStoredChecksums(files, published);

  const pathOf = ({ id, origin }) => path.join(folder, `${id}-${origin.revision}`);

  async function remember(id, facts) {
    memory.set(id, facts);
    await store.rememberImport(source, id, facts);
  }

  /** What is remembered of a document, provided that it describes the published file. */
  function recall(id) {
    const facts = memory.get(id);
    return checksums.has(id) && facts?.checksum === checksums.get(id) ? facts : null;
  }

  return {
    /** Before a meeting, a file that could change unannounced is checked if that is cheap. */
    needsFetching({ id, origin }, { isUpcoming }) {
      const facts = recall(id);
      if (facts?.revision !== origin.revision) return true;
      return isUpcoming && !origin.isReliable && Boolean(facts.etag ?? facts.lastModified);
    },

    async fetch(document) {
      if (existsSync(pathOf(document))) return;
      const { id, origin } = document;
      const partial = path.join(folder, randomUUID());
      const { urls, place, revision } = origin;
      const earlier = recall(id)?.place === place ? recall(id) : null;
      try {
        const validators = await downloadFromAny(client, urls, partial, earlier);
        await remember(id, { ...(validators ?? earlier), place, revision });
        if (validators) await rename(partial, pathOf(document));
      } catch (error) {
        if (!(error instanceof FetchFailed)) throw error;
        if (error.isGone) checksums.delete(id);
        onFailure({ document, reason: error.message, isKept: checksums.has(id) });
      } finally {
        await rm(partial, { force: true });
      }
    },

    async take(document) {
      if (!existsSync(pathOf(document))) return;
      const { id, origin } = document;
      try {
        const { checksum } = await storeFile(context, pathOf(document));
        checksums.set(id, checksum);
        await remember(id, { ...memory.get(id), checksum });
      } catch (error) {
        if (!(error instanceof UnreadablePdf)) throw error;
        const reason = `${origin.urls[0]} ${error.message}`;
        onFailure({ document, reason, isKept: checksums.has(id) });
      }
    },

    /** The stored file to publish for a document, if there is one. */
    checksumOf: ({ id }) => checksums.get(id),

    discard: (document) => rm(pathOf(document), { force: true }),

    /** After a whole run: forgets the files that `records` no longer have. */
    async finish(records) {
      const documents = byId(listDocuments(records));
      await store.forgetImport(
        source,
        [...memory.keys()].filter((id) => !documents.has(id)),
      );
      await rm(folder, { recursive: true, force: true });
    },
  };
}

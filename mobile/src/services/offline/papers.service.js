import pLimit from 'p-limit';
import { markDocumentsSeen } from '../../db/records.js';
import { AppError } from '../AppError.js';
import { pathOf, scratchPath } from './paths.js';
import { unsealFile } from './sealing.js';

/** Opens stored papers for reading. A non-public one is decrypted into a copy until it is closed. */
export function createPapers(services) {
  const { adapters, state, db, serverClock, storedFiles, downloads, reportProblem } = services;
  const { files, crypto } = adapters;
  const closingTurn = pLimit(1);
  const newReading = () => ({ copies: new Map(), controller: new AbortController() });
  let reading = newReading();

  async function decrypt(file, signal) {
    const copy = scratchPath(crypto);
    const key = await storedFiles.readKey();
    try {
      await unsealFile(adapters, {
        checksum: file.checksum,
        from: pathOf(file),
        to: copy,
        key,
        signal,
      });
    } catch (error) {
      await files.remove(copy);
      throw error;
    }
    return copy;
  }

  async function plainCopyOf(file, { copies, controller: { signal } }) {
    if (signal.aborted || state.lock.get().isLocked) throw new AppError('cancelled');
    if (!copies.has(file.checksum)) copies.set(file.checksum, decrypt(file, signal));
    const copy = await copies.get(file.checksum).catch((error) => {
      copies.delete(file.checksum);
      throw error;
    });
    if (signal.aborted) throw new AppError('cancelled');
    return copy;
  }

  async function removeCopies(copies) {
    // A decryption that failed has told its caller, and has left nothing behind.
    for (const { status, value: copy } of await Promise.allSettled(copies.values())) {
      if (status === 'fulfilled') await files.remove(copy);
    }
  }

  /** Removes every plain copy, also one that is still being written. */
  function closeAll() {
    const { copies, controller } = reading;
    reading = newReading();
    controller.abort();
    return closingTurn(removeCopies, copies);
  }

  state.lock.subscribe(({ isLocked }) => {
    if (isLocked) closeAll().catch(reportProblem);
  });

  return {
    closeAll,

    /** The address of a file that a page view can draw. */
    async open(checksum) {
      const askedIn = reading;
      const file = await storedFiles.find(checksum);
      if (!file) {
        downloads.replan();
        throw new AppError('document_missing');
      }
      return files.uriOf(file.isEncrypted ? await plainCopyOf(file, askedIn) : pathOf(file));
    },

    markSeen: (documentIds) => db.write(markDocumentsSeen, documentIds, serverClock.instant()),
  };
}

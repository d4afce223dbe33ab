// All paths are relative to the app's private folder, which iOS moves on an update.
import { newId } from '../ids.js';

// Listing a folder blocks the app, so the papers are spread over sixteen.
export const HEX_DIGITS = [...'0123456789abcdef'];

/** Whatever is being fetched, encrypted or read. It is emptied at each launch. */
export const SCRATCH_FOLDER = 'scratch';

export const folderOf = (digit) => `papers/${digit}`;

export function pathOf({ checksum, isEncrypted }) {
  return `${folderOf(checksum[0])}/${checksum}.${isEncrypted ? 'sealed' : 'pdf'}`;
}

/** A name that is never used twice: a cancelled download may go on writing to its file. */
export function scratchPath(crypto) {
  return `${SCRATCH_FOLDER}/${newId(crypto)}.pdf`;
}

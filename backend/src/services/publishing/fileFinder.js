import { access, constants, readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';

/** A name that leads to no file in the folder. The message completes "The file …". */
export class FileNotFound extends Error {}

const MISSING = 'is not in the folder';
const OUTSIDE = 'lies outside the folder';
const SYSTEM_ERRORS = {
  ENOENT: MISSING,
  ENOTDIR: MISSING,
  ELOOP: MISSING,
  EACCES: 'may not be read by this user',
};

const leadsOutside = (relativePath) =>
  path.win32.isAbsolute(relativePath) || relativePath.split(/[/\\]/)[0] === '..';

// Windows ignores letter case, and macOS writes an umlaut as two characters.
const fold = (name) => name.normalize().toLowerCase();

async function listByFoldedName(directory) {
  const names = new Map();
  for (const name of await readdir(directory)) {
    names.set(fold(name), [...(names.get(fold(name)) ?? []), name]);
  }
  return names;
}

/** Gives a function that turns a `file` of council.json into the path of a file in `folder`. */
export function createFileFinder(folder) {
  const listings = new Map();

  async function findEntry(directory, wanted) {
    if (!listings.has(directory)) listings.set(directory, listByFoldedName(directory));
    const similar = (await listings.get(directory)).get(fold(wanted)) ?? [];
    const exact = similar.filter((name) => name.normalize() === wanted);
    const matches = exact.length > 0 ? exact : similar;
    if (matches.length === 0) throw new FileNotFound(MISSING);
    if (matches.length > 1) throw new FileNotFound(`could mean ${matches.join(' or ')}`);
    return path.join(directory, matches[0]);
  }

  async function find(file) {
    // In JSON "plans\north.pdf" holds a line break.
    if (/\p{Cc}/u.test(file)) throw new FileNotFound('has a single backslash; write \\\\ or /');
    const relativePath = path.posix.normalize(file.replaceAll('\\', '/'));
    if (leadsOutside(relativePath)) throw new FileNotFound(OUTSIDE);

    const root = await realpath(folder);
    let found = root;
    for (const name of relativePath.split('/')) found = await findEntry(found, name);

    const target = await realpath(found);
    if (leadsOutside(path.relative(root, target))) throw new FileNotFound(OUTSIDE);
    if (!(await stat(target)).isFile()) throw new FileNotFound('is not a file');
    await access(target, constants.R_OK);
    return target;
  }

  return (file) =>
    find(file).catch((error) => {
      throw error.code in SYSTEM_ERRORS ? new FileNotFound(SYSTEM_ERRORS[error.code]) : error;
    });
}

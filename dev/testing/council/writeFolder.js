import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sha256 } from '@margenda/backend/src/sha256.js';
import { makePdf } from '../makePdf.js';

/** Writes council.json, with a generated PDF for each document that gives `pages`. */
export async function writeFolder(folder, council) {
  const pagesByFile = new Map();
  const text = JSON.stringify(council, (_key, value) => {
    if (!value?.pages) return value;
    const { pages, ...document } = value;
    const file = `${sha256(JSON.stringify(pages))}.pdf`;
    pagesByFile.set(file, pages);
    return { ...document, file };
  });
  for (const [file, pages] of pagesByFile) {
    const target = path.join(folder, file);
    if (!existsSync(target)) await writeFile(target, await makePdf(pages));
  }
  await writeFile(path.join(folder, 'council.json'), text);
}

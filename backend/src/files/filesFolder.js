import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

// The folder holds non-public papers, so other accounts on the machine are kept out.
const FOLDER_MODE = 0o750;

const makeFolder = (folder) => mkdir(folder, { recursive: true, mode: FOLDER_MODE });

/** A file gets its final name only once it is whole on the disk. */
async function moveIntoPlace(from, to) {
  const file = await open(from, 'r+');
  try {
    await file.sync();
  } finally {
    await file.close();
  }
  await rename(from, to);
}

/** Each paper is two files named by its checksum: the PDF, and its `/pages` answer as JSON. */
export function openFilesFolder(root) {
  const papers = path.resolve(root, 'papers');
  const incoming = path.resolve(root, 'incoming');
  const pdfPath = (checksum) => path.join(papers, `${checksum}.pdf`);
  const pagesPath = (checksum) => path.join(papers, `${checksum}.json`);

  return {
    pdfPath,
    pagesPath,

    has: async (checksum) => existsSync(pdfPath(checksum)) && existsSync(pagesPath(checksum)),

    async temporaryPath() {
      await makeFolder(incoming);
      return path.join(incoming, randomUUID());
    },

    /** Takes over two files that were written to temporary paths. */
    async add(checksum, { pdf, pages }) {
      await makeFolder(papers);
      await moveIntoPlace(pages, pagesPath(checksum));
      await moveIntoPlace(pdf, pdfPath(checksum));
    },

    /** Also clears away temporary files, so it is only for the holder of the publishing lock. */
    async remove(checksums) {
      await rm(incoming, { recursive: true, force: true });
      for (const checksum of checksums) {
        await rm(pdfPath(checksum), { force: true });
        await rm(pagesPath(checksum), { force: true });
      }
    },
  };
}

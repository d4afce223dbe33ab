import { inBatches } from '../../db/batches.js';
import {
  addPages,
  compactIndex,
  listIndexedFiles,
  redatePages,
  removePages,
} from '../../db/pages.js';
import { listUnfoldedTexts, storeFoldedTexts } from '../../db/shortTexts.js';
import { foldWhole } from './fold.js';

// Each step is one transaction, short enough that a screen's read hardly waits behind it.
const PAGES_PER_STEP = 40;
const PAGES_PER_COMPACTION = 10;
const FILES_PER_STEP = 300;
const TEXTS_PER_STEP = 500;

function preparePage({ text, lines }, index) {
  // iOS would cut the text at U+0000. A space keeps the lines' offsets right.
  const safeText = text.replaceAll('\0', ' ');
  return { page: index + 1, text: safeText, lines };
}

/** Folds some of the titles and notes that have changed. False when none was left. */
export async function foldShortTexts(sql) {
  const texts = await listUnfoldedTexts(sql, TEXTS_PER_STEP);
  await storeFoldedTexts(
    sql,
    texts.map((text) => ({ ...text, folded: foldWhole(text.unfolded) })),
  );
  return texts.length > 0;
}

/** Keeps the text of the stored papers, ready to be searched. */
export function createSearchIndex({ db }) {
  async function repeat(step, ...args) {
    let didWork = true;
    while (didWork) didWork = await db.write(step, ...args);
  }

  /** Enough merging to keep up with the new pages, and not so much that the paper has to wait. */
  async function compactAfter(pageCount) {
    for (let done = 0; done < pageCount; done += PAGES_PER_COMPACTION) {
      if (!(await db.write(compactIndex))) return;
    }
  }

  async function tidyFiles(files) {
    const gone = files.filter((file) => file.isGone).map((file) => file.checksum);
    if (gone.length > 0) await repeat(removePages, gone, PAGES_PER_STEP);
    for (const { checksum, isGone, isMisdated } of files) {
      if (isMisdated && !isGone) await repeat(redatePages, checksum, PAGES_PER_STEP);
    }
  }

  return {
    /** Stores the pages of a file. After an interruption it can be called again. */
    async addFile(checksum, pages) {
      const withText = pages.map(preparePage).filter((page) => page.text.trim() !== '');
      for (const batch of inBatches(withText, PAGES_PER_STEP)) {
        await db.write(
          addPages,
          checksum,
          batch.map((page) => ({ ...page, folded: foldWhole(page.text) })),
        );
        await compactAfter(batch.length);
      }
    },

    /** Drops the text of files that are gone, and follows papers that moved to another meeting. */
    async tidy() {
      let files = await db.read(listIndexedFiles, '', FILES_PER_STEP);
      while (files.length > 0) {
        await tidyFiles(files);
        files = await db.read(listIndexedFiles, files.at(-1).checksum, FILES_PER_STEP);
      }
      await repeat(compactIndex);
      await repeat(foldShortTexts);
    },
  };
}

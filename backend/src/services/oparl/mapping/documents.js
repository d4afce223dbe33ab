import { sha256 } from '../../../sha256.js';
import { createIdCounter, keyOf } from './ids.js';

const ATTACHMENT = /^(zu )?anlage|stellungnahme/i;
const MINUTES = /protokoll|niederschrift/i;
const DECISION = /beschlusstext|beschlussauszug|abstimmung/i;
const DRAFT = /vorlage|antrag|anfrage|drucksache/i;

// What some systems give as every file's `modified`.
const FILLER_DATE = '2000-01-01';

const titleOf = (file) => file.name ?? file.fileName ?? 'PDF';

function kindByName(file, fallback) {
  const title = titleOf(file);
  if (ATTACHMENT.test(title)) return 'attachment';
  if (MINUTES.test(title)) return 'minutes';
  return DECISION.test(title) ? 'decision' : fallback;
}

export const ofKind = (kind, files) => files.map((file) => ({ ...file, kind }));

export const withKindByName = (files) =>
  files.map((file) => ({ ...file, kind: kindByName(file, 'attachment') }));

/** Without a `mainFile`, only its name tells the draft resolution from its attachments. */
function guessMainFile({ auxiliaryFile, paperType }) {
  const candidates = auxiliaryFile.filter((file) => !kindByName(file, null));
  const guess =
    auxiliaryFile.find((file) => paperType && titleOf(file) === paperType) ??
    candidates.find((file) => DRAFT.test(titleOf(file))) ??
    candidates[0];
  return guess ? [guess] : [];
}

/** A paper's files in reading order. */
export function filesOfPaper(paper) {
  const main = paper.mainFile.length > 0 ? paper.mainFile : guessMainFile(paper);
  return [...ofKind('draft', main), ...withKindByName(paper.auxiliaryFile)];
}

/**
 * Where a file is, and a `revision` that changes when the lists hint that its bytes may have.
 * `isReliable` is false if the file has no date or checksum, and only its owner's date can hint.
 */
function originOf(file, owner) {
  const urls = [...new Set([file.downloadUrl, file.accessUrl].filter(Boolean))];
  const modified = file.modified?.startsWith(FILLER_DATE) ? null : file.modified;
  const version = file.sha512Checksum ?? file.sha1Checksum ?? modified;
  const place = urls.map(keyOf).join(' ');
  const hints = [version ?? owner.modified, file.size, file.date, place];
  return { urls, place, revision: sha256(JSON.stringify(hints)), isReliable: version !== null };
}

/**
 * Gives a function that turns files into the documents of one meeting or paper. An id does not
 * depend on the item, so notes stay on a file whose item comes back under a new address.
 */
export function createDocumentMapper(source, owner) {
  const idOf = createIdCounter(source, 'document', owner.key);
  return (files) => {
    const seen = new Set();
    return files
      .filter(({ key }) => !seen.has(key) && seen.add(key))
      .map((file) => ({
        id: idOf(file.key),
        title: titleOf(file),
        kind: file.kind,
        origin: originOf(file, owner),
      }));
  };
}

import { idFieldOf } from '../../rules/council.js';
import { findUnknownReferences } from './checks/references.js';
import {
  findSecretNews,
  findUnconfirmedReleases,
  findUndecidedDocuments,
  listUndecidedDocuments,
} from './checks/secrecy.js';
import {
  findEndsBeforeStarts,
  findLeftOut,
  findMisplacedWithdrawals,
  findRepeatedIds,
} from './checks/structure.js';
import { indexEntries, listEntries, listsIn, nameOf } from './entries.js';
import { mergePublication } from './merge.js';

/** The `source` of what a clerk publishes. Any other source is an import. */
export const CLERK = 'publish';

const CHECKS = [findRepeatedIds, findUnknownReferences, findEndsBeforeStarts, findSecretNews];
const SLIP_CHECKS = [
  findLeftOut,
  findMisplacedWithdrawals,
  findUndecidedDocuments,
  findUnconfirmedReleases,
];

/** An import neither changes what a clerk has published, nor brings back what they withdrew. */
function yieldToClerk(publication, before, withdrawnByClerk) {
  const lists = listsIn('council').map(([list, type]) => {
    const idField = idFieldOf(type);
    const records = publication[list].flatMap((record) => {
      const name = nameOf(type, record[idField]);
      if (before.get(name)?.record.source === CLERK) return [];
      return withdrawnByClerk.has(name) ? { [idField]: record[idField], withdrawn: true } : record;
    });
    return [list, records];
  });
  return Object.fromEntries(lists);
}

/** An import has nobody to ask, so it takes the safe side. */
function keepUndecidedSecret(council) {
  const undecided = new Set(listUndecidedDocuments(indexEntries(council)).map(({ id }) => id));
  const decide = (paper) => (undecided.has(paper.id) ? { ...paper, isPublic: false } : paper);
  const drafts = council.drafts.map((draft) => ({
    ...draft,
    documents: draft.documents.map(decide),
  }));
  return { ...council, drafts };
}

/**
 * Works out, without touching anything, the `council` that a publication leads to, and its
 * `problems`. `before` and `after` index the two councils; `listed` is the publication's entries.
 */
export function planPublication(published, wanted, { source, now, withdrawnByClerk }) {
  const isImport = source !== CLERK;
  const before = indexEntries(published);
  const publication = isImport ? yieldToClerk(wanted, before, withdrawnByClerk) : wanted;
  const merged = mergePublication(published, publication, { before, source, now });
  const council = isImport ? keepUndecidedSecret(merged) : merged;

  const after = indexEntries(council);
  const listed = listEntries(publication);
  const plan = { council, before, after, listed, withdrawnByClerk, isImport, now };
  const checks = isImport ? CHECKS : [...CHECKS, ...SLIP_CHECKS];
  return { ...plan, problems: checks.flatMap((check) => check(plan)) };
}

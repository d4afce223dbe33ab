// Checks that no paper becomes public unless someone has said so.
import { nameOf, problemWith } from '../entries.js';

const documentsIn = (entries) => [...entries.values()].filter(({ type }) => type === 'document');

function draftsNamedBy(entries, { isPublic }) {
  const items = [...entries.values()].filter(
    ({ type, record }) => type === 'item' && record.draftId && record.isPublic === isPublic,
  );
  return new Map(items.map((item) => [nameOf('draft', item.record.draftId), item.name]));
}

/** Tells of a document in `entries` whether every member sees it. */
function publicityIn(entries) {
  const inPublic = draftsNamedBy(entries, { isPublic: true });
  const isPublicParent = ({ type, name, record }) =>
    type === 'draft' ? inPublic.has(name) : record.isPublic !== false;
  return ({ record, parent }) => record.isPublic !== false && isPublicParent(parent);
}

/** The documents that were non-public before the publication, and that everyone sees after it. */
export function listNewlyPublic({ before, after }) {
  const [wasPublic, isPublic] = [publicityIn(before), publicityIn(after)];
  return documentsIn(after)
    .filter(({ name }) => before.has(name) && !wasPublic(before.get(name)))
    .filter(isPublic);
}

export function findUnconfirmedReleases({ before, after }) {
  const message = 'is missing, and the paper has been non-public so far; say true or false';
  return listNewlyPublic({ before, after })
    .filter(({ name, record, parent }) => {
      const earlier = before.get(name);
      const followsParent =
        earlier.record.isPublic !== false && earlier.parent.name === parent.name;
      return record.isPublic === null && !followsParent;
    })
    .map(({ name }) => problemWith(name, 'isPublic', message));
}

/** The documents without `isPublic` of drafts that both public and non-public items name. */
export function listUndecidedDocuments(entries) {
  const inPublic = draftsNamedBy(entries, { isPublic: true });
  const inPrivate = draftsNamedBy(entries, { isPublic: false });
  return documentsIn(entries)
    .filter(({ record }) => record.isPublic === null)
    .filter(({ parent }) => inPublic.has(parent.name) && inPrivate.has(parent.name))
    .map((entry) => ({
      ...entry,
      publicItem: inPublic.get(entry.parent.name),
      privateItem: inPrivate.get(entry.parent.name),
    }));
}

export function findUndecidedDocuments({ after }) {
  return listUndecidedDocuments(after).map(({ name, parent, publicItem, privateItem }) => {
    const reason = `the public ${publicItem} and the non-public ${privateItem} name ${parent.name}`;
    return problemWith(name, 'isPublic', `is missing; say true or false, because ${reason}`);
  });
}

export function findSecretNews({ listed }) {
  return listed
    .filter(({ record, parent }) => parent.type === 'news' && record.isPublic === false)
    .map(({ name }) => problemWith(name, 'isPublic', 'cannot be false: news is always public'));
}

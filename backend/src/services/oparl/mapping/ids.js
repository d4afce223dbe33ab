// Members' notes hang on these ids, so no later release may derive them differently.
import { sha256 } from '../../../sha256.js';

const ID_HASH_LENGTH = 20;

/**
 * What tells an OParl object from the others of its council: its address, less the parts that
 * change when a system moves or is upgraded. `…/oparl/1.0/organizations.asp?typ=gr&id=6` and
 * `…/ris/oparl/organizations/gr/6` are both `organizations/gr/6`.
 */
export const keyOf = (url) =>
  url
    .replace(/^https?:\/\/[^/]*/i, '')
    .replace(/^[^?]*?\/oparl(?=\/)/i, '')
    .replace(/^\/(v?1\.\d\/)?/, '')
    .replace('.asp?', '?')
    .replace(/[?&](typ|id)=/g, '/');

/** The id of a record. `source` names the council, so that two never share an id. */
export const recordId = (source, type, ...keys) =>
  `oparl-${type}-${sha256(JSON.stringify([source, ...keys])).slice(0, ID_HASH_LENGTH)}`;

/** The objects of a list, deleted ones too, by the id of their record. */
export const byRecordId = (source, type, { objects }) =>
  new Map(objects.map((object) => [recordId(source, type, object.key), object]));

/** Gives ids to the objects inside one meeting or paper. One that occurs twice gets two. */
export function createIdCounter(source, type, ownerKey) {
  const occurrences = new Map();
  return (key) => {
    occurrences.set(key, (occurrences.get(key) ?? 0) + 1);
    return recordId(source, type, ownerKey, key, occurrences.get(key));
  };
}

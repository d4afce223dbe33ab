import { sha256 } from '../sha256.js';
import { byId } from './council.js';

const MEMBER_ID_LENGTH = 32;

const WITHDRAWN = {
  groupId: null,
  groupName: null,
  bodyIds: [],
  isWithdrawn: true,
  passwordHash: null,
};

/** Derived from the username, so that a tablet still knows its member after any restore. */
export const memberIdOf = (username) => sha256(username).slice(0, MEMBER_ID_LENGTH);

/** The members as the council has them now. Those it no longer has lose all but their name. */
export function memberRowsOf(council, storedMembers) {
  const groups = byId(council.groups);
  const hashes = new Map(storedMembers.map((member) => [member.username, member.passwordHash]));
  const rows = new Map(storedMembers.map((one) => [one.username, { ...one, ...WITHDRAWN }]));
  for (const { username, name, groupId, bodyIds } of council.members) {
    rows.set(username, {
      username,
      name,
      groupId: groups.get(groupId)?.id ?? null,
      groupName: groups.get(groupId)?.name ?? null,
      bodyIds: [...new Set(bodyIds)].sort(),
      isWithdrawn: false,
      passwordHash: hashes.get(username) ?? null,
    });
  }
  return [...rows.values()];
}

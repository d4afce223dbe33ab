import DataLoader from 'dataloader';
import { and, eq, getTableColumns, gt, lte, or, sql } from 'drizzle-orm';
import { upsertAll } from './bulk.js';
import { changeCounter, failedLogins, members, sessions } from './schema.js';

export const memberQueries = (db) => ({
  listMembers: () => db.select().from(members).orderBy(members.username),

  async findMember(username) {
    const [member] = await db.select().from(members).where(eq(members.username, username));
    return member;
  },

  saveMembers: (rows) => upsertAll(db, members, rows),

  /** Adds nothing and returns false if the password has changed since it was checked. */
  addSession: (session, checkedHash) =>
    db.transaction(async (transaction) => {
      const [{ passwordHash }] = await transaction
        .select()
        .from(members)
        .where(eq(members.username, session.username))
        .for('update');
      if (passwordHash !== checkedHash) return false;
      await transaction.insert(sessions).values(session);
      return true;
    }),

  setPushToken: (tokenHash, pushToken) =>
    db.update(sessions).set({ pushToken }).where(eq(sessions.tokenHash, tokenHash)),

  deleteSession: (tokenHash) => db.delete(sessions).where(eq(sessions.tokenHash, tokenHash)),

  deleteSessionsOf: (username) => db.delete(sessions).where(eq(sessions.username, username)),

  deleteExpiredSessionsOf: (username, now) =>
    db.delete(sessions).where(and(eq(sessions.username, username), lte(sessions.expiresAt, now))),

  listFailedLogins: ({ usernameHash, addressHash }, since) =>
    db
      .select()
      .from(failedLogins)
      .where(
        and(
          gt(failedLogins.failedAt, since),
          or(
            eq(failedLogins.usernameHash, usernameHash),
            eq(failedLogins.addressHash, addressHash),
          ),
        ),
      )
      .orderBy(failedLogins.failedAt),

  addFailedLogin: (failure) => db.insert(failedLogins).values(failure),

  deleteFailedLoginsOf: (usernameHash) =>
    db.delete(failedLogins).where(eq(failedLogins.usernameHash, usernameHash)),

  deleteFailedLoginsUntil: (time) =>
    db.delete(failedLogins).where(lte(failedLogins.failedAt, time)),
});

/**
 * Every request begins with this query, so it is built once. It brings the change counter along,
 * which lets a sync with nothing new do without a second one.
 */
export function prepareFindSession(db) {
  const { username, name, groupId, groupName, bodyIds } = getTableColumns(members);
  const query = db
    .select({
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
      member: { username, name, groupId, groupName, bodyIds },
      counter: { lastNumber: changeCounter.lastNumber, epoch: changeCounter.epoch },
    })
    .from(sessions)
    .innerJoin(members, eq(members.username, sessions.username))
    .crossJoin(changeCounter)
    .where(sql`${sessions.tokenHash} in (${sql.placeholder('tokenHashes')})`)
    .prepare();

  async function findSessions(tokenHashes) {
    const rows = await query.execute({ tokenHashes });
    const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
  }

  // Requests that arrive together share one query. Nothing is remembered between queries.
  const loader = new DataLoader(findSessions, { cache: false, batchScheduleFn: setImmediate });
  return (tokenHash) => loader.load(tokenHash);
}

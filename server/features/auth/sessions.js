import { hash, randomBytes } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '../../../domain/dates.js';
import { compileQuery, createPlaceholder } from '../../db/compiled-query.js';
import { runAfterCommit } from '../../db/transaction.js';
import { USER_COLUMNS } from '../account/schemas.js';

export const ADMIN_SESSION_TTL_MS = 12 * HOUR_MS;

const TTL_MS_BY_AUDIENCE = { app: 90 * DAY_MS, admin: ADMIN_SESSION_TTL_MS };
const RENEWAL_INTERVAL_MS = HOUR_MS;
const TOKEN_BYTES = 32;

function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** App sessions are renewed by use. Admin sessions end a fixed time after sign-in. */
export function createSessions({ db, pool, realtime, getNow }) {
  const findSessions = compileQuery(
    pool,
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id as sessionId', 'sessions.expiresAt', ...USER_COLUMNS])
      .where('tokenHash', '=', createPlaceholder('tokenHash'))
      .where('audience', '=', createPlaceholder('audience'))
      .where('users.suspendedAt', 'is', null),
    'find_session',
  );

  function getExpiry(audience) {
    return new Date(getNow().getTime() + TTL_MS_BY_AUDIENCE[audience]);
  }

  async function renewAppSession(sessionId, currentExpiry) {
    const expiresAt = getExpiry('app');
    if (expiresAt - Date.parse(currentExpiry) < RENEWAL_INTERVAL_MS) return;
    await db.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
  }

  return {
    /** Resolves to the new token. `executor` is the database or a transaction. */
    async create(executor, { userId, audience }) {
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      await executor
        .insertInto('sessions')
        .values({ tokenHash: hashToken(token), userId, audience, expiresAt: getExpiry(audience) })
        .execute();
      return token;
    },

    /** Resolves to `{ sessionId, user }`, or to null unless the token is valid for `audience`. */
    async authenticate(token, audience) {
      if (typeof token !== 'string') return null;
      const [row] = await findSessions({ tokenHash: hashToken(token), audience });
      if (!row || Date.parse(row.expiresAt) <= getNow()) return null;

      const { sessionId, expiresAt, ...user } = row;
      if (audience === 'admin' && user.role !== 'operator') return null;
      if (audience === 'app') await renewAppSession(sessionId, expiresAt);
      return { sessionId, user };
    },

    async revoke(sessionId) {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
      realtime.disconnectSession(sessionId);
    },

    async revokeAll(trx, userId) {
      await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
      runAfterCommit(trx, () => realtime.disconnectUser(userId));
    },

    async deleteExpired() {
      await db.deleteFrom('sessions').where('expiresAt', '<=', getNow()).execute();
    },
  };
}

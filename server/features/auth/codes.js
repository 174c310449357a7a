import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/dates.js';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/sign-in-code.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../errors.js';

export const CODE_TTL_MINUTES = 10;

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_UNUSED_CODES_PER_HOUR = 5;
const MAX_FAILED_ATTEMPTS_PER_DAY = 20;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** One-time sign-in codes. Both the code and its address are stored only as keyed hashes. */
export function createSignInCodes({ db, keys, getNow }) {
  const hashEmail = (email) => keys.hashValues('email', email);
  const hashCode = (email, code) => keys.hashValues('code', email, code);
  const getAgeMs = (row) => getNow() - Date.parse(row.createdAt);
  const getRetentionStart = () => new Date(getNow() - DAY_MS);

  /** Locks the address and returns its codes of the last day, newest first. */
  async function lockRecentCodes(trx, email) {
    const emailHash = hashEmail(email);
    await sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`.execute(trx);
    const rows = await trx
      .selectFrom('signInCodes')
      .selectAll()
      .where('emailHash', '=', emailHash)
      .where('createdAt', '>', getRetentionStart())
      .orderBy('id', 'desc')
      .execute();

    const failedAttemptCount = rows.reduce((sum, row) => sum + row.failedAttemptCount, 0);
    if (failedAttemptCount >= MAX_FAILED_ATTEMPTS_PER_DAY) {
      const retryAfterMs = DAY_MS - getAgeMs(rows.findLast((row) => row.failedAttemptCount > 0));
      throw new AppError('rate_limited', { messageKey: 'too_many_wrong_codes', retryAfterMs });
    }
    return rows;
  }

  function isUsable(row) {
    return (
      !row.isUsed &&
      row.failedAttemptCount < MAX_ATTEMPTS_PER_CODE &&
      getAgeMs(row) < CODE_TTL_MINUTES * MINUTE_MS
    );
  }

  return {
    /** Resolves to `{ id, code }`. The new code supersedes earlier ones for the same audience. */
    issue({ email, audience }) {
      return runTransaction(db, async (trx) => {
        const rows = await lockRecentCodes(trx, email);
        const unusedRows = rows.filter((row) => !row.isUsed && getAgeMs(row) < HOUR_MS);
        if (unusedRows.length >= MAX_UNUSED_CODES_PER_HOUR) {
          const retryAfterMs = HOUR_MS - getAgeMs(unusedRows.at(-1));
          throw new AppError('rate_limited', { messageKey: 'too_many_codes', retryAfterMs });
        }

        const code = generateCode();
        const hashes = { emailHash: hashEmail(email), codeHash: hashCode(email, code) };
        const { id } = await trx
          .insertInto('signInCodes')
          .values({ ...hashes, audience, createdAt: getNow() })
          .returning('id')
          .executeTakeFirstOrThrow();
        return { id, code };
      });
    },

    /** Resolves to whether `code` was correct. A correct code is spent; a wrong one is counted. */
    redeem({ email, code, audience }) {
      return runTransaction(db, async (trx) => {
        const rows = await lockRecentCodes(trx, email);
        const latest = rows.find((row) => row.audience === audience);
        if (!latest || !isUsable(latest)) return false;

        const isCorrect = latest.codeHash === hashCode(email, code);
        await trx
          .updateTable('signInCodes')
          .set(isCorrect ? { isUsed: true } : { failedAttemptCount: latest.failedAttemptCount + 1 })
          .where('id', '=', latest.id)
          .execute();
        return isCorrect;
      });
    },

    async discard(id) {
      await db.deleteFrom('signInCodes').where('id', '=', id).execute();
    },

    async deleteForEmail(trx, email) {
      await trx.deleteFrom('signInCodes').where('emailHash', '=', hashEmail(email)).execute();
    },

    async deleteExpired() {
      await db.deleteFrom('signInCodes').where('createdAt', '<=', getRetentionStart()).execute();
    },
  };
}

import { randomUUID } from 'node:crypto';

import { runTransaction } from '../db/transaction.js';
import { AppError } from '../errors.js';

/** Frees the key of a record that is being removed, so that the request can be made again. */
export async function releaseIdempotencyKey(trx, recordId) {
  await trx.deleteFrom('idempotencyKeys').where('recordId', '=', recordId).execute();
}

export function createIdempotency({ db, keys }) {
  /** Blocks while another transaction holds the key, then returns whichever row was stored. */
  function claimKey(trx, row) {
    return trx
      .insertInto('idempotencyKeys')
      .values(row)
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key: row.key }))
      .returning(['recordId', 'requestHash'])
      .executeTakeFirstOrThrow();
  }

  return {
    /**
     * Calls `insertRecord(trx, recordId)` unless `key` has already created a record, and resolves
     * to the record's id either way. `request` is any JSON value that identifies the request.
     * The key is stored in the same transaction, so a refusal does not use it up.
     */
    createOnce({ userId, key, request }, insertRecord) {
      return runTransaction(db, async (trx) => {
        const recordId = randomUUID();
        if (key) {
          const requestHash = keys.hashValues('request', request);
          const stored = await claimKey(trx, { userId, key, requestHash, recordId });
          if (stored.requestHash !== requestHash) throw new AppError('idempotency_conflict');
          if (stored.recordId !== recordId) return stored.recordId;
        }
        await insertRecord(trx, recordId);
        return recordId;
      });
    },
  };
}

import { isDeadlock } from './errors.js';

const MAX_ATTEMPTS = 3;

const commitCallbacksByTransaction = new WeakMap();

/** Defers a side effect until the transaction commits. A rollback discards it. */
export function runAfterCommit(trx, callback) {
  commitCallbacksByTransaction.get(trx).push(callback);
}

/**
 * Runs `execute(trx)` in a transaction, and again if PostgreSQL aborts it to resolve a deadlock.
 * Effects outside the database therefore belong in `runAfterCommit`.
 */
export async function runTransaction(db, execute) {
  for (let attempt = 1; ; attempt += 1) {
    const commitCallbacks = [];
    try {
      const result = await db.transaction().execute((trx) => {
        commitCallbacksByTransaction.set(trx, commitCallbacks);
        return execute(trx);
      });
      for (const callback of commitCallbacks) callback();
      return result;
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

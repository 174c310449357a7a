import { runTransaction } from '../../db/transaction.js';

export function createAuditLog({ db, getNow }) {
  return {
    /** Runs an operator's action in a transaction that also records who did it, and when. */
    runAction({ operator, action, targetId }, execute) {
      return runTransaction(db, async (trx) => {
        const { id: operatorId, email: operatorEmail } = operator;
        await trx
          .insertInto('auditLog')
          .values({ operatorId, operatorEmail, action, targetId, createdAt: getNow() })
          .execute();
        return execute(trx);
      });
    },
  };
}

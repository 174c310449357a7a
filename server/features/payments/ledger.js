import { EventEmitter } from 'node:events';

import { runAfterCommit } from '../../db/transaction.js';

/** Writes payment records inside the caller's transaction. Settlement then acts on them. */
export function createLedger({ getNow }) {
  const events = new EventEmitter();

  /** Resolves to false when the payment has already left `fromState`. */
  async function changeState(trx, paymentId, fromState, changes) {
    const { numUpdatedRows } = await trx
      .updateTable('payments')
      .set({ ...changes, updatedAt: getNow() })
      .where('id', '=', paymentId)
      .where('state', '=', fromState)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  return {
    events,
    changeState,

    /** Resolves to the id of a new pending payment. */
    async createPayment(trx, { kind, userId, amountKrw }) {
      const now = getNow();
      const times = { nextAttemptAt: now, createdAt: now, updatedAt: now };
      const { id } = await trx
        .insertInto('payments')
        .values({ kind, userId, amountKrw, state: 'pending', ...times })
        .returning('id')
        .executeTakeFirstOrThrow();
      return id;
    },

    /** Records that the buyer has received what the payment bought. */
    async markSettled(trx, paymentId) {
      await changeState(trx, paymentId, 'paid', { nextAttemptAt: null });
    },

    /**
     * Records that a refund is owed. A charge that is still pending is left alone: its purchase
     * asks again when the charge succeeds.
     */
    async requestRefund(trx, paymentId) {
      const changes = { state: 'refund_pending', attemptCount: 0, nextAttemptAt: getNow() };
      if (await changeState(trx, paymentId, 'paid', changes)) {
        runAfterCommit(trx, () => events.emit('refundRequested', paymentId));
      }
    },
  };
}

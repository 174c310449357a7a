import { sql } from 'kysely';

import { MINUTE_MS } from '../../../domain/dates.js';
import { UNSETTLED_ESIM_STATES } from '../../../domain/esim.js';
import { runTransaction } from '../../db/transaction.js';

const UNKNOWN_OUTCOME_LIMIT_MS = 15 * MINUTE_MS;

/** Resolves to the updated order, or to undefined if it was in none of `fromStates`. */
function changeState(trx, paymentId, fromStates, changes) {
  return trx
    .updateTable('esimOrders')
    .set(changes)
    .where('paymentId', '=', paymentId)
    .where('state', 'in', fromStates)
    .returningAll()
    .executeTakeFirst();
}

/** Takes an eSIM order from payment to either a provisioned eSIM or a refund. */
export function createEsimPurchases({ db, providers, ledger, notices, getNow, logger }) {
  async function failOrder(trx, paymentId) {
    const order = await changeState(trx, paymentId, UNSETTLED_ESIM_STATES, { state: 'failed' });
    if (!order) return;
    await ledger.requestRefund(trx, paymentId);
    await notices.send(trx, order.userId, 'esim_failed');
  }

  async function storeEsim(trx, paymentId, esim) {
    const order = await changeState(trx, paymentId, ['paid'], { state: 'provisioned', ...esim });
    if (!order) return;
    await ledger.markSettled(trx, paymentId);
    await notices.send(trx, order.userId, 'esim_ready');
    await trx
      .updateTable('esimPackages')
      .set({ soldCount: sql`sold_count + 1` })
      .where('id', '=', order.packageId)
      .execute();
  }

  /** Resolves to null when the provider failed, and rejects when the outcome is unknown. */
  async function provisionEsim({ id, packageId }) {
    try {
      return await providers.esim.provision(packageId, { key: `provision-${id}` });
    } catch (error) {
      if (error?.name === 'TimeoutError') throw error;
      logger.error({ err: error, orderId: id }, 'eSIM provisioning failed');
      return null;
    }
  }

  return {
    table: 'esimOrders',
    failOrder,

    async confirm(trx, payment) {
      const order = await changeState(trx, payment.id, ['pending_payment'], { state: 'paid' });
      // The order failed, or its account was deleted, while the charge was under way.
      if (!order) await ledger.requestRefund(trx, payment.id);
    },

    async deliver(payment) {
      const order = await db
        .selectFrom('esimOrders')
        .select(['id', 'packageId'])
        .where('paymentId', '=', payment.id)
        .executeTakeFirstOrThrow();
      const esim = await provisionEsim(order);
      await runTransaction(db, (trx) =>
        esim ? storeEsim(trx, payment.id, esim) : failOrder(trx, payment.id),
      );
    },

    async handleUnknownOutcome(payment) {
      if (getNow() - Date.parse(payment.createdAt) < UNKNOWN_OUTCOME_LIMIT_MS) return;
      await runTransaction(db, (trx) => failOrder(trx, payment.id));
    },
  };
}

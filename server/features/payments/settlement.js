import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import { MINUTE_MS } from '../../../domain/dates.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, createNotFoundError } from '../../errors.js';
import { releaseIdempotencyKey } from '../../http/idempotency.js';
import { createSingleFlight } from '../../single-flight.js';

const ATTEMPTS_BEFORE_BACKOFF = 4;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const SWEEP_BATCH_SIZE = 200;
const SWEEP_CONCURRENCY = 8;

const createDeclinedError = () => new AppError('payment_declined');

/**
 * What settlement needs from each kind of purchase.
 * @typedef {object} Purchases
 * @property {string} table Holds the purchases, each with a `paymentId`.
 * @property {(trx: object, payment: object) => Promise<void>} confirm The charge succeeded.
 * @property {(payment: object) => Promise<void>} [deliver] Runs while paid but not yet settled.
 * @property {(payment: object) => Promise<void>} [handleUnknownOutcome]
 */

/**
 * Takes payments from their stored state to a settled one. Each provider call runs outside any
 * transaction with a key made from the payment's id, so a step can be repeated after a crash.
 */
export function createSettlement({
  db,
  providers,
  ledger,
  notices,
  simPurchases,
  esimPurchases,
  timings,
  getNow,
  logger,
}) {
  const purchasesByKind = { sim: simPurchases, esim: esimPurchases };
  const runningAttempts = createSingleFlight();
  let isClosed = false;

  function selectUnsettled() {
    return db.selectFrom('payments').selectAll().where('nextAttemptAt', 'is not', null);
  }

  function getRetryDelayMs(attemptCount) {
    const exponent = Math.max(0, attemptCount - ATTEMPTS_BEFORE_BACKOFF);
    return Math.min(timings.providerTimeoutMs * 2 ** exponent, MAX_RETRY_DELAY_MS);
  }

  /** Scheduling the next attempt before this one starts keeps other processes away from it. */
  async function claimAttempt(paymentId) {
    const payment = await selectUnsettled()
      .where('id', '=', paymentId)
      .where('nextAttemptAt', '<=', getNow())
      .executeTakeFirst();
    if (!payment) return undefined;

    const attemptCount = payment.attemptCount + 1;
    const nextAttemptAt = new Date(getNow().getTime() + getRetryDelayMs(attemptCount));
    return db
      .updateTable('payments')
      .set({ attemptCount, nextAttemptAt })
      .where('id', '=', paymentId)
      .where('nextAttemptAt', '=', payment.nextAttemptAt)
      .returningAll()
      .executeTakeFirst();
  }

  function hasBuyerStoppedWaiting({ attemptCount, createdAt }) {
    return attemptCount > 1 || getNow() - Date.parse(createdAt) >= timings.purchaseWaitMs;
  }

  async function recordDecline(trx, payment) {
    if (!(await ledger.changeState(trx, payment.id, 'pending', {}))) return;
    const purchase = await trx
      .deleteFrom(purchasesByKind[payment.kind].table)
      .where('paymentId', '=', payment.id)
      .returning('id')
      .executeTakeFirstOrThrow();
    await releaseIdempotencyKey(trx, purchase.id);
    await trx.deleteFrom('payments').where('id', '=', payment.id).execute();
    if (hasBuyerStoppedWaiting(payment)) {
      await notices.send(trx, payment.userId, 'purchase_declined');
    }
  }

  async function recordCharge(trx, payment, providerPaymentId) {
    const changes = { state: 'paid', providerPaymentId };
    if (!(await ledger.changeState(trx, payment.id, 'pending', changes))) return;
    await purchasesByKind[payment.kind].confirm(trx, payment);
  }

  async function charge(payment) {
    const { id, amountKrw, userId } = payment;
    const result = await providers.payments.pay(amountKrw, { key: `pay-${id}`, userId });
    await runTransaction(db, (trx) =>
      result.declined ? recordDecline(trx, payment) : recordCharge(trx, payment, result.paymentId),
    );
  }

  async function refund({ id, providerPaymentId, userId, amountKrw }) {
    await providers.payments.refund(providerPaymentId, { key: `refund-${id}` });
    await runTransaction(db, async (trx) => {
      const changes = { state: 'refunded', nextAttemptAt: null };
      if (!(await ledger.changeState(trx, id, 'refund_pending', changes))) return;
      await notices.send(trx, userId, 'payment_refunded', { amountKrw });
    });
  }

  const stepByState = {
    pending: charge,
    paid: (payment) => purchasesByKind[payment.kind].deliver(payment),
    refund_pending: refund,
  };

  async function runStep(payment) {
    try {
      await stepByState[payment.state](payment);
    } catch (error) {
      logger.warn({ err: error, paymentId: payment.id, state: payment.state }, 'Outcome unknown');
      await purchasesByKind[payment.kind].handleUnknownOutcome?.(payment);
    }
  }

  /** Runs steps until the payment is settled or a step leaves its state unchanged. */
  async function runAttempt(paymentId) {
    let payment = await claimAttempt(paymentId);
    while (payment) {
      await runStep(payment);
      payment = await selectUnsettled()
        .where('id', '=', paymentId)
        .where('state', '<>', payment.state)
        .executeTakeFirst();
    }
  }

  /** Never rejects: whatever stays unsettled is repeated by the sweep. */
  async function settlePayment(paymentId) {
    if (isClosed) return;
    await runningAttempts.run(paymentId, () =>
      runAttempt(paymentId).catch((error) => {
        logger.error({ err: error, paymentId }, 'Settlement attempt failed');
      }),
    );
  }

  ledger.events.on('refundRequested', settlePayment);

  return {
    /**
     * Settles a new purchase, waits for at most `purchaseWaitMs`, and resolves to the purchase as
     * it then stands. `loadPurchase(createError)` must throw that error if the purchase is gone.
     */
    async waitForPurchase(loadPurchase) {
      // A decline deletes the purchase and its payment.
      const { paymentId } = await loadPurchase(createDeclinedError);
      if (paymentId) {
        const options = { milliseconds: timings.purchaseWaitMs, message: false };
        await pTimeout(settlePayment(paymentId), options);
        const payment = db.selectFrom('payments').select('id').where('id', '=', paymentId);
        await payment.executeTakeFirstOrThrow(createDeclinedError);
      }
      return loadPurchase(createNotFoundError);
    },

    async settleDuePayments() {
      const payments = await selectUnsettled()
        .where('nextAttemptAt', '<=', getNow())
        .orderBy('nextAttemptAt')
        .limit(SWEEP_BATCH_SIZE)
        .execute();
      await pLimit(SWEEP_CONCURRENCY).map(payments, ({ id }) => settlePayment(id));
    },

    /** Makes everything unsettled due now, so that a restart resumes interrupted work at once. */
    async resetBackoff() {
      const now = getNow();
      await db
        .updateTable('payments')
        .set({ nextAttemptAt: now })
        .where('nextAttemptAt', '>', now)
        .execute();
    },

    async close() {
      isClosed = true;
      await runningAttempts.waitUntilIdle();
    },
  };
}

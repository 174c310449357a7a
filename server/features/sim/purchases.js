import { lockSimApplication, updateSimApplication } from './records.js';

const REFUNDED_STATES = ['rejected', 'cancelled'];

/** Every change of a SIM application's state, and what it means for the fee. */
export function createSimPurchases({ ledger, notices, getNow }) {
  /** `application` must be locked, and the move already checked. */
  async function changeState(trx, application, changes, operatorId = null) {
    const { id, paymentId } = application;
    await updateSimApplication(trx, id, changes);
    await trx
      .insertInto('simEvents')
      .values({ simApplicationId: id, state: changes.state, operatorId, createdAt: getNow() })
      .execute();

    const isRefunded = REFUNDED_STATES.includes(changes.state) && application.state !== 'activated';
    if (paymentId && isRefunded) await ledger.requestRefund(trx, paymentId);
  }

  async function markSubmitted(trx, application) {
    await changeState(trx, application, { state: 'submitted' });
    await notices.send(trx, application.userId, 'sim_submitted');
  }

  return {
    table: 'simApplications',
    changeState,
    markSubmitted,

    async confirm(trx, payment) {
      const application = await lockSimApplication(trx, { paymentId: payment.id });
      if (application.state === 'pending_payment') {
        await ledger.markSettled(trx, payment.id);
        await markSubmitted(trx, application);
      } else {
        // The account was deleted while the charge was under way.
        await ledger.requestRefund(trx, payment.id);
      }
    },
  };
}

import { hash } from 'node:crypto';

export function createPayments({ faults }) {
  const resultByKey = new Map();

  return {
    async pay(amountKrw, { key }) {
      if (faults.has('failPayment')) throw new Error('Fault failPayment is enabled');
      if (!resultByKey.has(key)) {
        const paymentId = `stand-in-${hash('sha256', key).slice(0, 12)}`;
        resultByKey.set(key, faults.has('declinePayment') ? { declined: true } : { paymentId });
      }
      return resultByKey.get(key);
    },

    async refund() {
      if (faults.has('failRefund')) throw new Error('Fault failRefund is enabled');
    },
  };
}

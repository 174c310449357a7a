export function createPayments({ faults }) {
  const resultByKey = new Map();

  return {
    async pay(amountKrw, { key }) {
      if (faults.has('failPayment')) throw new Error('Fault failPayment is enabled');
      if (!resultByKey.has(key)) {
        const isDeclined = faults.has('declinePayment');
        resultByKey.set(key, isDeclined ? { declined: true } : { paymentId: `stand-in-${key}` });
      }
      return resultByKey.get(key);
    },

    async refund() {
      if (faults.has('failRefund')) throw new Error('Fault failRefund is enabled');
    },
  };
}

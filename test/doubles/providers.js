// In-memory providers that honour idempotency keys, as the interfaces require.
// A test changes an outcome by replacing a method.

function createPaymentsDouble() {
  const chargesByKey = new Map();

  return {
    /** Each charge lists the distinct keys with which it was refunded. */
    getCharges: (userId) => [...chargesByKey.values()].filter((charge) => charge.userId === userId),

    async pay(amountKrw, { key, userId }) {
      if (!chargesByKey.has(key)) {
        const paymentId = `payment-${chargesByKey.size + 1}`;
        chargesByKey.set(key, { paymentId, userId, amountKrw, refundKeys: new Set() });
      }
      return { paymentId: chargesByKey.get(key).paymentId };
    },

    async refund(paymentId, { key }) {
      const charges = [...chargesByKey.values()];
      charges.find((charge) => charge.paymentId === paymentId).refundKeys.add(key);
    },
  };
}

function createEsimDouble() {
  const esimsByKey = new Map();

  return {
    getEsimCount: () => esimsByKey.size,

    async provision(packageId, { key }) {
      if (!esimsByKey.has(key)) {
        const serial = String(esimsByKey.size + 1).padStart(15, '0');
        const activationCode = `LPA:1$smdp.example.com$${packageId}-${serial}`;
        esimsByKey.set(key, { iccid: `8982${serial}`, activationCode });
      }
      return esimsByKey.get(key);
    },

    usage: async () => ({ usedMb: 0, totalMb: 5120 }),
  };
}

export function createProviderDoubles() {
  return {
    payments: createPaymentsDouble(),
    esim: createEsimDouble(),
    translator: { translate: async (text, from, to) => `[${from}>${to}] ${text}` },
  };
}

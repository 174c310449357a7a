import { MB_PER_GB, UNSETTLED_ESIM_STATES, USABLE_ESIM_STATES } from '../../../domain/esim.js';
import { fetchPage, getCreationSortKeys } from '../../db/paging.js';
import { AppError, createFieldError, createNotFoundError } from '../../errors.js';

const SORT_KEYS = getCreationSortKeys('esimOrders');

/** Clients know a payment by the provider's id for it, not by ours. */
function presentOrder({ providerPaymentId, ...row }) {
  return { ...row, paymentId: providerPaymentId };
}

export function createEsimOrders({
  db,
  providers,
  idempotency,
  rateLimits,
  ledger,
  settlement,
  esimPurchases,
  esimUsage,
  getNow,
}) {
  function selectOrders(user) {
    return db
      .selectFrom('esimOrders')
      .innerJoin('payments', 'payments.id', 'esimOrders.paymentId')
      .selectAll('esimOrders')
      .select(['payments.state as paymentState', 'payments.providerPaymentId'])
      .where('esimOrders.userId', '=', user.id);
  }

  function getRow(user, id, createError = createNotFoundError) {
    return selectOrders(user).where('esimOrders.id', '=', id).executeTakeFirstOrThrow(createError);
  }

  async function insertOrder(trx, { id, userId, input }) {
    const { priceKrw, ...esimPackage } = await trx
      .selectFrom('esimPackages')
      .select(['id as packageId', 'countryCode', 'dataGb', 'days', 'priceKrw'])
      .where('id', '=', input.packageId)
      .where('active', '=', true)
      .executeTakeFirstOrThrow(() => createFieldError('packageId', 'notOffered'));
    if (!providers.payments || !providers.esim) {
      throw new AppError('unavailable', { messageKey: 'esim_unavailable' });
    }
    if (priceKrw !== input.expectedPriceKrw) throw new AppError('price_changed');

    const payment = { kind: 'esim', userId, amountKrw: priceKrw };
    await trx
      .insertInto('esimOrders')
      .values({
        id,
        userId,
        ...esimPackage,
        priceKrw,
        paymentId: await ledger.createPayment(trx, payment),
        totalMb: Math.round(esimPackage.dataGb * MB_PER_GB),
        state: 'pending_payment',
        createdAt: getNow(),
      })
      .execute();
  }

  return {
    async list(user, { cursor }) {
      const page = await fetchPage(selectOrders(user), { sortKeys: SORT_KEYS, cursor });
      const rows = await esimUsage.refreshOrders(page.items);
      return { ...page, items: rows.map(presentOrder) };
    },

    async get(user, id) {
      const [row] = await esimUsage.refreshOrders([await getRow(user, id)]);
      return presentOrder(row);
    },

    /** Resolves to the order, which is still unsettled if a provider's outcome is unknown. */
    async buy(user, input, idempotencyKey) {
      await rateLimits.consume('purchase', user.id);
      const id = await idempotency.createOnce(
        { userId: user.id, key: idempotencyKey, request: ['esim', input] },
        (trx, recordId) => insertOrder(trx, { id: recordId, userId: user.id, input }),
      );
      const loadOrder = (createError) => getRow(user, id, createError);
      return presentOrder(await settlement.waitForPurchase(loadOrder));
    },

    async markInstalled(user, id) {
      await db
        .updateTable('esimOrders')
        .set({ state: 'installed' })
        .where(({ and }) => and({ id, userId: user.id, state: 'provisioned' }))
        .execute();
      const row = await getRow(user, id);
      if (!USABLE_ESIM_STATES.includes(row.state)) throw new AppError('illegal_move');
      return presentOrder(row);
    },

    /** Orders stay as anonymous sales records. One not yet provisioned fails and is refunded. */
    async removeUserData(trx, userId) {
      const orders = await trx
        .updateTable('esimOrders')
        .set({ userId: null, iccid: null, activationCode: null })
        .where('userId', '=', userId)
        .returning(['paymentId', 'state'])
        .execute();
      for (const { paymentId, state } of orders) {
        if (UNSETTLED_ESIM_STATES.includes(state)) await esimPurchases.failOrder(trx, paymentId);
      }
    },
  };
}

import { sql } from 'kysely';

import { USABLE_ESIM_STATES } from '../../../domain/esim.js';

export function createEsimUsage({ db, providers, getNow, logger }) {
  const hasEnded = ({ expiresAt }) => expiresAt !== null && Date.parse(expiresAt) <= getNow();

  async function fetchUsage({ id, iccid }) {
    try {
      return { id, ...(await providers.esim.usage(iccid)) };
    } catch (error) {
      logger.warn({ err: error, orderId: id }, 'eSIM usage refresh failed');
      return undefined;
    }
  }

  /** The first usage seen makes an order active and starts its days. */
  async function storeUsage(readings) {
    if (readings.length === 0) return [];
    const now = getNow();
    const { rows } = await sql`
      update esim_orders set
        used_mb = reading."usedMb",
        total_mb = reading."totalMb",
        usage_checked_at = ${now},
        state = case when reading."usedMb" > 0 then 'active' else state end,
        expires_at = coalesce(
          expires_at,
          case when reading."usedMb" > 0 then ${now}::timestamptz + days * interval '1 day' end
        )
      from jsonb_to_recordset(${JSON.stringify(readings)})
        as reading (id uuid, "usedMb" integer, "totalMb" integer)
      where esim_orders.id = reading.id and state = any(${USABLE_ESIM_STATES})
      returning esim_orders.id, state, used_mb, total_mb, expires_at, usage_checked_at
    `.execute(db);
    return rows;
  }

  return {
    /** Resolves to the orders with fresh figures, or with old ones where the provider fails. */
    async refreshOrders(storedOrders) {
      // An order can end between two runs of `expireOrders`.
      const orders = storedOrders.map((order) =>
        hasEnded(order) ? { ...order, state: 'expired' } : order,
      );
      if (!providers.esim) return orders;

      const usableOrders = orders.filter(({ state }) => USABLE_ESIM_STATES.includes(state));
      const readings = await Promise.all(usableOrders.map(fetchUsage));
      const updates = await storeUsage(readings.filter(Boolean));
      return orders.map((order) => ({ ...order, ...updates.find(({ id }) => id === order.id) }));
    },

    async expireOrders() {
      await db
        .updateTable('esimOrders')
        .set({ state: 'expired' })
        .where('state', '=', 'active')
        .where('expiresAt', '<=', getNow())
        .execute();
    },
  };
}

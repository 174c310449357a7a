import { sql } from 'kysely';

import { DAY_MS } from '../../../domain/dates.js';
import { USABLE_ESIM_STATES } from '../../../domain/esim.js';

export function createEsimUsage({ db, providers, getNow, logger }) {
  async function fetchUsage({ id, iccid }) {
    try {
      return await providers.esim?.usage(iccid);
    } catch (error) {
      logger.warn({ err: error, orderId: id }, 'eSIM usage refresh failed');
      return undefined;
    }
  }

  /** The first usage seen makes an order active and starts its days. */
  function buildUsageChanges(order, usage) {
    const now = getNow();
    const changes = { ...usage, usageCheckedAt: now };
    if (usage.usedMb === 0) return changes;
    const expiresAt = new Date(now.getTime() + order.days * DAY_MS);
    return { ...changes, state: 'active', expiresAt: sql`coalesce(expires_at, ${expiresAt})` };
  }

  async function updateUsableOrder(order, changes) {
    const updated = await db
      .updateTable('esimOrders')
      .set(changes)
      .where('id', '=', order.id)
      .where('state', 'in', USABLE_ESIM_STATES)
      .returning(['state', 'usedMb', 'totalMb', 'expiresAt', 'usageCheckedAt'])
      .executeTakeFirst();
    return { ...order, ...updated };
  }

  return {
    /** Resolves to the order with fresh figures, or with its old ones if the provider fails. */
    async refreshOrder(order) {
      if (!USABLE_ESIM_STATES.includes(order.state)) return order;
      if (order.expiresAt && Date.parse(order.expiresAt) <= getNow()) {
        return updateUsableOrder(order, { state: 'expired' });
      }
      const usage = await fetchUsage(order);
      return usage ? updateUsableOrder(order, buildUsageChanges(order, usage)) : order;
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

import { z } from 'zod';

import { DAY_MS } from './dates.js';
import { createIntegerField, slugField } from './fields.js';
import { PAYMENT_MAX_KRW } from './payments.js';

export const MB_PER_GB = 1024;
export const UNSETTLED_ESIM_STATES = ['pending_payment', 'paid'];
export const USABLE_ESIM_STATES = ['provisioned', 'installed', 'active'];
export const ESIM_STATES = [...UNSETTLED_ESIM_STATES, ...USABLE_ESIM_STATES, 'expired', 'failed'];

export const esimOrderSchema = z.object({
  packageId: slugField,
  expectedPriceKrw: createIntegerField({ min: 0, max: PAYMENT_MAX_KRW }),
});

export function calculateUsage({ usedMb, totalMb }) {
  return {
    remainingMb: Math.max(0, totalMb - usedMb),
    usedPercent: totalMb > 0 ? Math.min(100, Math.floor((usedMb * 100) / totalMb)) : 0,
  };
}

export function isUsageStale({ usageCheckedAt }, now) {
  return usageCheckedAt !== null && now.getTime() - Date.parse(usageCheckedAt) > DAY_MS;
}

export function calculatePricePerGb({ priceKrw, dataGb }) {
  return Math.round(priceKrw / dataGb);
}

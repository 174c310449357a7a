import { useTranslation } from 'react-i18next';

import { UNLIMITED } from '../../../domain/plans.js';
import { useFormatters } from '../../utils/format.js';

/** Returns a function that describes one field of a plan as { label, value }. */
export function usePlanFactFormatter() {
  const { t } = useTranslation();
  const { formatMoney, formatGigabytes } = useFormatters();
  const formatterByField = {
    monthlyKrw: formatMoney,
    dataGb: formatGigabytes,
    voiceMin: (minutes) => t('sim.plans.minutes', { minutes }),
    contractMonths: (count) => (count ? t('sim.plans.months', { count }) : t('common.none')),
    activationFeeKrw: (amountKrw) => (amountKrw ? formatMoney(amountKrw) : t('common.none')),
  };

  return (plan, field) => ({
    label: t(`sim.plans.fields.${field}`),
    value:
      plan[field] === UNLIMITED ? t('sim.plans.unlimited') : formatterByField[field](plan[field]),
  });
}

/** A plan with a fee cannot be ordered from a server that has no payment provider. */
export function isPlanAvailable(plan, config) {
  return plan.activationFeeKrw === 0 || config?.providers.payments !== false;
}

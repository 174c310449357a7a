/** Value of `dataGb` or `voiceMin` on a plan without a cap. */
export const UNLIMITED = -1;
export const MAX_COMPARED_PLANS = 3;

const ALLOWANCE_FIELDS = ['dataGb', 'voiceMin'];

function scorePlan(plan, field) {
  if (!ALLOWANCE_FIELDS.includes(field)) return -plan[field];
  return plan[field] === UNLIMITED ? Infinity : plan[field];
}

/** Returns the ids of the plans with the best value of `field`, or none when all are equal. */
export function findBestPlanIds(plans, field) {
  const bestScore = Math.max(...plans.map((plan) => scorePlan(plan, field)));
  const bestPlans = plans.filter((plan) => scorePlan(plan, field) === bestScore);
  return bestPlans.length === plans.length ? [] : bestPlans.map((plan) => plan.id);
}

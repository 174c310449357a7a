import { randomUUID } from 'node:crypto';

import { addDays, getSeoulDate } from '../../domain/dates.js';
import { simApplicationSchema } from '../../domain/sim-application.js';
import { getTrackerStates } from '../../domain/sim-states.js';
import { ESIM_PACKAGES, PLANS } from '../sample/catalogue.js';
import { ESIM_ORDERS } from '../sample/esim-orders.js';
import { SIM_APPLICATIONS } from '../sample/sim-applications.js';

function listOperatorMoves({ state, fulfilment }) {
  if (state === 'rejected') return ['rejected'];
  const trackerStates = getTrackerStates(fulfilment);
  return trackerStates.slice(1, trackerStates.indexOf(state) + 1);
}

function buildSimInput({ arrivalInDays, ...sample }) {
  const today = getSeoulDate(new Date());
  return simApplicationSchema.parse({
    ...sample,
    arrivalDate: sample.fulfilment === 'airport' ? addDays(today, arrivalInDays) : null,
    expectedFeeKrw: PLANS.find((plan) => plan.id === sample.planId).activationFeeKrw,
    consent: true,
  });
}

export async function seedSimApplications({ services, setAgeHours, getUser }) {
  const operator = await getUser('operator');

  for (const [index, sample] of SIM_APPLICATIONS.entries()) {
    setAgeHours(sample.ageHours);
    const user = await getUser(sample.applicant);
    const { id } = await services.simApplications.submit(user, buildSimInput(sample), randomUUID());

    const details = {
      reason: sample.reason,
      courier: 'Parang Express',
      trackingNo: `5501-2400-${7100 + index}`,
      simNumber: `010-5550-${4800 + index}`,
    };
    for (const [moveIndex, to] of listOperatorMoves(sample).entries()) {
      setAgeHours(sample.ageHours * (0.8 - 0.2 * moveIndex));
      await services.simOperations.move(operator, id, { to, ...details });
    }

    setAgeHours(sample.ageHours * 0.1);
    if (sample.isReceived) await services.simApplications.confirmReceipt(user, id);
    if (sample.state === 'cancelled') await services.simApplications.cancel(user, id);
    await services.settlement.settleDuePayments();
  }
}

export async function seedEsimOrders({ services, faults, setAgeHours, getUser }) {
  for (const { buyer, packageId, state, ageHours } of ESIM_ORDERS) {
    setAgeHours(ageHours);
    const user = await getUser(buyer);
    const { priceKrw } = ESIM_PACKAGES.find((esimPackage) => esimPackage.id === packageId);
    const input = { packageId, expectedPriceKrw: priceKrw };

    if (state === 'failed') faults.add('failProvisioning');
    const { id } = await services.esimOrders.buy(user, input, randomUUID());
    faults.clear();

    if (state === 'active' || state === 'expired') {
      await services.esimOrders.markInstalled(user, id);
      // Reading the order records its first usage, which starts its days.
      await services.esimOrders.get(user, id);
    }
  }
  setAgeHours(0);
  await services.esimUsage.expireOrders();
}

import { randomInt } from 'node:crypto';

import { createFieldError } from '../../errors.js';

// Leaves out 0, 1, I, L, O and U, which are misread at a counter.
const PICKUP_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const PICKUP_CODE_LENGTH = 6;

export function generatePickupCode() {
  const characters = Array.from(
    { length: PICKUP_CODE_LENGTH },
    () => PICKUP_CODE_ALPHABET[randomInt(PICKUP_CODE_ALPHABET.length)],
  );
  return `DC-${characters.join('')}`;
}

/** Refuses a pickup point that is unknown, inactive or of another kind than `fulfilment`. */
export async function assertPickupPointIsOffered(trx, { fulfilment, pickupPointId }) {
  if (fulfilment === 'delivery') return;
  await trx
    .selectFrom('pickupPoints')
    .select('id')
    .where('id', '=', pickupPointId)
    .where('kind', '=', fulfilment)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(() => createFieldError('pickupPointId', 'notOffered'));
}

/** Keeps only the details that apply to the chosen fulfilment. */
export function buildFulfilmentColumns(input) {
  const { fulfilment, pickupPointId, arrivalDate, arrivalTime, delivery } = input;
  const isDelivery = fulfilment === 'delivery';
  return {
    fulfilment,
    pickupPointId: isDelivery ? null : pickupPointId,
    arrivalDate: arrivalDate ?? null,
    arrivalTime: fulfilment === 'airport' ? arrivalTime : null,
    delivery: isDelivery ? { ...delivery, unit: delivery.unit ?? null } : null,
  };
}

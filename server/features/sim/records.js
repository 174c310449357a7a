import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { formatDeliveryAddress } from '../../../domain/address.js';
import { createNotFoundError } from '../../errors.js';

export function selectSimApplications(db) {
  return db
    .selectFrom('simApplications')
    .leftJoin('payments', 'payments.id', 'simApplications.paymentId')
    .selectAll('simApplications')
    .select(({ selectFrom }) => [
      'payments.state as paymentState',
      jsonObjectFrom(
        selectFrom('pickupPoints')
          .selectAll()
          .whereRef('pickupPoints.id', '=', 'simApplications.pickupPointId'),
      ).as('pickupPoint'),
      jsonArrayFrom(
        selectFrom('simEvents')
          .select(['simEvents.state', 'simEvents.createdAt as at'])
          .whereRef('simApplicationId', '=', 'simApplications.id')
          .orderBy('simEvents.id'),
      ).as('history'),
    ]);
}

/** Turns a row of `selectSimApplications` into the API record. */
export function presentSimApplication({ idNumberEnc, idNumberMasked, ...row }) {
  return {
    ...row,
    idNumber: idNumberMasked,
    airportTerminal: row.fulfilment === 'airport' ? row.pickupPoint.terminal : null,
    deliveryAddress: row.delivery && formatDeliveryAddress(row.delivery),
    paymentState: row.paymentState ?? 'none',
    history: row.history.map(({ state, at }) => ({ state, at: new Date(at).toISOString() })),
  };
}

/** Locks and returns the application whose columns equal `criteria`. */
export function lockSimApplication(trx, criteria) {
  return trx
    .selectFrom('simApplications')
    .selectAll()
    .where(({ and }) => and(criteria))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function updateSimApplication(trx, id, changes) {
  await trx.updateTable('simApplications').set(changes).where('id', '=', id).execute();
}

import { z } from 'zod';

import { emailField } from '../../../domain/account.js';
import { compactCode } from '../../../domain/text.js';
import { fetchPage, getCreationSortKeys } from '../../db/paging.js';

export function selectUnsettledPayments(db) {
  return db.selectFrom('payments').where('nextAttemptAt', 'is not', null);
}

export function listUnsettledPayments(db, { cursor }) {
  const query = selectUnsettledPayments(db)
    .leftJoin('users', 'users.id', 'payments.userId')
    .leftJoin('simApplications', 'simApplications.paymentId', 'payments.id')
    .leftJoin('esimOrders', 'esimOrders.paymentId', 'payments.id')
    .selectAll('payments')
    .select(['users.email', 'simApplications.id as simId', 'esimOrders.id as esimOrderId']);
  return fetchPage(query, { sortKeys: getCreationSortKeys('payments'), direction: 'asc', cursor });
}

/** The shape of the text tells which indexed column it belongs to. */
function filterBySearch(query, search) {
  const email = emailField.safeParse(search);
  if (email.success) return query.where('users.email', '=', email.data);
  if (z.guid().safeParse(search).success) return query.where('esimOrders.id', '=', search);
  return query.where('iccid', '=', compactCode(search));
}

/** Leaves out the activation code, with which anyone could install the eSIM. */
export function listEsimOrders(db, { q, cursor }) {
  const query = db
    .selectFrom('esimOrders')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .leftJoin('users', 'users.id', 'esimOrders.userId')
    .select(['esimOrders.id', 'esimOrders.createdAt', 'esimOrders.state', 'users.email'])
    .select(['countryCode', 'dataGb', 'days', 'priceKrw', 'iccid', 'usedMb', 'totalMb'])
    .select(['payments.state as paymentState', 'providerPaymentId']);
  const sortKeys = getCreationSortKeys('esimOrders');
  return fetchPage(q ? filterBySearch(query, q) : query, { sortKeys, cursor });
}

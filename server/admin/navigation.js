import { CATALOGUES } from './catalogue/definitions.js';
import { selectUnsettledPayments } from './purchases/queries.js';
import { selectFirstOpenReports } from './reports/queries.js';
import { getWageYear, hasMinimumWageForYear } from '../../domain/minimum-wage.js';

/** Counting stops past this, so that a page costs the same however long a queue grows. */
const MAX_COUNT = 99;

function countUpToLimit(db, query) {
  return db
    .selectFrom(
      query
        .select('id')
        .limit(MAX_COUNT + 1)
        .as('rows'),
    )
    .select(db.fn.countAll().as('count'));
}

function formatBadge(count) {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : count;
}

function countWaitingWork(db) {
  return db
    .selectNoFrom([
      db.selectFrom('simStateCounts').select('count').where('state', '=', 'submitted').as('sim'),
      countUpToLimit(db, selectFirstOpenReports(db)).as('reports'),
      countUpToLimit(db, selectUnsettledPayments(db)).as('payments'),
    ])
    .executeTakeFirstOrThrow();
}

/** Resolves to the sidebar's groups of links. A link's `name` is a key under `pages`. */
export async function loadNavigation({ db, now }) {
  const counts = await countWaitingWork(db);
  const setupBadge = hasMinimumWageForYear(getWageYear(now)) ? null : '!';
  return [
    [
      { name: 'sim', icon: 'hardware-chip-outline', badge: formatBadge(counts.sim) },
      { name: 'arrivals', icon: 'airplane-outline' },
      { name: 'esim-orders', icon: 'receipt-outline' },
      { name: 'payments', icon: 'card-outline', badge: formatBadge(counts.payments) },
      { name: 'reports', icon: 'flag-outline', badge: formatBadge(counts.reports) },
      { name: 'suspensions', icon: 'ban-outline' },
    ],
    [...CATALOGUES, { name: 'setup', icon: 'checkbox-outline', badge: setupBadge }],
  ];
}

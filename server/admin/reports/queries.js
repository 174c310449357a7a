import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { fetchPage, getCreationSortKeys } from '../../db/paging.js';
import { REPORT_TARGETS } from '../../features/moderation/targets.js';

const SUSPENSION_SORT_KEYS = [
  { column: 'suspendedAt', type: 'timestamp' },
  { column: 'id', type: 'uuid' },
];

function selectOpenReportsOfSameTarget(db) {
  return db
    .selectFrom('reports as sibling')
    .whereRef('sibling.targetId', '=', 'reports.targetId')
    .where('sibling.resolvedAt', 'is', null);
}

/** One row for each reported target: its oldest open report. */
export function selectFirstOpenReports(db) {
  const firstReportId = selectOpenReportsOfSameTarget(db)
    .select('sibling.id')
    .orderBy('sibling.createdAt')
    .orderBy('sibling.id')
    .limit(sql.lit(1));
  return db.selectFrom('reports').where('resolvedAt', 'is', null).where('id', '=', firstReportId);
}

/** Resolves to a page of targets, the longest waiting first, with their reasons counted. */
export function listReportedTargets(db, { cursor }) {
  const reasons = selectOpenReportsOfSameTarget(db)
    .select(['sibling.reason', db.fn.countAll().as('count')])
    .groupBy('sibling.reason')
    .orderBy('count', 'desc');
  const query = selectFirstOpenReports(db)
    .select(['id', 'createdAt', 'targetType', 'targetId'])
    .select(jsonArrayFrom(reasons).as('reasons'));
  return fetchPage(query, { sortKeys: getCreationSortKeys('reports'), direction: 'asc', cursor });
}

export function listTargetRecords(db, targetType, ids) {
  const { table, ownerColumn } = REPORT_TARGETS[targetType];
  return db
    .selectFrom(`${table} as target`)
    .leftJoin('users as owner', 'owner.id', `target.${ownerColumn}`)
    .selectAll('target')
    .select(['owner.id as ownerId', 'owner.displayName as ownerName', 'owner.email as ownerEmail'])
    .select('owner.suspendedAt as ownerSuspendedAt')
    .where('target.id', 'in', ids)
    .execute();
}

export function listSuspendedUsers(db, { cursor }) {
  const query = db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'suspendedAt'])
    .where('suspendedAt', 'is not', null);
  return fetchPage(query, { sortKeys: SUSPENSION_SORT_KEYS, cursor });
}

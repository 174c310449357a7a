import { sql } from 'kysely';

import { presentJob } from './records.js';
import { getSeoulDate } from '../../../domain/dates.js';
import { compileQuery, createPlaceholder } from '../../db/compiled-query.js';
import { buildPage, decodeCursor, getCreationSortKeys, limitToPage } from '../../db/paging.js';

const SORT_KEYS = getCreationSortKeys('jobs');

const CONDITION_BY_FILTER = {
  areas: sql`area = any(${createPlaceholder('areas')})`,
  jobTypes: sql`job_type = any(${createPlaceholder('jobTypes')})`,
  minPay: sql`hourly_pay_krw >= ${createPlaceholder('minPay')}`,
};

/** The public job list, which is the busiest read: each shape of its query is compiled once. */
export function createJobList({ db, pool, translations, getNow }) {
  const queriesByShape = new Map();

  // The page's ids come from an index alone, so the table is read for at most one page of rows.
  function buildQuery(filterNames, hasCursor) {
    const openJobIds = db
      .selectFrom('jobs')
      .select('id')
      .where('closedAt', 'is', null)
      .where('closesAt', '>=', createPlaceholder('today'))
      .where(({ and }) => and(filterNames.map((name) => CONDITION_BY_FILTER[name])));
    const cursorValues = hasCursor ? ['cursorTime', 'cursorId'].map(createPlaceholder) : null;
    const pageIds = limitToPage(openJobIds, { sortKeys: SORT_KEYS, cursorValues });

    const jobs = db
      .selectFrom('jobs')
      .selectAll()
      .where('id', '=', sql`any(array${pageIds})`);
    return limitToPage(jobs, { sortKeys: SORT_KEYS });
  }

  function findRows(values) {
    const filterNames = Object.keys(CONDITION_BY_FILTER).filter((name) => values[name]);
    const hasCursor = Boolean(values.cursorId);
    const shape = `${filterNames}:${hasCursor}`;
    if (!queriesByShape.has(shape)) {
      queriesByShape.set(shape, compileQuery(pool, buildQuery(filterNames, hasCursor)));
    }
    return queriesByShape.get(shape)(values);
  }

  return {
    async listOpenJobs(reader, { area, jobType, minPay, cursor }) {
      const now = getNow();
      const [cursorTime, cursorId] = cursor ? decodeCursor(cursor, SORT_KEYS) : [];
      const rows = await findRows({
        today: getSeoulDate(now),
        areas: area?.length > 0 ? area : null,
        jobTypes: jobType?.length > 0 ? jobType : null,
        minPay,
        cursorTime,
        cursorId,
      });

      const page = buildPage(rows, SORT_KEYS);
      for (const row of page.items) presentJob(row, now);
      await translations.attachCached('job', page.items, reader);
      return page;
    },
  };
}

import { sql } from 'kysely';

import { lockJob, presentJob, selectJobDetails } from './records.js';
import { getSeoulDate } from '../../../domain/dates.js';
import { findJobViolations, getJobStatus } from '../../../domain/jobs.js';
import { getMinimumWageKrw } from '../../../domain/minimum-wage.js';
import { fetchPage, getCreationSortKeys } from '../../db/paging.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, assertNoViolations, createNotFoundError } from '../../errors.js';
import {
  deleteTranslations,
  detectRecordLanguage,
  reviseRecord,
  UNTRANSLATED,
} from '../translation/service.js';

const SORT_KEYS = getCreationSortKeys('jobs');

/** A pin is cleared as a pair, and does not follow the post to another area. */
function getEditedPin(job, { area = job.area, lat, lng }) {
  if (lat && lng) return { lat, lng };
  const isCleared = lat === null || lng === null || area !== job.area;
  return isCleared ? { lat: null, lng: null } : {};
}

export function createJobs({ db, idempotency, rateLimits, translations, getNow }) {
  function assertValidJob(input, filledCount) {
    const now = getNow();
    const minimumWageKrw = getMinimumWageKrw(now);
    assertNoViolations(findJobViolations(input, { now, minimumWageKrw, filledCount }));
  }

  /** A post that staff took down stays readable only to its owner, its applicants and staff. */
  async function getOriginal(reader, id) {
    const row = await selectJobDetails(db, reader)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(createNotFoundError);
    const isInvolved = row.employerId === reader.id || row.myApplication !== null;
    if (row.takenDownAt && !isInvolved && reader.role !== 'operator') throw createNotFoundError();
    return presentJob(row, getNow());
  }

  async function getAsWritten(employer, id) {
    return { ...(await getOriginal(employer, id)), ...UNTRANSLATED };
  }

  /** Closes the jobs whose columns equal `criteria`. */
  async function closeMatching(executor, criteria) {
    await executor
      .updateTable('jobs')
      .set({ closedAt: getNow() })
      .where(({ and }) => and(criteria))
      .where('closedAt', 'is', null)
      .execute();
  }

  return {
    getOriginal,
    closeMatching,

    async get(reader, id) {
      return translations.attachAwaited('job', await getOriginal(reader, id), reader);
    },

    async listOwn(employer, { cursor }) {
      const query = selectJobDetails(db, employer).where('employerId', '=', employer.id);
      const page = await fetchPage(query, { sortKeys: SORT_KEYS, cursor });
      for (const row of page.items) presentJob(row, getNow());
      await translations.attachCached('job', page.items, employer);
      return page;
    },

    /** Sets `job` on each of the records from its `jobId`, with one query for all of them. */
    async attachJobs(records, reader) {
      if (records.length === 0) return;
      const jobIds = records.map(({ jobId }) => jobId);
      const rows = await db.selectFrom('jobs').selectAll().where('id', 'in', jobIds).execute();
      await translations.attachCached('job', rows, reader);
      const jobsById = new Map(rows.map((row) => [row.id, presentJob(row, getNow())]));
      for (const record of records) record.job = jobsById.get(record.jobId);
    },

    async create(employer, input, idempotencyKey) {
      await rateLimits.consume('job', employer.id);
      const request = { userId: employer.id, key: idempotencyKey, request: ['job', input] };
      const jobId = await idempotency.createOnce(request, async (trx, id) => {
        assertValidJob(input, 0);
        const sourceLang = detectRecordLanguage('job', input, employer);
        await trx
          .insertInto('jobs')
          .values({ ...input, id, employerId: employer.id, sourceLang, createdAt: getNow() })
          .execute();
      });
      return getAsWritten(employer, jobId);
    },

    async update(employer, id, changes) {
      await rateLimits.consume('job', employer.id);
      await runTransaction(db, async (trx) => {
        const job = await lockJob(trx, { id, employerId: employer.id });
        if (getJobStatus(job, getNow()) === 'closed') throw new AppError('post_closed');
        assertValidJob(changes, job.filledCount);

        const revision = await reviseRecord(trx, 'job', { record: job, changes, author: employer });
        await trx
          .updateTable('jobs')
          .set({ ...changes, ...getEditedPin(job, changes), ...revision })
          .where('id', '=', id)
          .execute();
      });
      return getAsWritten(employer, id);
    },

    async close(employer, id) {
      await closeMatching(db, { id, employerId: employer.id });
      const job = await getAsWritten(employer, id);
      if (job.employerId !== employer.id) throw createNotFoundError();
      return job;
    },

    /** Status already follows `closesAt`; this only moves expired posts out of the list indexes. */
    async closeExpired() {
      await db
        .updateTable('jobs')
        .set({ closedAt: getNow() })
        .where('closedAt', 'is', null)
        .where('closesAt', '<', getSeoulDate(getNow()))
        .execute();
    },

    /** Applicants keep the title and workplace. The description and location may identify. */
    async removeUserData(trx, userId) {
      await trx
        .updateTable('jobs')
        .set({
          description: '',
          address: null,
          lat: null,
          lng: null,
          revision: sql`revision + 1`,
          closedAt: sql`coalesce(closed_at, ${getNow()})`,
        })
        .where('employerId', '=', userId)
        .execute();
      const jobIds = trx.selectFrom('jobs').select('id').where('employerId', '=', userId);
      await deleteTranslations(trx, jobIds);
    },
  };
}

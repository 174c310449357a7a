import { sql } from 'kysely';

import {
  getApplyErrorCode,
  isApplicationPending,
  PENDING_APPLICATION_STATES,
} from '../../../domain/job-applications.js';
import { getJobStatus } from '../../../domain/jobs.js';
import { fetchPage, getCreationSortKeys } from '../../db/paging.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, createNotFoundError } from '../../errors.js';
import { lockJob } from '../jobs/records.js';
import { detectRecordLanguage } from '../translation/service.js';

const SORT_KEYS = getCreationSortKeys('applications');
const NOTICE_BY_DECISION = { accepted: 'application_accepted', rejected: 'application_rejected' };

function selectApplications(executor) {
  return executor
    .selectFrom('applications')
    .innerJoin('users', 'users.id', 'applications.applicantId')
    .selectAll('applications')
    .select('users.displayName as applicantName');
}

/** Derives `filledCount` of locked jobs from their applications, raising `slots` to fit. */
async function recountJobs(trx, jobIds) {
  const filledCount = sql`(
    select count(*) from applications where job_id = jobs.id and state = 'accepted'
  )`;
  await trx
    .updateTable('jobs')
    .set({ filledCount, slots: sql`greatest(slots, ${filledCount})` })
    .where('id', '=', sql`any(${jobIds})`)
    .execute();
}

export function createApplications({
  db,
  idempotency,
  rateLimits,
  notices,
  translations,
  jobs,
  chats,
  getNow,
}) {
  function getOriginal(reader, id, executor = db) {
    return selectApplications(executor)
      .innerJoin('jobs', 'jobs.id', 'applications.jobId')
      .where('applications.id', '=', id)
      .where(({ or }) => or({ applicantId: reader.id, employerId: reader.id }))
      .executeTakeFirstOrThrow(createNotFoundError);
  }

  async function attachDetails(applications, reader) {
    await translations.attachCached('application', applications, reader);
    await jobs.attachJobs(applications, reader);
  }

  async function getApplication(reader, id) {
    const application = await getOriginal(reader, id);
    await attachDetails([application], reader);
    return application;
  }

  async function listPage(query, reader, cursor) {
    const page = await fetchPage(query, { sortKeys: SORT_KEYS, cursor });
    await attachDetails(page.items, reader);
    return page;
  }

  async function insertApplication(trx, { id, user, jobId, input }) {
    const job = await lockJob(trx, { id: jobId });
    const status = getJobStatus(job, getNow());
    const existing = await selectApplications(trx)
      .where(({ and }) => and({ jobId, applicantId: user.id }))
      .where('state', '<>', 'withdrawn')
      .executeTakeFirst();
    const errorCode = existing ? 'already_applied' : getApplyErrorCode(status, user);
    if (errorCode) throw new AppError(errorCode);

    await trx
      .insertInto('applications')
      .values({
        id,
        jobId,
        applicantId: user.id,
        channelId: await chats.openChannel(trx, job, user.id),
        message: input.message,
        sourceLang: detectRecordLanguage('application', input, user),
        sharePhone: input.sharePhone,
        phone: input.sharePhone ? input.phone : null,
        viaPremium: status === 'full',
        createdAt: getNow(),
        updatedAt: getNow(),
      })
      .execute();
    await notices.send(trx, job.employerId, 'application_received', { title: job.title });
  }

  /** Ends a pending application. Repeating the same move changes nothing and succeeds. */
  async function finishApplication({ user, id, changes }, notify) {
    await runTransaction(db, async (trx) => {
      const { jobId } = await getOriginal(user, id, trx);
      const job = await lockJob(trx, { id: jobId });
      // Read again, because the state may have changed before the job was locked.
      const application = await getOriginal(user, id, trx);
      if (application.state === changes.state) return;
      if (!isApplicationPending(application)) throw new AppError('illegal_move');

      await trx
        .updateTable('applications')
        .set({ ...changes, updatedAt: getNow() })
        .where('id', '=', id)
        .execute();
      await recountJobs(trx, [jobId]);
      await notify(trx, job, application);
    });
    return getApplication(user, id);
  }

  async function markViewed(trx, employer, jobId) {
    await lockJob(trx, { id: jobId, employerId: employer.id });
    const viewed = await trx
      .updateTable('applications')
      .set({ state: 'viewed', updatedAt: getNow() })
      .where(({ and }) => and({ jobId, state: 'submitted' }))
      .returning('applicantId')
      .execute();
    for (const { applicantId } of viewed) notices.sendRefresh(trx, applicantId);
  }

  return {
    getOriginal,

    listOwn(user, { cursor }) {
      return listPage(selectApplications(db).where('applicantId', '=', user.id), user, cursor);
    },

    /** Opening the list marks every submitted application of the job as viewed. */
    async listForJob(employer, jobId, { filter = 'all', cursor }) {
      await runTransaction(db, (trx) => markViewed(trx, employer, jobId));
      const states = filter === 'pending' ? PENDING_APPLICATION_STATES : [filter];
      const query = selectApplications(db)
        .where('jobId', '=', jobId)
        .$if(filter !== 'all', (applications) => applications.where('state', 'in', states));
      return listPage(query, employer, cursor);
    },

    async apply(user, jobId, input, idempotencyKey) {
      await rateLimits.consume('application', user.id);
      const applicationId = await idempotency.createOnce(
        { userId: user.id, key: idempotencyKey, request: ['application', jobId, input] },
        (trx, id) => insertApplication(trx, { id, user, jobId, input }),
      );
      return getApplication(user, applicationId);
    },

    /** `state` is 'accepted' or 'rejected'. */
    decide(employer, id, state) {
      return finishApplication(
        { user: employer, id, changes: { state } },
        (trx, job, { applicantId }) =>
          notices.send(trx, applicantId, NOTICE_BY_DECISION[state], { title: job.title }),
      );
    },

    withdraw(applicant, id) {
      const changes = { state: 'withdrawn', phone: null };
      return finishApplication({ user: applicant, id, changes }, (trx, job) =>
        notices.sendRefresh(trx, job.employerId),
      );
    },

    async removeUserData(trx, userId) {
      const applications = trx.selectFrom('applications').where('applicantId', '=', userId);
      const lockedJobs = await trx
        .selectFrom('jobs')
        .select('id')
        .where('id', 'in', applications.select('jobId'))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      await trx.deleteFrom('applications').where('applicantId', '=', userId).execute();
      const jobIds = lockedJobs.map(({ id }) => id);
      await recountJobs(trx, jobIds);
    },
  };
}

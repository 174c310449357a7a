import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { AREA_BY_ID } from '../../../domain/areas.js';
import { PENDING_APPLICATION_STATES } from '../../../domain/job-applications.js';
import { getJobStatus } from '../../../domain/jobs.js';
import { createNotFoundError } from '../../errors.js';

/** Adds the derived fields to a row of `jobs`, in place. */
export function presentJob(row, now) {
  const isLocationApproximate = row.lat === null;
  const { lat, lng } = isLocationApproximate ? AREA_BY_ID[row.area] : row;
  return Object.assign(row, { lat, lng, isLocationApproximate, status: getJobStatus(row, now) });
}

/** Selects jobs with the reader's own application, and with applicant counts on their own jobs. */
export function selectJobDetails(db, reader) {
  const applications = db.selectFrom('applications').whereRef('jobId', '=', 'jobs.id');
  const countStates = (states) => db.fn.countAll().filterWhere('state', 'in', states);

  const myApplication = jsonObjectFrom(
    applications
      .select(['applications.id', 'state', 'channelId'])
      .where('applicantId', '=', reader.id)
      .where('state', '<>', 'withdrawn'),
  );
  const applicantCounts = jsonObjectFrom(
    applications.select([
      db.fn.countAll().as('all'),
      countStates(['submitted']).as('new'),
      countStates(PENDING_APPLICATION_STATES).as('pending'),
      countStates(['accepted']).as('accepted'),
      countStates(['rejected']).as('rejected'),
    ]),
  );

  return db
    .selectFrom('jobs')
    .selectAll()
    .select([
      myApplication.as('myApplication'),
      sql`case when employer_id = ${reader.id} then ${applicantCounts} end`.as('applicantCounts'),
    ]);
}

/** Locks the job whose columns equal `criteria`. Always lock a job before its applications. */
export function lockJob(trx, criteria) {
  return trx
    .selectFrom('jobs')
    .selectAll()
    .where(({ and }) => and(criteria))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

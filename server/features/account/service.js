import { sql } from 'kysely';

import { USER_COLUMNS } from './schemas.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, createFieldError } from '../../errors.js';

/** Serializes changes that concern one user, and returns the user as now stored. */
export function lockUser(trx, userId) {
  return trx
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new AppError('unauthorized'));
}

export function createAccount({ db, getNow }) {
  return {
    /** Choosing a role finishes the first sign-in, which is when the terms are accepted. */
    updateProfile({ id }, changes) {
      return runTransaction(db, async (trx) => {
        const user = await lockUser(trx, id);
        const { role, language, displayName } = { ...user, ...changes };
        if (user.role && role !== user.role) throw createFieldError('role', 'roleAlreadySet');
        if (role && !displayName) throw createFieldError('displayName', 'required');

        const termsAcceptedAt = role === user.role ? user.termsAcceptedAt : getNow();
        return trx
          .updateTable('users')
          .set({ role, language, displayName, termsAcceptedAt })
          .where('id', '=', id)
          .returning(USER_COLUMNS)
          .executeTakeFirstOrThrow();
      });
    },

    async getSummary({ id }) {
      const { rows } = await sql`
        select
          (select count(*) from applications where applicant_id = ${id}) as application_count,
          (select count(*) from applications where applicant_id = ${id} and state = 'accepted')
            as accepted_application_count,
          (select coalesce(sum(unread_count), 0) from chat_members
            where user_id = ${id} and unread_count > 0) as unread_message_count,
          (select state from sim_applications where user_id = ${id}
            order by created_at desc, id desc limit 1) as sim_state,
          (select count(*) from esim_orders where user_id = ${id} and state <> 'failed')
            as esim_count,
          (select count(*) from esim_orders
            where user_id = ${id} and state = 'active' and expires_at > ${getNow()})
            as active_esim_count,
          (select count(*) from posts where author_id = ${id}) as post_count,
          (select count(*) from jobs where employer_id = ${id}) as job_post_count,
          (select count(*) from applications join jobs on jobs.id = job_id
            where employer_id = ${id} and state = 'submitted') as new_applicant_count
      `.execute(db);
      return rows[0];
    },
  };
}

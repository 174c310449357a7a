import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../errors.js';

export function createAccountDeletion({
  db,
  sessions,
  signInCodes,
  simApplications,
  esimOrders,
  applications,
  jobs,
  chats,
  reports,
}) {
  return {
    /** Posts, comments, photos, translations, blocks and unsent mail go with the user's row. */
    async deleteAccount({ id, email, role }) {
      if (role === 'operator') throw new AppError('forbidden');

      await runTransaction(db, async (trx) => {
        // Holds back every concurrent insert that references the user.
        await trx.selectFrom('users').select('id').where('id', '=', id).forUpdate().execute();

        for (const service of [applications, jobs, chats, reports, esimOrders, simApplications]) {
          await service.removeUserData(trx, id);
        }
        await signInCodes.deleteForEmail(trx, email);
        await sessions.revokeAll(trx, id);
        await trx.deleteFrom('users').where('id', '=', id).execute();
      });
    },
  };
}

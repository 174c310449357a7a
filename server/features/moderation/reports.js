import { lockTarget, REPORT_TARGETS, updateTarget } from './targets.js';
import { REPORT_HIDE_THRESHOLD, REPORT_REASONS } from '../../../domain/reports.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../errors.js';

async function countOpenReports(trx, targetId) {
  const { count } = await trx
    .selectFrom('reports')
    .select(trx.fn.countAll().as('count'))
    .where('targetId', '=', targetId)
    .where('resolvedAt', 'is', null)
    // Otherwise one person could report, delete their account, join again and count twice.
    .where('reporterId', 'is not', null)
    .executeTakeFirstOrThrow();
  return count;
}

export function createReports({ db, rateLimits, notices, getNow }) {
  /**
   * A person has one report per target. Repeating it reopens a report on a job or a user, but not
   * one on restored content, which takes new reporters to hide again.
   */
  function upsertReport(trx, reporter, input) {
    const { canBeHidden } = REPORT_TARGETS[input.targetType];
    const changes = { reason: input.reason, ...(!canBeHidden && { resolvedAt: null }) };
    return trx
      .insertInto('reports')
      .values({ ...input, reporterId: reporter.id, createdAt: getNow() })
      .onConflict((conflict) => conflict.columns(['targetId', 'reporterId']).doUpdateSet(changes))
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  return {
    async create(reporter, input) {
      await rateLimits.consume('report', reporter.id);
      return runTransaction(db, async (trx) => {
        const { ownerId, hidden } = await lockTarget(trx, input);
        if (ownerId === reporter.id) {
          throw new AppError('invalid', { messageKey: 'cannot_report_self' });
        }
        const report = await upsertReport(trx, reporter, input);

        const isShown = REPORT_TARGETS[input.targetType].canBeHidden && !hidden;
        if (isShown && (await countOpenReports(trx, input.targetId)) >= REPORT_HIDE_THRESHOLD) {
          await updateTarget(trx, input, { hidden: true });
          notices.sendRefresh(trx, ownerId);
        }
        return report;
      });
    },

    /** The reports stay in the review queue, without any text that the reporter wrote. */
    async removeUserData(trx, userId) {
      await trx
        .updateTable('reports')
        .set({ reason: 'other' })
        .where('reporterId', '=', userId)
        .where('reason', 'not in', REPORT_REASONS)
        .execute();
    },
  };
}

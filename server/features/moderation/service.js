import { lockTarget, REPORT_TARGETS, updateTarget } from './targets.js';
import { AppError } from '../../errors.js';

function assertIsContent({ targetType }) {
  if (!REPORT_TARGETS[targetType].canBeHidden) throw new AppError('illegal_move');
}

/** Operators' decisions. A `target` is `{ targetType, targetId }`. */
export function createModeration({ auditLog, notices, sessions, jobs, getNow }) {
  /** Applies a decision to the locked target, and resolves the target's open reports. */
  function decide({ operator, action, target }, applyDecision) {
    const { targetId } = target;
    return auditLog.runAction({ operator, action, targetId }, async (trx) => {
      await applyDecision(trx, await lockTarget(trx, target));
      await trx
        .updateTable('reports')
        .set({ resolvedAt: getNow() })
        .where('targetId', '=', targetId)
        .where('resolvedAt', 'is', null)
        .execute();
    });
  }

  /** Finds nothing wrong with the target, and shows it again if the reports had hidden it. */
  function clearTarget(operator, action, target) {
    return decide({ operator, action, target }, async (trx, { hidden, ownerId }) => {
      if (!hidden) return;
      await updateTarget(trx, target, { hidden: false });
      await notices.send(trx, ownerId, 'content_restored');
    });
  }

  return {
    restoreContent: (operator, target) => clearTarget(operator, 'restore_content', target),
    dismissReports: (operator, target) => clearTarget(operator, 'dismiss_reports', target),

    removeContent(operator, target) {
      return decide(
        { operator, action: 'remove_content', target },
        async (trx, { id, ownerId }) => {
          assertIsContent(target);
          await trx
            .deleteFrom(REPORT_TARGETS[target.targetType].table)
            .where('id', '=', id)
            .execute();
          await notices.send(trx, ownerId, 'content_removed');
        },
      );
    },

    takeDownJob(operator, jobId) {
      const target = { targetType: 'job', targetId: jobId };
      return decide({ operator, action: 'take_down_job', target }, async (trx, job) => {
        if (job.takenDownAt) return;
        await updateTarget(trx, target, { takenDownAt: getNow() });
        await jobs.closeMatching(trx, { id: jobId });
        await notices.send(trx, job.employerId, 'job_taken_down', { title: job.title });
      });
    },

    /** Signs the user out everywhere and closes their job posts, which nobody could answer. */
    suspendUser(operator, userId) {
      const target = { targetType: 'user', targetId: userId };
      return decide({ operator, action: 'suspend_user', target }, async (trx, user) => {
        if (user.role === 'operator') {
          throw new AppError('illegal_move', { messageKey: 'cannot_suspend_operator' });
        }
        await updateTarget(trx, target, { suspendedAt: user.suspendedAt ?? getNow() });
        await jobs.closeMatching(trx, { employerId: userId });
        await sessions.revokeAll(trx, userId);
      });
    },

    unsuspendUser(operator, userId) {
      const target = { targetType: 'user', targetId: userId };
      return auditLog.runAction({ operator, action: 'unsuspend_user', ...target }, async (trx) => {
        await lockTarget(trx, target);
        await updateTarget(trx, target, { suspendedAt: null });
      });
    },
  };
}

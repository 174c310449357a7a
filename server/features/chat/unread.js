import { sql } from 'kysely';

import { lockOwnChannel } from './membership.js';
import { MINUTE_MS } from '../../../domain/dates.js';
import { runAfterCommit, runTransaction } from '../../db/transaction.js';

const REMINDER_DELAY_MS = 15 * MINUTE_MS;

/** Only the first unread message schedules a reminder, so a run of them causes one e-mail. */
export async function recordUnreadMessage(trx, { channelId, senderId, createdAt }) {
  const isRecipient = sql`user_id <> ${senderId}`;
  const remindAt = new Date(Date.parse(createdAt) + REMINDER_DELAY_MS);
  await trx
    .updateTable('chatMembers')
    .set({
      activeAt: createdAt,
      unreadCount: sql`unread_count + (${isRecipient})::integer`,
      remindAt: sql`case when ${isRecipient} and unread_count = 0 then ${remindAt} else remind_at end`,
    })
    .where('channelId', '=', channelId)
    .execute();
}

export function createUnreadMessages({ db, realtime, notices, getNow }) {
  return {
    /** Marks everything in the channel as read, and resolves to the last `seq`. */
    markRead(user, channelId) {
      return runTransaction(db, async (trx) => {
        const { id, applicantId, employerId, lastSeq } = await lockOwnChannel(trx, user, channelId);
        await trx
          .updateTable('chatMembers')
          .set({ readSeq: lastSeq, unreadCount: 0, remindAt: null })
          .where(({ and }) => and({ channelId, userId: user.id }))
          .execute();

        const event = { channelId: id, userId: user.id, seq: lastSeq };
        for (const partyId of [applicantId, employerId].filter(Boolean)) {
          runAfterCommit(trx, () => realtime.emitToUser(partyId, 'read', event));
        }
        return lastSeq;
      });
    },

    queueReminders() {
      return runTransaction(db, async (trx) => {
        const members = await trx
          .updateTable('chatMembers')
          .set({ remindAt: null })
          .where('remindAt', '<=', getNow())
          .returning('userId')
          .execute();
        for (const userId of new Set(members.map((member) => member.userId))) {
          await notices.queueMail(trx, userId, 'unread_messages');
        }
      });
    },
  };
}

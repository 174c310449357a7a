import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { getPeerId } from './membership.js';
import { fetchPage } from '../../db/paging.js';
import { createNotFoundError } from '../../errors.js';
import { hasBlocked } from '../moderation/blocks.js';
import { deleteTranslations } from '../translation/service.js';

const SORT_KEYS = [
  { column: 'me.activeAt', type: 'timestamp' },
  { column: 'me.channelId', type: 'uuid' },
];

function selectChats(db, user) {
  const peerId = sql.ref('peer.userId');
  return db
    .selectFrom('chatMembers as me')
    .innerJoin('chatChannels', 'chatChannels.id', 'me.channelId')
    .leftJoin('chatMembers as peer', (join) =>
      join.onRef('peer.channelId', '=', 'me.channelId').on('peer.userId', '<>', user.id),
    )
    .selectAll('chatChannels')
    .select(({ selectFrom, fn }) => [
      'me.channelId',
      'me.activeAt',
      'me.unreadCount',
      fn.coalesce('peer.readSeq', sql.lit(0)).as('peerReadSeq'),
      hasBlocked(user.id, peerId).as('isBlockedByMe'),
      hasBlocked(peerId, user.id).as('isBlockedByPeer'),
      jsonObjectFrom(
        selectFrom('users').select(['id', 'displayName']).where('users.id', '=', peerId),
      ).as('peer'),
      jsonObjectFrom(
        selectFrom('messages')
          .selectAll()
          .whereRef('messages.channelId', '=', 'me.channelId')
          .whereRef('seq', '=', 'chatChannels.lastSeq'),
      ).as('lastMessage'),
      selectFrom('applications')
        .select('state')
        .whereRef('applications.channelId', '=', 'me.channelId')
        .orderBy('createdAt', 'desc')
        .limit(1)
        .as('applicationState'),
    ])
    .where('me.userId', '=', user.id);
}

function presentChat({ lastMessage, ...row }) {
  return {
    ...row,
    // A timestamp inside JSON does not pass through the driver's parser.
    lastMessage: lastMessage && { ...lastMessage, createdAt: row.lastMessageAt },
    isClosed: row.peer === null || row.isBlockedByMe || row.isBlockedByPeer,
  };
}

export function createChats({ db, jobs, notices, translations, getNow }) {
  async function presentChats(rows, reader) {
    const chats = rows.map(presentChat);
    const lastMessages = chats.map(({ lastMessage }) => lastMessage).filter(Boolean);
    await translations.attachCached('message', lastMessages, reader);
    await jobs.attachJobs(chats, reader);
    return chats;
  }

  return {
    async list(user, { cursor }) {
      const page = await fetchPage(selectChats(db, user), { sortKeys: SORT_KEYS, cursor });
      return { ...page, items: await presentChats(page.items, user) };
    },

    async get(user, id) {
      const row = await selectChats(db, user)
        .where('me.channelId', '=', id)
        .executeTakeFirstOrThrow(createNotFoundError);
      const [chat] = await presentChats([row], user);
      return chat;
    },

    /** Resolves to the id of the applicant's one channel for `job`, creating it the first time. */
    async openChannel(trx, { id: jobId, employerId }, applicantId) {
      const { id: channelId } = await trx
        .insertInto('chatChannels')
        .values({ jobId, applicantId, employerId })
        .onConflict((conflict) =>
          conflict.columns(['applicantId', 'jobId']).doUpdateSet({ employerId }),
        )
        .returning('id')
        .executeTakeFirstOrThrow();

      const activeAt = getNow();
      await trx
        .insertInto('chatMembers')
        .values([applicantId, employerId].map((userId) => ({ channelId, userId, activeAt })))
        .onConflict((conflict) =>
          conflict.columns(['channelId', 'userId']).doUpdateSet({ activeAt }),
        )
        .execute();
      return channelId;
    },

    /** The other party keeps a read-only thread, without the user's name and photos. */
    async removeUserData(trx, userId) {
      const channels = await trx
        .selectFrom('chatChannels')
        .selectAll()
        .where(({ or }) => or({ applicantId: userId, employerId: userId }))
        .forNoKeyUpdate()
        .execute();
      const peerIds = new Set(channels.map((channel) => getPeerId(channel, userId)));
      for (const peerId of peerIds) notices.sendRefresh(trx, peerId);

      const messageIds = trx.selectFrom('messages').select('id').where('senderId', '=', userId);
      await deleteTranslations(trx, messageIds);
      await trx
        .updateTable('messages')
        .set({ senderId: null, imageUrl: null })
        .where('senderId', '=', userId)
        .execute();
    },
  };
}

import { sql } from 'kysely';

import { getOwnChannel, getPeerId, lockOwnChannel } from './membership.js';
import { messageReplySchema } from './schemas.js';
import { recordUnreadMessage } from './unread.js';
import { fetchPage } from '../../db/paging.js';
import { runAfterCommit, runTransaction } from '../../db/transaction.js';
import { AppError, createNotFoundError } from '../../errors.js';
import { hasBlocked } from '../moderation/blocks.js';
import { detectRecordLanguage } from '../translation/service.js';
import { attachPhotos } from '../uploads/attachments.js';

const SORT_KEYS = [{ column: 'seq', type: 'integer' }];

// Marks a cursor that continues oldest first, so that it works without `afterSeq`.
const ASCENDING_PREFIX = 'after.';

function getReachablePeer(trx, channel, sender) {
  const peerId = sql.ref('users.id');
  return trx
    .selectFrom('users')
    .select(['id', 'language'])
    .where('id', '=', getPeerId(channel, sender.id))
    .where(({ not }) => not(hasBlocked(sender.id, peerId)))
    .where(({ not }) => not(hasBlocked(peerId, sender.id)))
    .executeTakeFirstOrThrow(() => new AppError('chat_closed'));
}

export function createMessages({ db, realtime, rateLimits, translations, getNow }) {
  async function insertMessage(trx, { channel, sender, input }) {
    const message = await trx
      .insertInto('messages')
      .values({
        ...input,
        senderId: sender.id,
        seq: channel.lastSeq + 1,
        sourceLang: detectRecordLanguage('message', input, sender),
        createdAt: getNow(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await trx
      .updateTable('chatChannels')
      .set({ lastSeq: message.seq, lastMessageAt: message.createdAt })
      .where('id', '=', channel.id)
      .execute();
    await recordUnreadMessage(trx, message);
    return message;
  }

  function emitMessage(message, reader) {
    const state = translations.getInitialState('message', message, reader);
    realtime.emitToUser(reader.id, 'message', messageReplySchema.parse({ ...message, ...state }));
  }

  return {
    async getOriginal(reader, id) {
      const message = await db
        .selectFrom('messages')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(createNotFoundError);
      await getOwnChannel(db, reader, message.channelId);
      return message;
    },

    async getLastSeq(reader, channelId) {
      const { lastSeq } = await getOwnChannel(db, reader, channelId);
      return lastSeq;
    },

    /** Newest first, or oldest first when catching up from `afterSeq`. */
    async list(reader, channelId, { afterSeq, cursor = '' }) {
      await getOwnChannel(db, reader, channelId);
      const isAscending = Number.isInteger(afterSeq) || cursor.startsWith(ASCENDING_PREFIX);
      const query = db
        .selectFrom('messages')
        .selectAll()
        .where('channelId', '=', channelId)
        .where('seq', '>', afterSeq ?? 0);
      const { items, nextCursor } = await fetchPage(query, {
        sortKeys: SORT_KEYS,
        direction: isAscending ? 'asc' : 'desc',
        cursor: cursor.replace(ASCENDING_PREFIX, ''),
      });
      return {
        items: await translations.attachCached('message', items, reader),
        nextCursor: nextCursor && isAscending ? ASCENDING_PREFIX + nextCursor : nextCursor,
      };
    },

    /** Stores and delivers a message. A repeated `clientId` resolves to the first message. */
    async send(sender, input) {
      const { channelId, clientId, imageUrl } = input;
      await rateLimits.consume('message', sender.id);

      return runTransaction(db, async (trx) => {
        const channel = await lockOwnChannel(trx, sender, channelId);
        const stored = await trx
          .selectFrom('messages')
          .selectAll()
          .where(({ and }) => and({ senderId: sender.id, channelId, clientId }))
          .executeTakeFirst();
        if (stored) return stored;

        const peer = await getReachablePeer(trx, channel, sender);
        if (imageUrl) {
          const photos = { ownerId: sender.id, urls: [imageUrl], field: 'imageUrl' };
          await attachPhotos(trx, photos, { channelId });
        }
        const message = await insertMessage(trx, { channel, sender, input });
        runAfterCommit(trx, () => [peer, sender].forEach((reader) => emitMessage(message, reader)));
        return message;
      });
    },
  };
}

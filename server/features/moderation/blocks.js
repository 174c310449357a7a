import { sql } from 'kysely';

import { fetchPage } from '../../db/paging.js';
import { AppError, createNotFoundError } from '../../errors.js';

const SORT_KEYS = [
  { column: 'blocks.createdAt', type: 'timestamp' },
  { column: 'users.id', type: 'uuid' },
];

/** An SQL condition. Each argument is a user id or a column reference. */
export function hasBlocked(blockerId, blockedId) {
  return sql`exists (
    select from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}
  )`;
}

export function createBlocks({ db, rateLimits, getNow }) {
  function selectBlockedUsers(blocker) {
    return db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select(['users.id', 'users.displayName', 'blocks.createdAt'])
      .where('blockerId', '=', blocker.id);
  }

  return {
    list(blocker, { cursor }) {
      return fetchPage(selectBlockedUsers(blocker), { sortKeys: SORT_KEYS, cursor });
    },

    async create(blocker, blockedId) {
      if (blockedId === blocker.id) {
        throw new AppError('invalid', { messageKey: 'cannot_block_self' });
      }
      await rateLimits.consume('block', blocker.id);
      await db
        .insertInto('blocks')
        .values({ blockerId: blocker.id, blockedId, createdAt: getNow() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return selectBlockedUsers(blocker)
        .where('blockedId', '=', blockedId)
        .executeTakeFirstOrThrow(createNotFoundError);
    },

    async delete(blocker, blockedId) {
      await db
        .deleteFrom('blocks')
        .where(({ and }) => and({ blockerId: blocker.id, blockedId }))
        .execute();
    },
  };
}

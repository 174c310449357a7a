import { createNotFoundError } from '../../errors.js';

function selectOwnChannel(executor, user, channelId) {
  return executor
    .selectFrom('chatChannels')
    .selectAll()
    .where('id', '=', channelId)
    .where(({ or }) => or({ applicantId: user.id, employerId: user.id }));
}

/** Rejects with `not_found` unless `user` is one of the channel's two parties. */
export function getOwnChannel(db, user, channelId) {
  return selectOwnChannel(db, user, channelId).executeTakeFirstOrThrow(createNotFoundError);
}

/** Like `getOwnChannel`. The lock orders the channel's messages and read marks. */
export function lockOwnChannel(trx, user, channelId) {
  return selectOwnChannel(trx, user, channelId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Returns null when the other party has deleted their account. */
export function getPeerId({ applicantId, employerId }, userId) {
  return applicantId === userId ? employerId : applicantId;
}

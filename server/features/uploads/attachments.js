import { sql } from 'kysely';

import { createFieldError } from '../../errors.js';

const URL_PREFIX = '/uploads/';

export function getUploadUrl(uploadId) {
  return URL_PREFIX + uploadId;
}

function getUploadId(url) {
  return url.slice(URL_PREFIX.length);
}

/**
 * Ties uploads to a post or a chat. Each must be the owner's, and unused anywhere else.
 * @param {{ ownerId: string, urls: string[], field: string }} photos `urls` must be distinct.
 * @param {{ postId: string } | { channelId: string }} target
 */
export async function attachPhotos(trx, { ownerId, urls, field }, target) {
  if (urls.length === 0) return;
  const [targetId] = Object.values(target);
  const { numUpdatedRows } = await trx
    .updateTable('uploads')
    .set(target)
    .where('id', 'in', urls.map(getUploadId))
    .where('ownerId', '=', ownerId)
    .where(sql`coalesce(post_id, channel_id, ${targetId})`, '=', targetId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows < urls.length) throw createFieldError(field, 'photoUnavailable');
}

/** Makes a post's photos unused again, so that those not attached anew are swept. */
export async function detachPostPhotos(trx, postId) {
  await trx.updateTable('uploads').set({ postId: null }).where('postId', '=', postId).execute();
}

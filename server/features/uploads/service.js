import pLimit from 'p-limit';

import { getUploadUrl } from './attachments.js';
import { processPhoto } from './process-photo.js';
import { DAY_MS } from '../../../domain/dates.js';
import { AppError, createNotFoundError } from '../../errors.js';
import { isVisibleTo } from '../community/visibility.js';

const UNUSED_UPLOAD_TTL_MS = 7 * DAY_MS;

// A decoded photo can take hundreds of megabytes.
const MAX_PARALLEL_PHOTOS = 2;
const MAX_QUEUED_PHOTOS = 64;

export function createUploads({ db, rateLimits, getNow }) {
  const limitPhotos = pLimit(MAX_PARALLEL_PHOTOS);

  return {
    async create(owner, photo) {
      await rateLimits.consume('upload', owner.id);
      if (limitPhotos.pendingCount >= MAX_QUEUED_PHOTOS) throw new AppError('unavailable');

      const { image, thumbnail } = await limitPhotos(processPhoto, photo);
      const { id } = await db
        .insertInto('uploads')
        .values({ ownerId: owner.id, image, thumbnail, createdAt: getNow() })
        .returning('id')
        .executeTakeFirstOrThrow();
      return { url: getUploadUrl(id) };
    },

    /** A photo is visible to its owner, and to whoever may read its post or its chat. */
    async getPhoto(reader, id, size) {
      const visiblePost = db
        .selectFrom('posts')
        .whereRef('posts.id', '=', 'uploads.postId')
        .where(isVisibleTo(reader, 'posts'));
      const ownChat = db
        .selectFrom('chatMembers')
        .whereRef('chatMembers.channelId', '=', 'uploads.channelId')
        .where('userId', '=', reader.id);

      const { jpeg } = await db
        .selectFrom('uploads')
        .select(size === 'thumbnail' ? 'thumbnail as jpeg' : 'image as jpeg')
        .where('id', '=', id)
        .where(({ eb, or, exists }) =>
          or([eb('ownerId', '=', reader.id), exists(visiblePost), exists(ownChat)]),
        )
        .executeTakeFirstOrThrow(createNotFoundError);
      return jpeg;
    },

    async deleteUnused() {
      await db
        .deleteFrom('uploads')
        .where('postId', 'is', null)
        .where('channelId', 'is', null)
        .where('createdAt', '<', new Date(getNow() - UNUSED_UPLOAD_TTL_MS))
        .execute();
    },
  };
}

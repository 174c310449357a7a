import { isVisibleTo } from './visibility.js';
import { fetchPage, getCreationSortKeys } from '../../db/paging.js';
import { createNotFoundError } from '../../errors.js';
import { hasBlocked } from '../moderation/blocks.js';
import { detectRecordLanguage, UNTRANSLATED } from '../translation/service.js';

const SORT_KEYS = getCreationSortKeys('comments');

function selectComments(db, reader) {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select('users.displayName as authorName')
    .where(isVisibleTo(reader, 'comments'));
}

function getVisiblePost(executor, reader, postId) {
  return executor
    .selectFrom('posts')
    .select(({ ref }) => [
      'authorId',
      'title',
      hasBlocked(ref('posts.authorId'), reader.id).as('isReaderBlocked'),
    ])
    .where('id', '=', postId)
    .where(isVisibleTo(reader, 'posts'))
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function createComments({ db, idempotency, rateLimits, notices, translations, getNow }) {
  async function getOriginal(reader, id) {
    const comment = await selectComments(db, reader)
      .where('comments.id', '=', id)
      .executeTakeFirstOrThrow(createNotFoundError);
    await getVisiblePost(db, reader, comment.postId);
    return comment;
  }

  async function insertComment(trx, { id, author, postId, input }) {
    const post = await getVisiblePost(trx, author, postId);
    const sourceLang = detectRecordLanguage('comment', input, author);
    await trx
      .insertInto('comments')
      .values({ ...input, id, postId, authorId: author.id, sourceLang, createdAt: getNow() })
      .execute();
    if (post.authorId !== author.id && !post.isReaderBlocked) {
      await notices.send(trx, post.authorId, 'comment_received', { title: post.title });
    }
  }

  return {
    getOriginal,

    async list(reader, postId, { cursor }) {
      await getVisiblePost(db, reader, postId);
      const query = selectComments(db, reader).where('postId', '=', postId);
      const page = await fetchPage(query, { sortKeys: SORT_KEYS, direction: 'asc', cursor });
      await translations.attachCached('comment', page.items, reader);
      return page;
    },

    async create(author, postId, input, idempotencyKey) {
      await rateLimits.consume('comment', author.id);
      const commentId = await idempotency.createOnce(
        { userId: author.id, key: idempotencyKey, request: ['comment', postId, input] },
        (trx, id) => insertComment(trx, { id, author, postId, input }),
      );
      return { ...(await getOriginal(author, commentId)), ...UNTRANSLATED };
    },

    async delete(author, id) {
      await db
        .deleteFrom('comments')
        .where(({ and }) => and({ id, authorId: author.id }))
        .returning('id')
        .executeTakeFirstOrThrow(createNotFoundError);
    },
  };
}

import { isVisibleTo } from './visibility.js';
import { findPostViolations } from '../../../domain/posts.js';
import { fetchPage, getCreationSortKeys } from '../../db/paging.js';
import { runTransaction } from '../../db/transaction.js';
import { assertNoViolations, createNotFoundError } from '../../errors.js';
import { detectRecordLanguage, reviseRecord, UNTRANSLATED } from '../translation/service.js';
import { attachPhotos, detachPostPhotos } from '../uploads/attachments.js';

const SORT_KEYS = getCreationSortKeys('posts');

function selectPosts(db, reader) {
  const commentCount = db
    .selectFrom('comments')
    .select(db.fn.countAll().as('count'))
    .whereRef('postId', '=', 'posts.id')
    .where(isVisibleTo(reader, 'comments'));
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .selectAll('posts')
    .select(['users.displayName as authorName', commentCount.as('commentCount')])
    .where(isVisibleTo(reader, 'posts'));
}

function attachPostPhotos(trx, author, postId, urls = []) {
  return attachPhotos(trx, { ownerId: author.id, urls, field: 'photoUrls' }, { postId });
}

export function createPosts({ db, idempotency, rateLimits, translations, getNow }) {
  function getOriginal(reader, id) {
    return selectPosts(db, reader)
      .where('posts.id', '=', id)
      .executeTakeFirstOrThrow(createNotFoundError);
  }

  async function getAsWritten(author, id) {
    return { ...(await getOriginal(author, id)), ...UNTRANSLATED };
  }

  async function listPage(query, reader, cursor) {
    const page = await fetchPage(query, { sortKeys: SORT_KEYS, cursor });
    await translations.attachCached('post', page.items, reader);
    return page;
  }

  return {
    getOriginal,

    async get(reader, id) {
      return translations.attachAwaited('post', await getOriginal(reader, id), reader);
    },

    list(reader, { board, cursor }) {
      const query = selectPosts(db, reader)
        .where('posts.hidden', '=', false)
        .$if(Boolean(board), (posts) => posts.where('board', '=', board));
      return listPage(query, reader, cursor);
    },

    listOwn(author, { cursor }) {
      return listPage(selectPosts(db, author).where('authorId', '=', author.id), author, cursor);
    },

    async create(author, input, idempotencyKey) {
      await rateLimits.consume('post', author.id);
      const request = { userId: author.id, key: idempotencyKey, request: ['post', input] };
      const postId = await idempotency.createOnce(request, async (trx, id) => {
        const now = getNow();
        const sourceLang = input.sourceLang ?? detectRecordLanguage('post', input, author);
        await trx
          .insertInto('posts')
          .values({ ...input, id, authorId: author.id, sourceLang, createdAt: now, updatedAt: now })
          .execute();
        await attachPostPhotos(trx, author, id, input.photoUrls);
      });
      return getAsWritten(author, postId);
    },

    async update(author, id, changes) {
      await rateLimits.consume('post', author.id);
      await runTransaction(db, async (trx) => {
        const post = await trx
          .selectFrom('posts')
          .selectAll()
          .where(({ and }) => and({ id, authorId: author.id }))
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow(createNotFoundError);
        const board = changes.board ?? post.board;
        assertNoViolations(findPostViolations({ ...changes, board }));

        if (changes.photoUrls) {
          await detachPostPhotos(trx, id);
          await attachPostPhotos(trx, author, id, changes.photoUrls);
        }
        await trx
          .updateTable('posts')
          .set({
            ...changes,
            ...(board !== 'trade' && { priceKrw: null, isSold: false }),
            ...(await reviseRecord(trx, 'post', { record: post, changes, author })),
            updatedAt: getNow(),
          })
          .where('id', '=', id)
          .execute();
      });
      return getAsWritten(author, id);
    },

    async delete(author, id) {
      await db
        .deleteFrom('posts')
        .where(({ and }) => and({ id, authorId: author.id }))
        .returning('id')
        .executeTakeFirstOrThrow(createNotFoundError);
    },
  };
}

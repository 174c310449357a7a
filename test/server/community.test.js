import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  expectError,
  expectFieldError,
  getIds,
  getItems,
  getRecord,
  setUpServer,
} from './fixture.js';
import { createMember } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import {
  buildIdempotencyHeader,
  buildPostInput,
  createComment,
  createPost,
} from '../support/records.js';
import { connectSocket } from '../support/sockets.js';
import { runInParallel } from '../support/wait.js';

const server = await setUpServer();
const author = await createMember(server);
const reader = await createMember(server, { displayName: 'Aziz' });

const submitPost = (overrides) => author.post('/posts', buildPostInput(overrides));
const editPost = ({ id }, changes) => author.patch(`/posts/${id}`, changes);

test('a board lists only its own posts, newest first', async () => {
  const older = await createPost(author, { board: 'lodging' });
  await createPost(author, { board: 'life' });
  const newer = await createPost(author, { board: 'lodging' });
  assert.deepEqual(getIds(await getItems(reader, '/posts?board=lodging')), [newer.id, older.id]);
});

test('a decomposed title is stored as NFC and counted in code points', async () => {
  const decomposed = 'ệ'.normalize('NFD');
  assert.equal(
    (await createPost(author, { title: decomposed.repeat(100) })).title,
    'ệ'.repeat(100),
  );
  await expectFieldError('title', submitPost({ title: decomposed.repeat(101) }));
});

test('free text is stored as written', async () => {
  const body = "ㅋㅋ ①\n<b>'; drop table posts; --</b> 👨‍👩‍👧";
  assert.equal((await createPost(author, { body })).body, body);
});

test('only a used-trade post takes a price or can be sold', async () => {
  await expectFieldError('priceKrw', submitPost({ board: 'life', priceKrw: 0 }));
  await expectFieldError('isSold', editPost(await createPost(author), { isSold: true }));
});

test('marking an item sold keeps its price', async () => {
  const post = await createPost(author, { board: 'trade', priceKrw: '50.000' });
  const { isSold, priceKrw } = await expectStatus(200, editPost(post, { isSold: true }));
  assert.deepEqual([isSold, priceKrw], [true, 50_000]);
});

test('moving a post off the trade board drops its price', async () => {
  const post = await createPost(author, { board: 'trade', priceKrw: 50_000 });
  assert.equal((await expectStatus(200, editPost(post, { board: 'life' }))).priceKrw, null);
});

test('a repeated Idempotency-Key makes one post, and keys are scoped to the user', async () => {
  const headers = buildIdempotencyHeader();
  const send = (account) => expectStatus(201, account.post('/posts', buildPostInput(), headers));
  const posts = await Promise.all([author, author, author, reader].map(send));
  assert.equal(new Set(getIds(posts)).size, 2);
});

test('a repeated Idempotency-Key makes one comment', async () => {
  const path = `/posts/${(await createPost(author)).id}/comments`;
  const headers = buildIdempotencyHeader();
  await runInParallel(3, () => expectStatus(201, reader.post(path, { body: 'Thanks' }, headers)));
  assert.equal((await getItems(reader, path)).length, 1);
});

test('comments are listed oldest first, and counted until deleted', async () => {
  const post = await createPost(author);
  const comments = [await createComment(reader, post), await createComment(author, post)];
  assert.deepEqual(getIds(await getItems(reader, `/posts/${post.id}/comments`)), getIds(comments));
  await expectStatus(204, reader.delete(`/comments/${comments[0].id}`));
  assert.equal((await getRecord(reader, `/posts/${post.id}`)).commentCount, 1);
});

test("the author is notified of other people's comments only", async () => {
  const connection = await connectSocket(server, author);
  await createComment(author, await createPost(author, { title: 'Own comment' }));
  await createComment(reader, await createPost(author, { title: 'Room in Sinchon' }));
  assert.deepEqual(await connection.waitForEvent('notice'), {
    type: 'comment_received',
    message: 'There is a new comment on “Room in Sinchon”.',
  });
});

test('deleting a post deletes its comments', async () => {
  const post = await createPost(author);
  const comment = await createComment(reader, post);
  await expectStatus(204, author.delete(`/posts/${post.id}`));
  await expectError('not_found', reader.delete(`/comments/${comment.id}`));
});

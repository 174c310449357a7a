import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'kysely';

import { failCalls, getItems, getRecord, holdCalls, setUpServer } from './fixture.js';
import { MAX_PARALLEL_BACKGROUND_RECORDS } from '../../server/features/translation/cache.js';
import { createEmployer, createMember } from '../support/accounts.js';
import { createClient, expectStatus } from '../support/client.js';
import { createApplication, createComment, createJob, createPost } from '../support/records.js';
import { startTestServer } from '../support/server.js';
import { runInParallel, waitUntil } from '../support/wait.js';

const server = await setUpServer();
const { translator } = server.providers;
const author = await createMember(server, { language: 'ko' });
const reader = await createMember(server, { language: 'en' });

const TEXT = { title: 'Cho thuê phòng', body: 'Giá 500.000 won mỗi tháng' };

const createVietnamesePost = (overrides) => createPost(author, { ...TEXT, ...overrides });
const readPost = ({ id }, client = reader) => getRecord(client, `/posts/${id}`);
const editPost = ({ id }, changes) => expectStatus(200, author.patch(`/posts/${id}`, changes));

test('a post is returned with its original and its translation', async () => {
  const { title, body, translation, translationState } = await readPost(
    await createVietnamesePost(),
  );
  assert.deepEqual({ title, body }, TEXT);
  assert.deepEqual(translation, { title: `[vi>en] ${title}`, body: `[vi>en] ${body}` });
  assert.equal(translationState, 'done');
});

test('a translation is made on the first read and then cached', async (context) => {
  const { mock } = context.mock.method(translator, 'translate');
  const post = await createVietnamesePost();
  assert.equal(mock.callCount(), 0);
  await readPost(post);
  await readPost(post);
  assert.equal(mock.callCount(), 2);
});

test("text in the reader's language is never sent", async (context) => {
  const { mock } = context.mock.method(translator, 'translate');
  const { translationState } = await readPost(await createPost(author));
  assert.deepEqual([translationState, mock.callCount()], ['none', 0]);
});

test('a failure shows the original and is not cached', async (context) => {
  const post = await createVietnamesePost();
  failCalls(context, translator, 'translate', 1);
  const failed = await readPost(post);
  assert.deepEqual([failed.translation, failed.translationState], [null, 'failed']);
  assert.equal((await getRecord(reader, `/translations/post/${post.id}`)).translationState, 'done');
});

test('a provider that never answers counts as a failure', async (context) => {
  const shortTimeoutServer = await startTestServer({
    database: server.database,
    providers: { translator: { translate: () => new Promise(() => {}) } },
    timings: { translationTimeoutMs: 50 },
  });
  context.after(() => shortTimeoutServer.close());
  const post = await readPost(
    await createVietnamesePost(),
    createClient(shortTimeoutServer, reader.token),
  );
  assert.equal(post.translationState, 'failed');
});

test('an edit replaces the translation', async () => {
  const post = await createVietnamesePost();
  await readPost(post);
  await editPost(post, { body: 'Giá 700.000 won mỗi tháng' });
  assert.match((await readPost(post)).translation.body, /700\.000/);
});

test('a translation under way during an edit is never served', async (context) => {
  const post = await createVietnamesePost();
  const { waitForCall, release } = holdCalls(context, translator, 'translate');
  const staleRead = readPost(post);
  await waitForCall();
  await editPost(post, { body: 'Giá 700.000 won mỗi tháng' });
  release();
  await staleRead;
  assert.match((await readPost(post)).translation.body, /700\.000/);
});

test("the author's choice of language is kept until the text changes", async () => {
  const post = await createVietnamesePost({ sourceLang: 'ja' });
  assert.equal((await editPost(post, { board: 'trade' })).sourceLang, 'ja');
  assert.equal((await editPost(post, { title: 'Bán tủ lạnh' })).sourceLang, 'vi');
});

test('correcting the language replaces the translation', async () => {
  const post = await createVietnamesePost();
  await readPost(post);
  await editPost(post, { sourceLang: 'zh' });
  assert.match((await readPost(post)).translation.title, /^\[zh>en\]/);
});

test('a list answers before the provider does, and fills in with capped calls', async (context) => {
  await runInParallel(20, () => createVietnamesePost({ board: 'lodging' }));
  const { mock, release } = holdCalls(context, translator, 'translate');
  const areAll = async (state) =>
    (await getItems(reader, '/posts?board=lodging')).every(
      (post) => post.translationState === state,
    );

  const callLimit = MAX_PARALLEL_BACKGROUND_RECORDS * Object.keys(TEXT).length;
  assert.ok(await areAll('pending'));
  await waitUntil(() => mock.callCount() >= callLimit);
  assert.ok(await areAll('pending'));
  assert.equal(mock.callCount(), callLimit);

  release();
  await waitUntil(() => areAll('done'));
  assert.equal(mock.callCount(), 40);
});

test('work leased by a process that died is taken over', async () => {
  const post = await createVietnamesePost();
  const leaseExpiresAt = sql`now() + interval '200 milliseconds'`;
  const lease = { recordType: 'post', recordId: post.id, lang: 'en', leaseExpiresAt };
  await server.db.insertInto('translations').values(lease).execute();
  assert.equal((await readPost(post)).translationState, 'done');
});

test('comments are translated', async () => {
  const { id } = await createComment(author, await createPost(author), '아직 있나요?');
  const { translation } = await getRecord(reader, `/translations/comment/${id}`);
  assert.deepEqual(translation, { body: '[ko>en] 아직 있나요?' });
});

test("a job's title, description and schedule are translated, also after an edit", async () => {
  const employer = await createEmployer(server, { language: 'ko' });
  const job = await createJob(employer, {
    title: '바리스타',
    description: '음료 제조',
    schedule: '주말',
  });
  await getRecord(reader, `/jobs/${job.id}`);
  await employer.patch(`/jobs/${job.id}`, { schedule: '평일' });
  assert.deepEqual((await getRecord(reader, `/jobs/${job.id}`)).translation, {
    title: '[ko>en] 바리스타',
    description: '[ko>en] 음료 제조',
    schedule: '[ko>en] 평일',
  });
});

test('an application message is translated for the employer but not for its writer', async () => {
  const employer = await createEmployer(server, { language: 'ko' });
  const message = 'Em muốn xin việc ạ';
  const { id } = await createApplication(reader, await createJob(employer), { message });
  const path = `/translations/application/${id}`;
  assert.deepEqual((await getRecord(employer, path)).translation, {
    message: `[vi>ko] ${message}`,
  });
  assert.equal((await getRecord(reader, path)).translationState, 'none');
});

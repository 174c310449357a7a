import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectError, getIds, getItems, getRecord, setUpServer, waitForMail } from './fixture.js';
import {
  createEmployer,
  createMember,
  createOperator,
  requestSignInCode,
  signIn,
} from '../support/accounts.js';
import { createClient, expectStatus } from '../support/client.js';
import {
  createComment,
  createJob,
  createPost,
  createReport,
  uploadPhoto,
} from '../support/records.js';
import { runInParallel } from '../support/wait.js';

const server = await setUpServer();
const { moderation } = server.services;
const operator = await createOperator(server);
const [author, reader, ...reporters] = await runInParallel(5, () => createMember(server));

function reportByAll(targetType, { id }, accounts = reporters) {
  return Promise.all(accounts.map((reporter) => createReport(reporter, targetType, id)));
}

async function isListed({ id }, client = reader, path = '/posts') {
  return getIds(await getItems(client, path)).includes(id);
}

async function createHiddenPost(overrides) {
  const post = await createPost(author, overrides);
  await reportByAll('post', post);
  return { ...post, target: { targetType: 'post', targetId: post.id } };
}

test('the third distinct reporter hides a post', async () => {
  const post = await createPost(author);
  await reportByAll('post', post, reporters.slice(1));
  assert.equal(await isListed(post), true);
  await createReport(reporters[0], 'post', post.id);
  assert.equal(await isListed(post), false);
});

test('three parallel reports hide a post', async () => {
  for (const post of await runInParallel(5, () => createHiddenPost())) {
    assert.equal(await isListed(post), false);
  }
});

test('one person counts once', async () => {
  const post = await createPost(author);
  await runInParallel(3, () => createReport(reader, 'post', post.id));
  assert.equal(await isListed(post), true);
});

test('deleting the account and joining again does not count twice', async () => {
  const post = await createPost(author);
  for (let count = 0; count < 3; count += 1) {
    const reporter = await createMember(server, { email: 'repeat@example.com' });
    await createReport(reporter, 'post', post.id);
    await reporter.delete('/me');
  }
  assert.equal(await isListed(post), true);
});

test('authors cannot report themselves', async () => {
  const { id } = await createPost(author);
  await expectError(
    'invalid',
    author.post('/reports', { targetType: 'post', targetId: id, reason: 'spam' }),
  );
});

test('a hidden post, its translation and its photo are for its author and operators', async () => {
  const photoUrl = await uploadPhoto(author);
  const { id } = await createHiddenPost({ photoUrls: [photoUrl] });
  for (const path of [
    `/posts/${id}`,
    `/posts/${id}/comments`,
    `/translations/post/${id}`,
    photoUrl,
  ]) {
    const responses = await Promise.all(
      [reader, author, operator].map((client) => client.get(path)),
    );
    assert.deepEqual(
      responses.map(({ status }) => status),
      [404, 200, 200],
      path,
    );
  }
});

test('the author finds a hidden post under their own posts', async () => {
  const { id } = await createHiddenPost();
  const [newest] = await getItems(author, '/me/posts');
  assert.deepEqual([newest.id, newest.hidden], [id, true]);
});

test('a hidden comment is listed only for its author', async () => {
  const post = await createPost(reader);
  const comment = await createComment(author, post);
  await reportByAll('comment', comment);
  assert.deepEqual(await getItems(reader, `/posts/${post.id}/comments`), []);
  assert.equal((await getItems(author, `/posts/${post.id}/comments`))[0].hidden, true);
});

test('after a restore it takes three new reporters', async () => {
  const post = await createHiddenPost();
  await moderation.restoreContent(operator, post.target);
  const [lastReporter, ...newReporters] = await runInParallel(3, () => createMember(server));

  await reportByAll('post', post, [...reporters, ...newReporters]);
  assert.equal(await isListed(post), true);
  await createReport(lastReporter, 'post', post.id);
  assert.equal(await isListed(post), false);
});

test('removed content is gone for its author too', async () => {
  const post = await createHiddenPost();
  await moderation.removeContent(operator, post.target);
  await expectError('not_found', author.get(`/posts/${post.id}`));
});

test('reports never hide a job', async () => {
  const job = await createJob(await createEmployer(server));
  await reportByAll('job', job);
  assert.equal(await isListed(job, reader, '/jobs'), true);
});

test('a job taken down is closed for its employer and gone for others', async () => {
  const employer = await createEmployer(server);
  const { id } = await createJob(employer);
  await moderation.takeDownJob(operator, id);
  assert.equal((await getRecord(employer, `/jobs/${id}`)).status, 'closed');
  await expectError('not_found', reader.get(`/jobs/${id}`));
  await waitForMail(server, employer, /taken down/);
});

test('a suspended user is signed out and kept out until the suspension is lifted', async () => {
  const { id, email, get } = await createMember(server);
  await moderation.suspendUser(operator, id);
  await expectError('unauthorized', get('/me'));
  const code = await requestSignInCode(server, email);
  await expectError(
    'account_suspended',
    createClient(server).post('/auth/verify', { email, code }),
  );

  await moderation.unsuspendUser(operator, id);
  assert.equal((await signIn(server, email)).id, id);
});

test("suspension closes an employer's jobs", async () => {
  const job = await createJob(await createEmployer(server));
  await moderation.suspendUser(operator, job.employerId);
  assert.equal(await isListed(job, reader, '/jobs'), false);
});

test("blocking hides a user's posts and comments from the blocker alone", async () => {
  const blocker = await createMember(server);
  const post = await createPost(author);
  const { postId } = await createComment(author, await createPost(reader));
  await expectStatus(201, blocker.post('/blocks', { userId: author.id }));

  assert.deepEqual([await isListed(post, blocker), await isListed(post)], [false, true]);
  assert.deepEqual(await getItems(blocker, `/posts/${postId}/comments`), []);
});

test('a blocked user is listed until unblocked', async () => {
  const blocker = await createMember(server);
  await blocker.post('/blocks', { userId: author.id });
  assert.deepEqual(getIds(await getItems(blocker, '/blocks')), [author.id]);
  await expectStatus(204, blocker.delete(`/blocks/${author.id}`));
  assert.deepEqual(await getItems(blocker, '/blocks'), []);
});

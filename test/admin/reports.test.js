import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { signInOperator } from './browser.js';
import { setUpServer } from '../server/fixture.js';
import { createEmployer, createMember } from '../support/accounts.js';
import {
  createComment,
  createJob,
  createPost,
  createReport,
  uploadPhoto,
} from '../support/records.js';
import { runInParallel } from '../support/wait.js';

const server = await setUpServer();
const operator = await signInOperator(server);
const author = await createMember(server);
const reporters = await runInParallel(3, () => createMember(server));
const [reader] = reporters;

beforeEach(() => server.db.deleteFrom('reports').execute());

async function createHiddenPost(overrides) {
  const post = await createPost(author, overrides);
  const reasons = ['scam', 'scam', 'Asks for my passport'];
  for (const [index, reporter] of reporters.entries()) {
    await createReport(reporter, 'post', post.id, reasons[index]);
  }
  return post;
}

/** Resolves to the fields of the queue's form whose button reads `label`. */
async function getDecisionFields(label) {
  const form = (await operator.get('/admin/reports')).$(`.report form:contains("${label}")`);
  return Object.fromEntries(form.serializeArray().map(({ name, value }) => [name, value]));
}

async function submitDecision(label) {
  return operator.submit('/admin/reports', await getDecisionFields(label));
}

test('a post appears once, with its translation and its reasons counted', async () => {
  await createHiddenPost({ title: 'Phòng giá rẻ', sourceLang: 'vi' });
  const page = await operator.get('/admin/reports');
  assert.deepEqual(page.listTexts('.report-texts b'), ['Phòng giá rẻ', '[vi>en] Phòng giá rẻ']);
  assert.deepEqual(page.listTexts('.reason'), ['Scam × 2', 'Asks for my passport × 1']);
});

test('a failed translation leaves the original and a note', async (t) => {
  t.mock.method(server.providers.translator, 'translate', () => Promise.reject(new Error('Down')));
  await createHiddenPost({ title: 'Phòng giá rẻ', sourceLang: 'vi' });
  const page = await operator.get('/admin/reports');
  assert.match(page.getText('.report-texts'), /Phòng giá rẻ.*No translation is available/);
});

test("a hidden post's photo loads with the operator's cookie", async () => {
  await createHiddenPost({ photoUrls: [await uploadPhoto(author)] });
  const { $ } = await operator.get('/admin/reports');
  const photo = await operator.get($('.report img').attr('src'));
  assert.equal(photo.headers.get('content-type'), 'image/jpeg');
});

test('restoring a post shows it again and empties the queue', async () => {
  const post = await createHiddenPost();
  const page = await submitDecision('Restore');
  assert.equal(page.getText('.empty'), 'No reports to review.');
  assert.equal((await reader.get(`/posts/${post.id}`)).status, 200);
});

test('removing a comment deletes it', async () => {
  const post = await createPost(author);
  await createReport(reader, 'comment', (await createComment(author, post)).id);
  await submitDecision('Remove');
  assert.deepEqual((await author.get(`/posts/${post.id}/comments`)).body.items, []);
});

test('an operator who restores what a colleague has removed is told', async () => {
  await createHiddenPost();
  const restoreFields = await getDecisionFields('Restore');
  await submitDecision('Remove');
  const page = await operator.post('/admin/reports', restoreFields);
  assert.equal(page.status, 422);
  assert.match(page.getText('[role=alert]'), /may have been removed/);
});

for (const [label, expectedStatus] of [
  ['Dismiss reports', 200],
  ['Take down', 404],
]) {
  test(`after "${label}", a job post answers ${expectedStatus}`, async () => {
    const job = await createJob(await createEmployer(server));
    await createReport(reader, 'job', job.id);
    await submitDecision(label);
    assert.equal((await reader.get(`/jobs/${job.id}`)).status, expectedStatus);
  });
}

test("a post's author is suspended from the queue until the suspension is lifted", async () => {
  const spammer = await createMember(server);
  await createReport(reader, 'post', (await createPost(spammer)).id);
  await submitDecision('Suspend account');
  assert.equal((await spammer.get('/me')).status, 401);

  const { $ } = await operator.get('/admin/suspensions');
  const page = await operator.submit($(`li:contains("${spammer.email}") form`).attr('action'));
  assert.match(page.getText('.empty'), /No account is suspended/);
});

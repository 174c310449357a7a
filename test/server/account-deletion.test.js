import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openChat } from './chat-fixture.js';
import {
  assertNoLineContains,
  dumpDatabase,
  expectError,
  getItems,
  getRecord,
  holdCalls,
  listRefundCounts,
  setUpServer,
} from './fixture.js';
import { createEmployer, createMember, createOperator, signIn } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import {
  advanceSimApplication,
  buildPostInput,
  buyEsim,
  createApplication,
  createComment,
  createEsimOrder,
  createJob,
  createPost,
  createReport,
  createSimApplication,
  SIM_MOVE_DETAILS,
  submitSimApplication,
  uploadPhoto,
} from '../support/records.js';
import { runInParallel, waitUntil } from '../support/wait.js';

const server = await setUpServer();
const { db, providers } = server;
const operator = await createOperator(server);

const deleteAccount = (account) => expectStatus(204, account.delete('/me'));

function waitForRefunds(account, chargeCount) {
  return waitUntil(
    () => listRefundCounts(providers, account).filter(Boolean).length === chargeCount,
  );
}

test('no table keeps a trace of the person, the job queue included', async (context) => {
  const member = await createMember(server, { displayName: 'Zarnigor' });
  const employer = await createEmployer(server, { language: 'ko' });
  server.mailer.isDown = true;
  context.after(() => (server.mailer.isDown = false));

  const sim = await createSimApplication(member, {
    fullName: 'ZARNIGOR USMONOVA',
    idNumber: '980723-6554433',
    birthDate: '1998-07-23',
    phoneContact: '010-7788-9911',
    fulfilment: 'delivery',
    delivery: { postcode: '06035', street: '77 Garosu-gil', unit: 'Villa Solnae' },
  });
  await advanceSimApplication(server, operator, sim, 'activated');
  const order = await createEsimOrder(member);
  const photoUrl = await uploadPhoto(member);
  const post = await createPost(member, { body: 'Ask for Zarnigor', photoUrls: [photoUrl] });
  const comment = await createComment(member, await createPost(employer), 'This is Zarnigor');
  const input = { message: 'My name is Zarnigor', sharePhone: true, phone: '010-7788-9911' };
  const application = await createApplication(member, await createJob(employer), input);
  await createReport(member, 'job', application.jobId, 'They called me, Zarnigor, at night');
  for (const [type, { id }] of Object.entries({ post, comment, application })) {
    assert.equal(
      (await getRecord(employer, `/translations/${type}/${id}`)).translationState,
      'done',
    );
  }

  await deleteAccount(member);
  assertNoLineContains(await dumpDatabase(db), [
    ...['Zarnigor', 'Usmonova', member.email, '1077889911', 'Garosu', 'Solnae'],
    ...['980723-6', '1998-07-23', '1055504827', SIM_MOVE_DETAILS.trackingNo],
    ...[order.iccid, order.activationCode, photoUrl.split('/').at(-1)],
  ]);
});

test('an unfinished SIM application is kept anonymously, cancelled and refunded', async () => {
  const member = await createMember(server);
  const { id } = await createSimApplication(member);
  await deleteAccount(member);

  const row = await db
    .selectFrom('simApplications')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  assert.deepEqual([row.state, row.userId, row.idNumberEnc], ['cancelled', null, null]);
  await waitForRefunds(member, 1);
});

test('charges that complete after the deletion are refunded', async (context) => {
  const member = await createMember(server);
  const { mock, release } = holdCalls(context, providers.payments, 'pay');
  const purchases = [submitSimApplication(member), buyEsim(member)];
  await waitUntil(() => mock.callCount() === purchases.length);
  await deleteAccount(member);
  release();

  for (const response of purchases) await expectError('not_found', response);
  await waitForRefunds(member, purchases.length);
});

test('deleting a hired member reopens the full post', async () => {
  const [member, employer] = [await createMember(server), await createEmployer(server)];
  const { id, jobId } = await createApplication(member, await createJob(employer));
  await employer.post(`/applications/${id}/accept`);
  await deleteAccount(member);
  const { status, filledCount } = await getRecord(employer, `/jobs/${jobId}`);
  assert.deepEqual([status, filledCount], ['open', 0]);
});

test("a deleted employer's post is closed, without its description or address", async () => {
  const [member, employer] = [await createMember(server), await createEmployer(server)];
  await createApplication(member, await createJob(employer, { address: '12 Wausan-ro' }));
  await deleteAccount(employer);
  const [{ job }] = await getItems(member, '/applications');
  assert.deepEqual([job.status, job.description, job.address], ['closed', '', null]);
});

for (const [deletedParty, remainingParty] of [
  ['applicant', 'employer'],
  ['employer', 'applicant'],
]) {
  test(`the ${remainingParty} keeps a read-only thread with a deleted ${deletedParty}`, async () => {
    const { [deletedParty]: deleted, [remainingParty]: remaining, path } = await openChat(server);
    await deleted.send('See you', { imageUrl: await uploadPhoto(deleted) });
    await deleteAccount(deleted);

    const { peer, isClosed, lastMessage } = await getRecord(remaining, path);
    assert.deepEqual([peer, isClosed], [null, true]);
    assert.deepEqual(
      [lastMessage.text, lastMessage.senderId, lastMessage.imageUrl],
      ['See you', null, null],
    );
    assert.equal((await remaining.send('Hello?')).error.code, 'chat_closed');
  });
}

test('writes that race the deletion leave nothing and never fail with a 500', async () => {
  const { applicant } = await openChat(server);
  const writePost = () => applicant.post('/posts', buildPostInput({ title: 'Racing post' }));
  const [responses] = await Promise.all([runInParallel(10, writePost), deleteAccount(applicant)]);
  assert.deepEqual(
    responses.filter(({ status }) => status >= 500),
    [],
  );
  assertNoLineContains(await dumpDatabase(db), ['Racing post']);
});

test('the same address joins again as a new user', async () => {
  const member = await createMember(server);
  await deleteAccount(member);
  await expectError('unauthorized', member.get('/me'));
  const { id, role } = await signIn(server, member.email);
  assert.notEqual(id, member.id);
  assert.equal(role, null);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  expectError,
  expectFieldError,
  getIds,
  getItems,
  getRecord,
  setUpServer,
  waitForMail,
} from './fixture.js';
import { createEmployer, createMember, createPremiumMember } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import {
  applyForJob,
  buildIdempotencyHeader,
  createApplication,
  createJob,
} from '../support/records.js';
import { runInParallel } from '../support/wait.js';

const server = await setUpServer();
const employer = await createEmployer(server);

const accept = ({ id }) => employer.post(`/applications/${id}/accept`);
const reject = ({ id }) => employer.post(`/applications/${id}/reject`);
const withdraw = ({ id, member }) => member.post(`/applications/${id}/withdraw`);
const listApplicants = (job, query = '') =>
  getItems(employer, `/jobs/${job.id}/applications${query}`);

async function addApplicant(job, input) {
  const member = await createMember(server);
  return {
    ...(await createApplication(member, job ?? (await createJob(employer)), input)),
    member,
  };
}

async function createFullJob() {
  const application = await addApplicant();
  await expectStatus(200, accept(application));
  return application.job;
}

async function describeSlots(job) {
  const { filledCount, slots, status } = await getRecord(employer, `/jobs/${job.id}`);
  return `${filledCount} of ${slots}, ${status}`;
}

test('accepting the last slot fills the post, and the applicant sees it', async () => {
  const application = await addApplicant();
  await accept(application);
  assert.equal(await describeSlots(application.job), '1 of 1, full');
  assert.equal((await getItems(application.member, '/applications'))[0].state, 'accepted');
});

test('a full post refuses a member without Premium', async () => {
  const response = applyForJob(await createMember(server), await createFullJob());
  assert.equal((await expectError('post_full', response)).message, 'This post is full');
});

test('a full post takes a Premium member, and tags the application', async () => {
  const application = await createApplication(
    await createPremiumMember(server),
    await createFullJob(),
  );
  assert.deepEqual([application.state, application.viaPremium], ['submitted', true]);
});

test('viaPremium stays false on an open post, whatever the client sends', async () => {
  const member = await createPremiumMember(server);
  const application = await createApplication(member, await createJob(employer), {
    viaPremium: true,
  });
  assert.equal(application.viaPremium, false);
});

test('a closed post refuses Premium members too', async () => {
  const job = await createJob(employer);
  await employer.post(`/jobs/${job.id}/close`);
  await expectError('post_closed', applyForJob(await createPremiumMember(server), job));
});

test('a pending application can be decided after the post closes', async () => {
  const application = await addApplicant();
  await employer.post(`/jobs/${application.jobId}/close`);
  assert.equal((await expectStatus(200, accept(application))).state, 'accepted');
});

test('parallel applications by one member store one', async () => {
  const [member, job] = [await createMember(server), await createJob(employer)];
  const responses = await runInParallel(5, () => applyForJob(member, job));
  assert.equal(responses.filter(({ body }) => body.code === 'already_applied').length, 4);
  assert.equal((await listApplicants(job)).length, 1);
});

test('a repeated Idempotency-Key returns the first application', async () => {
  const [member, job] = [await createMember(server), await createJob(employer)];
  const headers = buildIdempotencyHeader();
  const apply = () => expectStatus(201, member.post(`/jobs/${job.id}/applications`, {}, headers));
  assert.equal(new Set(getIds(await runInParallel(3, apply))).size, 1);
});

test('two parallel accepts on one slot end at 2 of 2', async () => {
  const job = await createJob(employer);
  const applications = await runInParallel(2, () => addApplicant(job));
  await Promise.all(applications.map(accept));
  assert.equal(await describeSlots(job), '2 of 2, full');
});

test('the same accept twice counts once', async () => {
  const job = await createJob(employer, { slots: 2 });
  const application = await addApplicant(job);
  await runInParallel(2, () => expectStatus(200, accept(application)));
  assert.equal(await describeSlots(job), '1 of 2, open');
});

test('accept against withdraw has one winner', async () => {
  for (const application of await runInParallel(8, () => addApplicant())) {
    const [accepted, withdrawn] = await Promise.all([accept(application), withdraw(application)]);
    assert.deepEqual([accepted.status, withdrawn.status].sort(), [200, 422]);
    const expected = accepted.status === 200 ? '1 of 1, full' : '0 of 1, open';
    assert.equal(await describeSlots(application.job), expected);
  }
});

test('slots cannot go below the filled count, and raising them reopens the post', async () => {
  const job = await createJob(employer, { slots: 2 });
  await runInParallel(2, async () => accept(await addApplicant(job)));
  await expectFieldError('slots', employer.patch(`/jobs/${job.id}`, { slots: 1 }));
  await employer.patch(`/jobs/${job.id}`, { slots: 3 });
  assert.equal(await describeSlots(job), '2 of 3, open');
});

test('a rejection is final for both sides', async () => {
  const application = await addApplicant();
  await reject(application);
  await expectError('illegal_move', accept(application));
  await expectError('illegal_move', withdraw(application));
  await expectError('already_applied', applyForJob(application.member, application.job));
});

test('reapplying after a withdrawal keeps the chat channel', async () => {
  const first = await addApplicant();
  await withdraw(first);
  const { id, channelId } = await createApplication(first.member, first.job);
  assert.equal(channelId, first.channelId);
  const { myApplication } = await getRecord(first.member, `/jobs/${first.jobId}`);
  assert.deepEqual(myApplication, { id, channelId, state: 'submitted' });
});

test('opening the applicant list marks applications as viewed', async () => {
  const { job, member } = await addApplicant();
  await listApplicants(job);
  assert.equal((await getItems(member, '/applications'))[0].state, 'viewed');
});

test('only the owner sees applicant counts', async () => {
  const job = await createJob(employer, { slots: 5 });
  const [accepted, rejected, { member }] = await runInParallel(3, () => addApplicant(job));
  await Promise.all([accept(accepted), reject(rejected)]);

  const { applicantCounts } = await getRecord(employer, `/jobs/${job.id}`);
  assert.deepEqual(applicantCounts, { all: 3, new: 1, pending: 1, accepted: 1, rejected: 1 });
  assert.equal((await getRecord(member, `/jobs/${job.id}`)).applicantCounts, null);
});

test('the applicant list can be filtered by outcome', async () => {
  const job = await createJob(employer);
  const [pending, rejected] = await runInParallel(2, () => addApplicant(job));
  await reject(rejected);
  assert.deepEqual(getIds(await listApplicants(job, '?filter=pending')), [pending.id]);
  assert.deepEqual(getIds(await listApplicants(job, '?filter=rejected')), [rejected.id]);
});

test('the employer sees a shared phone number until the withdrawal', async () => {
  const application = await addApplicant(null, { sharePhone: true, phone: '010-2345-6789' });
  assert.equal((await listApplicants(application.job))[0].phone, '+821023456789');
  await withdraw(application);
  assert.equal((await listApplicants(application.job))[0].phone, null);
});

test('a phone number is not stored unless it is shared', async () => {
  const application = await addApplicant(null, { sharePhone: false, phone: '010-2345-6789' });
  assert.equal(application.phone, null);
});

test('new applicants and decisions arrive by mail', async () => {
  const application = await addApplicant();
  await waitForMail(server, employer, /new applicant/);
  await accept(application);
  assert.match(
    (await waitForMail(server, application.member, /was accepted/)).text,
    /Weekend barista/,
  );
});

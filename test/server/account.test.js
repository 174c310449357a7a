import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openChat } from './chat-fixture.js';
import { expectError, expectFieldError, getRecord, setUpServer } from './fixture.js';
import { createMember, signIn } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import { createEsimOrder, createPost, createSimApplication } from '../support/records.js';

const server = await setUpServer();

test('a user without a role cannot use the rest of the API', async () => {
  await expectError('forbidden', (await signIn(server)).get('/jobs'));
});

test('choosing a role records acceptance of the terms, once', async () => {
  const member = await createMember(server);
  assert.notEqual(member.termsAcceptedAt, null);
  const repeated = await expectStatus(200, member.patch('/me', { role: 'member' }));
  assert.equal(repeated.termsAcceptedAt, member.termsAcceptedAt);
});

test('the role cannot be changed', async () => {
  await expectFieldError('role', (await createMember(server)).patch('/me', { role: 'employer' }));
});

test('nobody can choose the operator role', async () => {
  const account = await signIn(server);
  await expectFieldError('role', account.patch('/me', { role: 'operator', displayName: 'Eve' }));
});

test('Premium and the address cannot be set through the profile', async () => {
  const member = await createMember(server);
  const changes = { isPremium: true, premiumSince: '2027-01-01', email: 'other@example.com' };
  const { isPremium, email } = await expectStatus(200, member.patch('/me', changes));
  assert.deepEqual([isPremium, email], [false, member.email]);
});

test('once signed in, errors use the saved language', async () => {
  const member = await createMember(server, { language: 'zh' });
  const { message } = await expectError(
    'not_found',
    member.get('/jobs/1', { 'accept-language': 'en' }),
  );
  assert.equal(message, '找不到该内容，可能已被删除。');
});

test("the summary counts each side's own records", async () => {
  const { applicant, employer } = await openChat(server);
  await applicant.send('hello');
  await Promise.all(
    [createPost, createEsimOrder, createSimApplication].map((create) => create(applicant)),
  );

  async function getNonEmptyFields(account) {
    const summary = await getRecord(account, '/me/summary');
    return Object.fromEntries(Object.entries(summary).filter(([, value]) => value));
  }
  assert.deepEqual(await getNonEmptyFields(applicant), {
    applicationCount: 1,
    simState: 'submitted',
    esimCount: 1,
    postCount: 1,
  });
  assert.deepEqual(await getNonEmptyFields(employer), {
    unreadMessageCount: 1,
    jobPostCount: 1,
    newApplicantCount: 1,
  });
});

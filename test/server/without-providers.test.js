import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectError, getRecord, setUpServer } from './fixture.js';
import { createMember, createOperator } from '../support/accounts.js';
import { createClient } from '../support/client.js';
import {
  advanceSimApplication,
  buyEsim,
  createPost,
  createSimApplication,
  submitSimApplication,
} from '../support/records.js';

const server = await setUpServer({ providers: {} });

test('the configuration says which providers are missing', async () => {
  server.clock.setTime('2027-06-01T00:00:00Z');
  assert.deepEqual(await getRecord(createClient(server), '/config'), {
    providers: { payments: false, esim: false, translator: false, cardReader: true },
    minimumWageKrw: 10_700,
    supportEmail: 'hello@dochak.test',
    companyDetails: null,
  });
});

test('a plan without a fee reaches Premium', async () => {
  const member = await createMember(server);
  const application = await createSimApplication(member, { planId: 'free', expectedFeeKrw: 0 });
  await advanceSimApplication(server, await createOperator(server), application, 'activated');
  assert.equal((await getRecord(member, '/me')).isPremium, true);
});

test('a plan with a fee is unavailable', async () => {
  await expectError('unavailable', submitSimApplication(await createMember(server)));
});

test('buying an eSIM is unavailable', async () => {
  await expectError('unavailable', buyEsim(await createMember(server)));
});

test('a post in another language shows the original as a failed translation', async () => {
  const { id, body } = await createPost(await createMember(server));
  const post = await getRecord(await createMember(server, { language: 'ja' }), `/posts/${id}`);
  assert.deepEqual([post.body, post.translation, post.translationState], [body, null, 'failed']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  dumpDatabase,
  expectError,
  expectFieldError,
  failCalls,
  getItems,
  getRecord,
  listRefundCounts,
  setUpServer,
  sweepPaymentsAfter,
  waitForMail,
} from './fixture.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { SIM_STATES } from '../../domain/sim-states.js';
import { createMember, createOperator } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import { buildSimInput, createSimApplication, submitSimApplication } from '../support/records.js';
import { runInParallel, waitUntil } from '../support/wait.js';

const server = await setUpServer({ timings: { sweepIntervalMs: HOUR_MS } });
const { payments } = server.providers;

const reload = (member, { id }) => getRecord(member, `/sim/applications/${id}`);

function declineOnce(context) {
  context.mock.method(payments, 'pay', async () => ({ declined: true }), { times: 1 });
}

async function createPendingApplication(context, failureCount) {
  const member = await createMember(server);
  const payMock = failCalls(context, payments, 'pay', failureCount);
  const application = await expectStatus(202, submitSimApplication(member));
  return { member, application, payMock };
}

test('the fee is charged at the price on the server', async () => {
  const member = await createMember(server);
  const { state, paymentState } = await createSimApplication(member);
  assert.deepEqual([state, paymentState], ['submitted', 'paid']);
  assert.equal(payments.getCharges(member.id)[0].amountKrw, 5500);
});

test('a plan without a fee makes no payment', async () => {
  const member = await createMember(server);
  const application = await createSimApplication(member, { planId: 'free', expectedFeeKrw: 0 });
  assert.equal(application.paymentState, 'none');
  assert.deepEqual(payments.getCharges(member.id), []);
});

test('a paid create needs an Idempotency-Key', async () => {
  const member = await createMember(server);
  await expectFieldError('idempotency-key', member.post('/sim/applications', buildSimInput()));
});

test('ten parallel submits with one key make one application and one charge', async () => {
  const member = await createMember(server);
  const replies = await runInParallel(10, () =>
    expectStatus(201, submitSimApplication(member, {}, 'key')),
  );
  assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
  assert.deepEqual(listRefundCounts(server.providers, member), [0]);
});

test('a repeated key returns the first record as it now stands', async () => {
  const member = await createMember(server);
  const { id } = await expectStatus(201, submitSimApplication(member, {}, 'key'));
  await member.post(`/sim/applications/${id}/cancel`);
  const repeated = await expectStatus(201, submitSimApplication(member, {}, 'key'));
  assert.deepEqual([repeated.id, repeated.state], [id, 'cancelled']);
});

test('the same key with another body is a conflict', async () => {
  const member = await createMember(server);
  await submitSimApplication(member, {}, 'key');
  await expectError(
    'idempotency_conflict',
    submitSimApplication(member, { fullName: 'AN' }, 'key'),
  );
});

test('a changed fee is refused without a charge, and leaves the key usable', async () => {
  const member = await createMember(server);
  await expectError('price_changed', submitSimApplication(member, { expectedFeeKrw: 1 }, 'key'));
  assert.deepEqual(payments.getCharges(member.id), []);
  await expectStatus(201, submitSimApplication(member, {}, 'key'));
});

test('a decline leaves nothing behind, and the key can be used again', async (context) => {
  const member = await createMember(server);
  declineOnce(context);
  await expectError('payment_declined', submitSimApplication(member, {}, 'key'));

  const rows = (await dumpDatabase(server.db)).filter((row) => row.includes(member.id));
  const tables = rows.map((row) => row.split(' ')[0]).sort();
  assert.deepEqual(tables, ['public.rate_limits', 'public.sessions', 'public.users']);
  await expectStatus(201, submitSimApplication(member, {}, 'key'));
});

test('an unknown outcome answers 202, and the sweep finishes it', async (context) => {
  const { member, application } = await createPendingApplication(context, 1);
  assert.deepEqual([application.state, application.paymentState], ['pending_payment', 'pending']);
  await sweepPaymentsAfter(server, MINUTE_MS);
  assert.equal((await reload(member, application)).state, 'submitted');
});

test('staff cannot move an application that is not yet paid', async (context) => {
  const { application } = await createPendingApplication(context, 1);
  const operator = await createOperator(server);
  for (const to of SIM_STATES) {
    const move = server.services.simOperations.move(operator, application.id, { to });
    await assert.rejects(move, { code: 'illegal_move' });
  }
  await sweepPaymentsAfter(server, MINUTE_MS);
});

test('a late decline deletes the application and tells the user', async (context) => {
  const { member } = await createPendingApplication(context, 1);
  context.mock.reset();
  declineOnce(context);
  await sweepPaymentsAfter(server, MINUTE_MS);
  assert.deepEqual(await getItems(member, '/sim/applications'), []);
  await waitForMail(server, member, /payment was declined/);
});

test('retries use one key, and back off after the first few', async (context) => {
  const { payMock } = await createPendingApplication(context);
  for (let count = 0; count < 10; count += 1) await sweepPaymentsAfter(server, 15_000);

  // Attempts at 0, 15, 30, 45 and 60 seconds, then at 90 and 135.
  assert.equal(payMock.callCount(), 7);
  assert.equal(new Set(payMock.calls.map((call) => call.arguments[1].key)).size, 1);
});

test('a malformed provider reply is an unknown outcome, not a payment', async (context) => {
  context.mock.method(payments, 'pay', async () => ({ ok: true }));
  await expectStatus(202, submitSimApplication(await createMember(server)));
});

test('a refund that fails twice reads as pending until it succeeds', async (context) => {
  const member = await createMember(server);
  const application = await createSimApplication(member);
  const refundMock = failCalls(context, payments, 'refund', 2);
  await member.post(`/sim/applications/${application.id}/cancel`);
  await waitUntil(() => refundMock.callCount() === 1);

  await sweepPaymentsAfter(server, MINUTE_MS);
  assert.equal((await reload(member, application)).paymentState, 'refund_pending');
  await sweepPaymentsAfter(server, MINUTE_MS);
  assert.equal((await reload(member, application)).paymentState, 'refunded');
  assert.deepEqual(listRefundCounts(server.providers, member), [1]);
});

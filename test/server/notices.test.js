import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'kysely';

import { holdCalls, setUpServer, waitForMail } from './fixture.js';
import { runTransaction } from '../../server/db/transaction.js';
import { createMember, createOperator } from '../support/accounts.js';
import { advanceSimApplication, createSimApplication } from '../support/records.js';
import { connectSocket } from '../support/sockets.js';
import { runInParallel, waitUntil } from '../support/wait.js';

const server = await setUpServer({ timings: { jobPollIntervalMs: 100, sweepIntervalMs: 500 } });
const { db, services } = server;
const operator = await createOperator(server);

test("a move reaches the open app and the inbox in the user's language", async () => {
  const member = await createMember(server, { language: 'ko' });
  const application = await createSimApplication(member, { fulfilment: 'airport' });
  const connection = await connectSocket(server, member);
  await advanceSimApplication(server, operator, application, 'ready');

  const expected = `Incheon Airport (T2)에 유심이 준비됐어요. 수령 코드: ${application.pickupCode}`;
  const notice = await connection.waitForEvent('notice', ({ type }) => type === 'sim_ready');
  assert.equal(notice.message, expected);
  assert.ok((await waitForMail(server, member, /수령하실 수 있어요/)).text.startsWith(expected));
});

test('markup and template syntax in a reason stay text in the mail', async () => {
  const member = await createMember(server);
  const { id } = await createSimApplication(member);
  const reason = '<img src=x onerror=alert(1)> {{pickupCode}} $t(errors.internal) $&';
  await services.simOperations.move(operator, id, { to: 'rejected', reason });

  const { text, html } = await waitForMail(server, member, /not approved/);
  assert.ok(text.includes(reason), text);
  assert.match(html, /&lt;img src=x/);
  assert.doesNotMatch(html, /<img/);
});

test('a mail outage undoes nothing, and the mail follows once it ends', async () => {
  const member = await createMember(server);
  server.mailer.isDown = true;
  assert.equal((await createSimApplication(member)).state, 'submitted');

  const failedJobs = sql`select last_error from graphile_worker.jobs where last_error is not null`;
  const { lastError } = await waitUntil(async () => (await failedJobs.execute(db)).rows[0]);
  assert.ok(!lastError.includes(member.email));

  server.mailer.isDown = false;
  await waitForMail(server, member, /received your SIM application/);
});

test('a transaction that rolls back sends nothing', async () => {
  const member = await createMember(server);
  const connection = await connectSocket(server, member);
  const rolledBack = runTransaction(db, async (trx) => {
    await services.notices.send(trx, member.id, 'sim_activated');
    throw new Error('Roll back');
  });
  await assert.rejects(rolledBack, /Roll back/);

  await runTransaction(db, (trx) => services.notices.send(trx, member.id, 'sim_approved'));
  await waitForMail(server, member, /is approved/);
  assert.equal((await connection.waitForEvent('notice')).type, 'sim_approved');
  assert.ok(!server.mailer.getMailsTo(member.email).some(({ subject }) => /Premium/.test(subject)));
});

test('mail resumes after the database was lost in the middle of jobs', async (context) => {
  const member = await createMember(server);
  const notify = (type) => runTransaction(db, (trx) => services.notices.send(trx, member.id, type));
  const { mock, release } = holdCalls(context, server.mailer, 'send');
  await runInParallel(3, () => notify('sim_approved'));
  await waitUntil(() => mock.callCount() === 3);

  await server.database.cutConnections();
  release();
  await waitUntil(() => server.logLines.some((line) => line.includes('Failed to fail jobs')));
  await server.database.allowConnections();

  await notify('sim_activated');
  await waitForMail(server, member, /Premium/);
});

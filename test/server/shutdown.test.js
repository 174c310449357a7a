import assert from 'node:assert/strict';
import { test } from 'node:test';

import { holdCalls } from './fixture.js';
import { createDeployment } from './process-fixture.js';
import { createMember } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import { createSimApplication, insertCatalogue, submitSimApplication } from '../support/records.js';
import { startTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { waitUntil } from '../support/wait.js';

async function startClosableServer(context, timings) {
  const { database, db, close } = await createDeployment();
  const server = await startTestServer({ database, timings });
  context.after(() => server.close().finally(close));
  await insertCatalogue(server);
  return { server, db, member: await createMember(server) };
}

/** Starts closing the server while a call is held, and lets the call finish once it has begun. */
async function closeDuringCall(server, member, { waitForCall, release }) {
  const { socket } = await connectSocket(server, member);
  await waitForCall();
  const closing = server.close();
  await waitUntil(() => socket.disconnected);
  release();
  await closing;
}

test('closing waits for a queue job that is running', async (context) => {
  const { server, db, member } = await startClosableServer(context);
  const heldMail = holdCalls(context, server.mailer, 'send');
  await createSimApplication(member);
  await closeDuringCall(server, member, heldMail);
  assert.deepEqual(await db.selectFrom('graphileWorker.jobs').select('id').execute(), []);
});

test('closing waits for a charge that outlasted its request', async (context) => {
  const { server, db, member } = await startClosableServer(context, { purchaseWaitMs: 10 });
  const heldCharge = holdCalls(context, server.providers.payments, 'pay');
  await expectStatus(202, submitSimApplication(member));
  await closeDuringCall(server, member, heldCharge);
  assert.deepEqual(await db.selectFrom('payments').select('state').execute(), [{ state: 'paid' }]);
});

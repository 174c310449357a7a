import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { joinChat, openChat } from './chat-fixture.js';
import { expectError, getRecord, holdCalls } from './fixture.js';
import { createDeployment } from './process-fixture.js';
import { createProviderDoubles } from '../doubles/providers.js';
import { createMember, createOperator } from '../support/accounts.js';
import { createClient, fetchAllPages } from '../support/client.js';
import { createPost, createSimApplication, insertCatalogue } from '../support/records.js';
import { startTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { runInParallel, waitUntil } from '../support/wait.js';

const providers = createProviderDoubles();
const deployment = await createDeployment();
after(() => deployment.close());

const [first, second] = await Promise.all(
  ['Asia/Seoul', 'America/Los_Angeles'].map((TZ) =>
    deployment.startProcess({ providers, environment: { TZ } }),
  ),
);
await insertCatalogue(deployment);

async function isHealthy(server) {
  const response = await createClient(server)
    .get('/health')
    .catch(() => null);
  return response?.status === 200;
}

test('two processes started together on an empty database act as one', async () => {
  const member = await createMember(first);
  assert.equal((await getRecord(createClient(second, member.token), '/me')).id, member.id);
});

test("dates and times do not depend on a process's time zone", async () => {
  const member = await createMember(first);
  const application = await createSimApplication(member);
  assert.equal(application.birthDate, '2001-03-01');
  const path = `/sim/applications/${application.id}`;
  assert.deepEqual(await getRecord(createClient(second, member.token), path), application);
});

test('fifty readers on two processes cause one provider call per field', async (context) => {
  const reader = await createMember(first, { language: 'ja' });
  const { id } = await createPost(reader);
  const clients = [first, second].map((server) => createClient(server, reader.token));
  const { mock, waitForCall, release } = holdCalls(context, providers.translator, 'translate');

  const reads = runInParallel(50, (index) => getRecord(clients[index % 2], `/posts/${id}`));
  await waitForCall();
  // The waiting readers outnumber the connections, so this would block if they held any.
  await Promise.all(clients.map((client) => getRecord(client, '/me/summary')));
  release();

  assert.ok((await reads).every(({ translationState }) => translationState === 'done'));
  assert.equal(mock.callCount(), 2);
});

test('messages cross processes, also when too large for a notification', async () => {
  const { applicant, employer } = await openChat(first, second);
  for (const text of ['Xin chào', '😀'.repeat(2000)]) {
    const ack = await applicant.send(text);
    assert.equal((await employer.waitForEvent('message', ({ seq }) => seq === ack.seq)).text, text);
  }
});

const REVOCATIONS = {
  'sign-out': (member) => member.post('/auth/sign-out'),
  deletion: (member) => member.delete('/me'),
  async suspension(member, context) {
    const server = await startTestServer({ database: deployment.database, providers });
    context.after(() => server.close());
    await server.services.moderation.suspendUser(await createOperator(server), member.id);
  },
};

for (const [name, revoke] of Object.entries(REVOCATIONS)) {
  test(`${name} closes the user's sockets on every process`, async (context) => {
    const member = await createMember(first);
    const connections = await Promise.all(
      [first, second].map((server) => connectSocket(server, member)),
    );
    await revoke(member, context);
    await waitUntil(() => connections.every(({ socket }) => socket.disconnected));
  });
}

test('with its database connections cut, a server answers 503 and then recovers', async () => {
  const { applicant, employer, channelId } = await openChat(first, second);
  await deployment.database.cutConnections();
  await expectError('unavailable', applicant.get('/jobs'));
  await expectError('unavailable', createClient(second).get('/health'));
  assert.equal((await applicant.send('lost')).error.code, 'unavailable');

  await deployment.database.allowConnections();
  // Each process drops its sockets once it listens again, so that apps catch up.
  await waitUntil(() => applicant.socket.disconnected && employer.socket.disconnected);
  const receiver = await joinChat(second, employer, channelId);
  await (await joinChat(first, applicant, channelId)).send('recovered');
  assert.equal((await receiver.waitForEvent('message')).text, 'recovered');
});

test('100 queued messages give 100 rows in order, across a kill and lost acks', async () => {
  const { applicant, employer, channelId, path } = await openChat(second, first);
  const texts = Array.from({ length: 100 }, (_, index) => String(index));
  let sender = applicant;
  for (const [index, text] of texts.entries()) {
    if (index === 50) {
      sender.socket.emit('message', { channelId, text, clientId: text });
      await second.stop('SIGKILL');
      Object.assign(second, await deployment.startProcess({ providers }));
      sender = await joinChat(second, applicant, channelId);
    }
    await sender.send(text, { clientId: text });
    if (index % 3 === 0) await sender.send(text, { clientId: text });
  }

  const stored = (await fetchAllPages(employer, `${path}/messages?afterSeq=0`)).flat();
  assert.deepEqual(
    stored.map(({ text }) => text),
    texts,
  );
});

test('SIGTERM lets a running request finish, closes sockets and exits with 0', async (context) => {
  const server = await deployment.startProcess({ providers });
  const member = await createMember(server);
  const { socket } = await connectSocket(server, member);
  const { waitForCall, release } = holdCalls(context, providers.payments, 'pay');
  const submission = createSimApplication(member);
  await waitForCall();

  const exit = server.stop('SIGTERM');
  await waitUntil(async () => socket.disconnected && !(await isHealthy(server)));
  release();
  assert.equal((await submission).state, 'submitted');
  assert.equal(await exit, 0);
});

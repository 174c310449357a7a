import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';

import getPort from 'get-port';
import { io } from 'socket.io-client';

import { createOutbox } from '../../src/services/outbox.js';
import { createMemoryStorage } from '../doubles/memory-storage.js';
import { createEmployer, createMember } from '../support/accounts.js';
import { fetchAllPages } from '../support/client.js';
import { createScratchDatabase } from '../support/database.js';
import { createApplication, createJob } from '../support/records.js';
import { startTestServer } from '../support/server.js';
import { waitUntil } from '../support/wait.js';

/** Starts the app's outbox on a real socket that loses every third acknowledgement. */
function startLossyOutbox({ url, token, storage }) {
  const options = {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 50,
  };
  const socket = io(url, { ...options, auth: { token } });
  const events = new EventEmitter();
  let ackCount = 0;
  socket.on('connect', () => events.emit('connect'));
  socket.on('disconnect', () => events.emit('disconnect'));
  socket.on('message:ack', (ack) => {
    ackCount += 1;
    if (ackCount % 3 !== 0) events.emit('message:ack', ack);
  });

  const lossySocket = {
    on: (event, listener) => events.on(event, listener),
    off: (event, listener) => events.off(event, listener),
    emit: (event, payload) => socket.emit(event, payload),
    get connected() {
      return socket.connected;
    },
  };
  const outbox = createOutbox({
    storage,
    socket: lossySocket,
    ackTimeoutMs: 100,
    retryDelayMs: 10,
  });

  return {
    outbox,
    connect: () => socket.connect(),
    waitUntilQueueLength: (length) => waitUntil(() => outbox.getEntries().length <= length),
    stop() {
      outbox.close();
      socket.disconnect();
    },
  };
}

test('100 queued messages arrive once and in order across restarts and lost acknowledgements', async (context) => {
  const database = await createScratchDatabase();
  const serverOptions = { database, environment: { PORT: String(await getPort()) } };
  let server = await startTestServer(serverOptions);
  const member = await createMember(server);
  const { channelId } = await createApplication(
    member,
    await createJob(await createEmployer(server)),
  );
  const appOptions = { url: server.url, token: member.token, storage: createMemoryStorage() };
  let app = startLossyOutbox(appOptions);
  context.after(async () => {
    app.stop();
    await server.close();
    await database.drop();
  });

  const texts = Array.from({ length: 100 }, (_, index) => `Message ${index + 1}`);
  for (const text of texts)
    await app.outbox.enqueue({ channelId, clientId: crypto.randomUUID(), text });
  app.connect();
  await app.waitUntilQueueLength(70);

  app.stop();
  app = startLossyOutbox(appOptions);
  app.connect();
  await app.waitUntilQueueLength(40);

  await server.close();
  server = await startTestServer(serverOptions);
  await app.waitUntilQueueLength(0);

  const messages = (await fetchAllPages(member, `/chats/${channelId}/messages`)).flat().reverse();
  assert.deepEqual(
    messages.map(({ text }) => text),
    texts,
  );
});

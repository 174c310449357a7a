import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openChat } from './chat-fixture.js';
import { expectError, getItems, getRecord, holdCalls, setUpServer } from './fixture.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { RATE_LIMITS } from '../../server/http/rate-limits.js';
import { createOperator } from '../support/accounts.js';
import { expectStatus, fetchAllPages } from '../support/client.js';
import { uploadPhoto } from '../support/records.js';
import { connectSocket } from '../support/sockets.js';
import { runInParallel, waitUntil } from '../support/wait.js';

const server = await setUpServer({ timings: { sweepIntervalMs: HOUR_MS } });

const getSeqs = (messages) => messages.map(({ seq }) => seq);
const listRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function countRemindersAfter(durationMs, account) {
  server.clock.advance(durationMs);
  await server.services.unreadMessages.queueReminders();
  const queuedMails = server.db.selectFrom('noticeMails').selectAll();
  await waitUntil(async () => (await queuedMails.execute()).length === 0);
  return server.mailer.getMailsTo(account.email).filter(({ subject }) => /읽지 않은/.test(subject))
    .length;
}

test('a message reaches every socket of both parties once', async () => {
  const { applicant, employer, channelId } = await openChat(server);
  const secondDevice = await connectSocket(server, employer);
  await employer.socket.emitWithAck('join', { channelId });
  assert.deepEqual(await applicant.send('Xin chào', { clientId: 'a' }), { clientId: 'a', seq: 1 });
  await employer.send('안녕하세요');

  for (const connection of [applicant, employer, secondDevice]) {
    await connection.waitForEvent('message', ({ seq }) => seq === 2);
    assert.deepEqual(getSeqs(connection.getEvents('message')), [1, 2]);
  }
});

test('a repeated clientId is acknowledged again and stored once', async () => {
  const { applicant, path } = await openChat(server);
  const firstAck = await applicant.send('Xin chào', { clientId: 'a' });
  assert.deepEqual(await applicant.send('Xin chào', { clientId: 'a' }), firstAck);
  assert.equal((await getItems(applicant, `${path}/messages`)).length, 1);
});

test('both parties sending at once get gapless numbers, each in their own order', async () => {
  const { applicant, employer } = await openChat(server);
  const sendBurst = (party) =>
    runInParallel(30, (index) => party.send('hi', { clientId: `${index}` }));
  const bursts = (await Promise.all([applicant, employer].map(sendBurst))).map(getSeqs);

  const sortSeqs = (seqs) => seqs.toSorted((a, b) => a - b);
  assert.deepEqual(bursts, bursts.map(sortSeqs));
  assert.deepEqual(sortSeqs(bursts.flat()), listRange(1, 60));
});

test('history pages back newest first, and catches up oldest first', async () => {
  const { applicant, path } = await openChat(server);
  await runInParallel(45, () => applicant.send('1'));
  const fetchSeqs = async (query) =>
    getSeqs((await fetchAllPages(applicant, `${path}/messages${query}`)).flat());
  assert.deepEqual(await fetchSeqs(''), listRange(1, 45).reverse());
  assert.deepEqual(await fetchSeqs('?afterSeq=3'), listRange(4, 45));
});

test('a refused message blocks nothing behind it', async () => {
  const { applicant } = await openChat(server);
  const [refused, accepted] = await Promise.all(
    [2001, 2000].map((length) => applicant.send('😀'.repeat(length))),
  );
  assert.deepEqual([refused.error.code, accepted.seq], ['invalid', 1]);
});

test('delivery does not wait for the translation', async (context) => {
  const { applicant, employer } = await openChat(server);
  const { release } = holdCalls(context, server.providers.translator, 'translate');
  await applicant.send('Ngày mai em đến được');
  const { id, translationState } = await employer.waitForEvent('message');
  assert.equal(translationState, 'pending');

  release();
  const { translation } = await getRecord(employer, `/translations/message/${id}`);
  assert.deepEqual(translation, { text: '[vi>ko] Ngày mai em đến được' });
});

test('the chat list shows the peer, the last message and the unread count', async () => {
  const { applicant, employer } = await openChat(server);
  await Promise.all([applicant.send('one'), applicant.send('two')]);
  const [{ peer, lastMessage, unreadCount, applicationState }] = await getItems(employer, '/chats');
  assert.deepEqual(
    [peer.id, lastMessage.text, unreadCount, applicationState],
    [applicant.id, 'two', 2, 'submitted'],
  );
  assert.equal((await getItems(applicant, '/chats'))[0].unreadCount, 0);
});

test('reading clears the unread count and tells the sender', async () => {
  const { applicant, employer, channelId, path } = await openChat(server);
  await applicant.send('one');
  employer.socket.emit('read', { channelId });
  assert.deepEqual(await applicant.waitForEvent('read'), {
    channelId,
    userId: employer.id,
    seq: 1,
  });
  assert.equal((await getRecord(employer, path)).unreadCount, 0);
  assert.equal((await getRecord(applicant, path)).peerReadSeq, 1);
});

test('only the two parties can load a chat image', async () => {
  const { applicant, employer } = await openChat(server);
  const imageUrl = await uploadPhoto(applicant);
  await applicant.send(undefined, { imageUrl });
  await expectStatus(200, employer.get(imageUrl));
  await expectError('not_found', (await createOperator(server)).get(imageUrl));
});

test("a message cannot carry someone else's upload", async () => {
  const { applicant, employer } = await openChat(server);
  const { error } = await applicant.send(undefined, { imageUrl: await uploadPhoto(employer) });
  assert.deepEqual(Object.keys(error.fields), ['imageUrl']);
});

test('a block closes the chat in both directions until it is lifted', async () => {
  const { applicant, employer, path } = await openChat(server);
  await applicant.post('/blocks', { userId: employer.id });
  for (const party of [applicant, employer]) {
    const { isClosed, isBlockedByMe } = await getRecord(party, path);
    assert.deepEqual([isClosed, isBlockedByMe], [true, party === applicant]);
    assert.equal((await party.send('hello')).error.code, 'chat_closed');
  }
  await applicant.delete(`/blocks/${employer.id}`);
  assert.equal((await employer.send('hello')).seq, 1);
});

test('sending past the rate limit is refused with a code that the app retries', async () => {
  const { applicant } = await openChat(server);
  await server.services.rateLimits.consume('message', applicant.id, RATE_LIMITS.message.points);
  assert.equal((await applicant.send('hello')).error.code, 'rate_limited');
});

test('messages left unread for 15 minutes cause one e-mail', async () => {
  const { applicant, employer } = await openChat(server);
  await runInParallel(3, () => applicant.send('hello'));
  assert.equal(await countRemindersAfter(14 * MINUTE_MS, employer), 0);
  assert.equal(await countRemindersAfter(MINUTE_MS, employer), 1);
  await applicant.send('hello?');
  assert.equal(await countRemindersAfter(HOUR_MS, employer), 1);
});

test('messages read in time cause no e-mail', async () => {
  const { applicant, employer, channelId } = await openChat(server);
  await applicant.send('hello');
  await employer.socket.emitWithAck('read', { channelId });
  assert.equal(await countRemindersAfter(HOUR_MS, employer), 0);
});

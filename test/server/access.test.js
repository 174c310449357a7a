import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openChat } from './chat-fixture.js';
import { getItems } from './fixture.js';
import { API_CASES, OPEN_PAGE_ROUTES, OPERATOR_PAGE_ROUTES } from './route-cases.js';
import { callRoute, prepareRequest, resolveRoute, setUpServerWithRoutes } from './route-fixture.js';
import { SESSION_COOKIE } from '../../server/admin/sign-in.js';
import { SOCKET_EVENT_HANDLERS } from '../../server/features/chat/socket.js';
import { signInOperator } from '../admin/browser.js';
import { createEmployer, createMember, createOperator } from '../support/accounts.js';
import { createClient } from '../support/client.js';
import { createEsimOrder, createPost, createSimApplication } from '../support/records.js';
import { connectSocket } from '../support/sockets.js';

const SOCKET_EVENTS = ['join', 'message', 'read'];
const SIGN_IN_PATH = '/admin/sign-in';

const server = await setUpServerWithRoutes();
const stranger = createClient(server);

function createOutsiders() {
  return Promise.all(
    [createMember, createEmployer, createOperator].map((create) => create(server)),
  );
}

const outsiders = await createOutsiders();
const simOwner = await createMember(server);
const simApplication = await createSimApplication(simOwner);

test('the tables list every route and socket event', () => {
  const routes = [
    ...API_CASES.map(([route]) => route),
    ...OPEN_PAGE_ROUTES,
    ...OPERATOR_PAGE_ROUTES,
  ];
  assert.deepEqual([...server.schemasByRoute.keys()].sort(), [...new Set(routes)].sort());
  assert.deepEqual(Object.keys(SOCKET_EVENT_HANDLERS), SOCKET_EVENTS);
});

for (const [route, expectedStatuses, setUp] of API_CASES) {
  test(`${route} answers ${expectedStatuses.join(' ')}`, async () => {
    const { owner, ...request } = await prepareRequest(server, setUp);
    const [member, employer, operator] = await createOutsiders();
    const getStatus = async (client) => (await callRoute(client, route, request)).status;

    // The owner goes last, because their request may change or delete the record.
    const statuses = await Promise.all([stranger, member, employer, operator].map(getStatus));
    assert.deepEqual(statuses.toSpliced(3, 0, await getStatus(owner)), expectedStatuses);
  });
}

test("personal lists never include another user's records", async () => {
  const { applicant, employer } = await openChat(server);
  await Promise.all(
    [createSimApplication, createEsimOrder, createPost].map((create) => create(applicant)),
  );
  await applicant.post('/blocks', { userId: employer.id });

  for (const path of [
    '/sim/applications',
    '/esim/orders',
    '/applications',
    '/chats',
    '/me/posts',
    '/blocks',
  ]) {
    const lists = await Promise.all(
      [applicant, ...outsiders].map((client) => getItems(client, path)),
    );
    assert.deepEqual(
      lists.map((items) => items.length),
      [1, 0, 0, 0],
      path,
    );
  }
});

for (const route of OPEN_PAGE_ROUTES) {
  test(`${route} needs no session`, async () => {
    const { status, headers } = await callRoute(stranger, route, {});
    assert.notEqual(status, 401);
    assert.notEqual(headers.get('location'), SIGN_IN_PATH);
  });
}

for (const route of OPERATOR_PAGE_ROUTES) {
  test(`${route} sends everyone without an admin session to sign in`, async () => {
    for (const client of [stranger, simOwner, ...outsiders]) {
      const headers = { cookie: `${SESSION_COOKIE}=${client.token}` };
      const response = await callRoute(client, route, { params: simApplication, headers });
      assert.deepEqual([response.status, response.headers.get('location')], [303, SIGN_IN_PATH]);
    }
  });
}

test('an admin session passes the guard of every operator page', async () => {
  const browser = await signInOperator(server);
  for (const route of OPERATOR_PAGE_ROUTES.filter((name) => !name.endsWith('/sign-out'))) {
    const { method, path } = resolveRoute(route, simApplication);
    const { status, location } = await browser[method.toLowerCase()](path);
    assert.notEqual(location, SIGN_IN_PATH, route);
    assert.ok([200, 302, 303, 404, 422].includes(status), `${route} answered ${status}`);
  }
});

test('a socket needs a valid token', async () => {
  for (const token of [undefined, 'wrong', { length: 1 }]) {
    await assert.rejects(connectSocket(server, { token }), { data: { code: 'unauthorized' } });
  }
});

for (const event of SOCKET_EVENTS) {
  test(`the ${event} event is for the two parties only`, async () => {
    const { applicant, employer, channelId } = await openChat(server);
    const connections = await Promise.all(outsiders.map((client) => connectSocket(server, client)));

    const errorCodes = [];
    for (const { socket } of [applicant, employer, ...connections]) {
      const { error } = await socket.emitWithAck(event, { channelId, clientId: 'a', text: 'Hi' });
      errorCodes.push(error?.code);
    }
    assert.deepEqual(errorCodes, [undefined, undefined, 'not_found', 'not_found', 'not_found']);
    assert.deepEqual(
      connections.flatMap(({ getEvents }) => getEvents(event)),
      [],
    );
  });
}

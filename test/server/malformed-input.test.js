import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { openChat } from './chat-fixture.js';
import { API_CASES, OPEN_PAGE_ROUTES, OPERATOR_PAGE_ROUTES } from './route-cases.js';
import { callRoute, prepareRequest, resolveRoute, setUpServerWithRoutes } from './route-fixture.js';
import { SOCKET_EVENT_HANDLERS } from '../../server/features/chat/socket.js';
import { signInOperator } from '../admin/browser.js';
import { createMember } from '../support/accounts.js';
import { createSimApplication } from '../support/records.js';

const SEED = 20_270_108;
const RUNS_PER_INPUT = 15;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const EDGE_VALUES = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '%', '../..', "' or 1=1 --", '__proto__'],
  ...['x'.repeat(6000), '1e999', '9'.repeat(30), '0000-00-00', '2027-02-30', '24:00'],
  ...[UNKNOWN_ID, `/uploads/${UNKNOWN_ID}`, [`/uploads/${UNKNOWN_ID}`]],
  ...[0, -1, 1.5, 2 ** 31, 1e308, true, null, [], [null], {}, { toString: 1 }],
];

const edgeValue = fc.constantFrom(...EDGE_VALUES);
const cursorValue = fc
  .array(fc.oneof(edgeValue, fc.constantFrom('2027-01-01T00:00:00.000Z', UNKNOWN_ID, 1)), {
    maxLength: 3,
  })
  .map((values) => Buffer.from(JSON.stringify(values)).toString('base64url'));
const oddValue = fc.oneof(
  { arbitrary: edgeValue, weight: 5 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  cursorValue,
);

const server = await setUpServerWithRoutes();

function encodeValue(value) {
  const text = typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  return encodeURIComponent(text);
}

/** Checks `assertHandled(input, value)` for seeded odd values in each of `inputs`. */
function checkOddValues(inputs, assertHandled) {
  const property = fc.asyncProperty(fc.constantFrom(...inputs), oddValue, assertHandled);
  return fc.assert(property, {
    seed: SEED,
    numRuns: inputs.length * RUNS_PER_INPUT,
    endOnFailure: true,
  });
}

/** Lists a route's inputs as paths into a request, such as ['body', 'delivery', 'street']. */
function listInputs(route, { body }) {
  const schema = server.schemasByRoute.get(route);
  const listFields = (part) => Object.keys(schema[part]?.shape ?? {}).map((name) => [part, name]);
  return [
    ['body'],
    ...['params', 'querystring', 'body'].flatMap(listFields),
    ...Object.keys(body?.delivery ?? {}).map((name) => ['body', 'delivery', name]),
  ];
}

function replaceValue(object, [key, ...restKeys], value) {
  return {
    ...object,
    [key]: restKeys.length > 0 ? replaceValue(object[key], restKeys, value) : value,
  };
}

function buildOddRequest(request, input, value) {
  const [part, name] = input;
  if (part === 'querystring') return { ...request, query: `?${name}=${encodeValue(value)}` };
  return replaceValue(request, input, part === 'params' ? encodeValue(value) : value);
}

for (const [route, , setUp] of API_CASES) {
  test(`${route} never answers an odd value with a 5xx`, async () => {
    let request = await prepareRequest(server, setUp);
    await checkOddValues(listInputs(route, request), async (input, value) => {
      const { status, body } = await callRoute(
        request.owner,
        route,
        buildOddRequest(request, input, value),
      );
      assert.ok(status < 500, `Answered ${status}`);
      if (status >= 400)
        assert.deepEqual([typeof body.code, typeof body.message], ['string', 'string']);
      // A second application would be refused before its values reached the database.
      if (status === 201 && route.endsWith('/applications'))
        request = await prepareRequest(server, setUp);
    });
  });
}

test('no page answers an odd path or query with a 5xx', async () => {
  const browser = await signInOperator(server);
  const { id } = await createSimApplication(await createMember(server));
  const routes = [...OPEN_PAGE_ROUTES, ...OPERATOR_PAGE_ROUTES].filter((route) =>
    route.startsWith('GET'),
  );
  const queryNames = ['cursor', 'q', 'state', 'date', 'email', 'language', 'notice', 'lat', 'lng'];

  await checkOddValues(routes, async (route, value) => {
    const text = encodeValue(value);
    const oddPath = resolveRoute(route, { id: text }).path.replace('*', text);
    const oddQuery = queryNames.map((name) => `${name}=${text.slice(0, 900)}`).join('&');
    for (const path of [oddPath, `${resolveRoute(route, { id }).path}?${oddQuery}`]) {
      const { status } = await browser.get(path);
      assert.ok(status < 500, `${path} answered ${status}`);
    }
  });
});

for (const event of Object.keys(SOCKET_EVENT_HANDLERS)) {
  test(`the ${event} event never answers an odd value with an internal error`, async () => {
    const { applicant, channelId } = await openChat(server);
    const request = { payload: { channelId, clientId: 'a', text: 'Hello' } };
    const fields = ['channelId', 'clientId', 'text', 'imageUrl'];
    let runCount = 0;

    await checkOddValues(
      [['payload'], ...fields.map((name) => ['payload', name])],
      async (input, value) => {
        request.payload.clientId = String((runCount += 1));
        const { error } = await applicant.socket.emitWithAck(
          event,
          replaceValue(request, input, value).payload,
        );
        assert.ok([undefined, 'invalid', 'not_found'].includes(error?.code), error?.code);
      },
    );
  });
}

import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';

import { sql } from 'kysely';

import { ERROR_STATUS_BY_CODE } from '../../domain/errors.js';
import { expectStatus } from '../support/client.js';
import { insertCatalogue } from '../support/records.js';
import { startTestServer } from '../support/server.js';
import { waitUntil } from '../support/wait.js';

/** Starts the server that a file's tests share. Each test creates its own accounts and records. */
export async function setUpServer(options) {
  const server = await startTestServer(options);
  afterEach(() => server.clock.reset());
  after(() => server.close());
  await insertCatalogue(server);
  return server;
}

/** Awaits a response, asserts that it is the API error `code`, and returns its body. */
export async function expectError(code, pendingResponse) {
  const body = await expectStatus(ERROR_STATUS_BY_CODE[code], pendingResponse);
  assert.equal(body.code, code);
  return body;
}

/** Asserts a 422 that names exactly `field`, and returns the field's message. */
export async function expectFieldError(field, pendingResponse) {
  const { fields } = await expectError('invalid', pendingResponse);
  assert.deepEqual(Object.keys(fields), [field]);
  return fields[field];
}

export function getRecord(client, path) {
  return expectStatus(200, client.get(path));
}

export async function getItems(client, path) {
  const { items } = await getRecord(client, path);
  return items;
}

export function getIds(records) {
  return records.map(({ id }) => id);
}

/** Returns every row of every table as text, the job queue's included. Bytes appear as hex. */
export async function dumpDatabase(db) {
  const { rows: tables } = await sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(db);
  const lines = [];
  for (const { name } of tables) {
    const { rows } = await sql`select to_jsonb(t)::text as json from ${sql.raw(name)} t`.execute(
      db,
    );
    lines.push(...rows.map(({ json }) => `${name} ${json}`));
  }
  return lines;
}

export function assertNoLineContains(lines, secrets) {
  const needles = secrets.map((secret) => secret.toLowerCase());
  const matches = lines.filter((line) => needles.some((text) => line.toLowerCase().includes(text)));
  assert.deepEqual(matches, []);
}

/** One entry per charge of the account: how many times that charge was refunded. */
export function listRefundCounts(providers, account) {
  return providers.payments.getCharges(account.id).map(({ refundKeys }) => refundKeys.size);
}

export function waitForMail(server, account, subjectPattern) {
  const getMails = () => server.mailer.getMailsTo(account.email);
  return waitUntil(() => getMails().find(({ subject }) => subjectPattern.test(subject)));
}

/** Holds calls to a provider's method until `release`, and then lets them take effect. */
export function holdCalls(context, provider, method) {
  const callProvider = provider[method];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const { mock } = context.mock.method(provider, method, async (...parameters) => {
    await released;
    return callProvider(...parameters);
  });
  context.after(() => release());
  return { mock, release, waitForCall: () => waitUntil(() => mock.callCount() > 0) };
}

/** Makes a provider's method reject, for the rest of the test or for `times` calls. */
export function failCalls(context, provider, method, times = Infinity) {
  const reject = () => Promise.reject(new Error(`${method} is down`));
  return context.mock.method(provider, method, reject, { times }).mock;
}

export function sweepPaymentsAfter(server, durationMs) {
  server.clock.advance(durationMs);
  return server.services.settlement.settleDuePayments();
}

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';

import { createDeployment } from './process-fixture.js';
import { buildEnvironment } from '../support/server.js';

const { database, db, close } = await createDeployment();
after(close);

function runScript(commandLine, env) {
  const cwd = path.join(import.meta.dirname, '../..');
  return promisify(execFile)(process.execPath, commandLine.split(' '), { cwd, env });
}

function runOperatorCommand(argumentText) {
  return runScript(`scripts/operator.js ${argumentText}`, { DATABASE_URL: database.url });
}

async function getRole(email) {
  const user = await db
    .selectFrom('users')
    .select('role')
    .where('email', '=', email)
    .executeTakeFirst();
  return user.role;
}

test('the operator command works on an empty database, with only DATABASE_URL', async () => {
  await runOperatorCommand('add Jisoo@Example.com');
  assert.equal(await getRole('jisoo@example.com'), 'operator');
});

test('removing an operator restores their earlier role', async () => {
  const email = 'owner@example.com';
  await runOperatorCommand('add first@example.com');
  await db.insertInto('users').values({ email, role: 'employer', language: 'ko' }).execute();
  await runOperatorCommand(`add ${email}`);
  await runOperatorCommand(`remove ${email}`);
  assert.equal(await getRole(email), 'employer');
});

for (const [argumentText, stderr] of [
  ['promote a@example.com', /^Usage: /],
  ['add jisoo', /not an e-mail address/],
  ['remove nobody@example.com', /is not an operator/],
]) {
  test(`"operator ${argumentText}" fails with a clear message`, async () => {
    await assert.rejects(runOperatorCommand(argumentText), { code: 1, stderr });
  });
}

test('the server does not start without a secret key', async () => {
  const start = runScript('server/index.js', buildEnvironment(database, { SECRET_KEY: '' }));
  await assert.rejects(start, { code: 1, stderr: /SECRET_KEY: is required\n$/ });
});

test('the server names a database that it cannot reach, in one line', async () => {
  const missingDatabase = { url: database.url.replace('dochak_test', 'dochak_missing') };
  const start = runScript('server/index.js', buildEnvironment(missingDatabase));
  await assert.rejects(start, { code: 1, stderr: /^DATABASE_URL: cannot connect.*\n$/ });
});

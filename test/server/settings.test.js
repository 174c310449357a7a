import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';

import { createKeys } from '../../server/keys.js';
import { loadProviders, wrapProviders } from '../../server/providers/index.js';
import { parseSettings } from '../../server/settings.js';
import { DEFAULT_TIMINGS } from '../../server/timings.js';

const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://dochak@db.test/dochak',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: '"Dochak, Inc." <hello@dochak.test>',
  PUBLIC_URL: 'https://dochak.test/',
  SECRET_KEY: randomBytes(32).toString('base64'),
};

const parseWith = (overrides) => parseSettings({ ...REQUIRED_ENVIRONMENT, ...overrides });

test('the required settings are enough, and the defaults trust nothing', () => {
  const { appUrl, supportEmail, trustProxy, mapTileUrl, providersModule } = parseWith({ PORT: '' });
  assert.deepEqual([appUrl, supportEmail], ['https://dochak.test/app', 'hello@dochak.test']);
  assert.deepEqual([trustProxy, mapTileUrl, providersModule], [false, null, null]);
});

for (const name of Object.keys(REQUIRED_ENVIRONMENT)) {
  test(`a missing ${name} is named`, () => {
    assert.throws(() => parseWith({ [name]: '' }), new RegExp(`${name}: is required`));
  });
}

for (const [name, value] of [
  ['SECRET_KEY', randomBytes(16).toString('base64')],
  ['DATABASE_URL', 'mysql://user:hunter2@db.test'],
  ['PUBLIC_URL', 'dochak.test'],
  ['PUBLIC_URL', 'https://dochak.test/prefix'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'nginx'],
  ['MAP_TILE_URL', 'https://tiles.test/map.png'],
]) {
  test(`an invalid ${name} is named without its value`, () => {
    const isNamed = ({ message }) => message.includes(`${name}: `) && !message.includes(value);
    assert.throws(() => parseWith({ [name]: value }), isNamed);
  });
}

test('a providers module that cannot be loaded is named', async () => {
  await assert.rejects(loadProviders('missing.js'), /PROVIDERS_MODULE: cannot load missing\.js/);
});

test('a provider that lacks a method is named', () => {
  const providers = { payments: { pay() {} } };
  assert.throws(
    () => wrapProviders(providers, DEFAULT_TIMINGS),
    /payments\.refund must be a function/,
  );
});

test('an encrypted ID number opens only with its own key and record id', () => {
  const keys = createKeys(randomBytes(32));
  const encrypted = keys.encryptIdNumber('010301-8123456', 'record-1');
  assert.equal(keys.decryptIdNumber(encrypted, 'record-1'), '010301-8123456');
  assert.throws(() => keys.decryptIdNumber(encrypted, 'record-2'), /authenticate/);
  assert.throws(
    () => createKeys(randomBytes(32)).decryptIdNumber(encrypted, 'record-1'),
    /authenticate/,
  );
});

import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import appConfig from '../../app.config.js';

function loadAppConfig(env) {
  return spawnSync(process.execPath, ['app.config.js'], { env, encoding: 'utf8' });
}

test('a release build without an API address fails, naming the setting', () => {
  const { status, stderr } = loadAppConfig({ EAS_BUILD_PROFILE: 'production' });
  assert.equal(status, 1);
  assert.match(stderr, /Error: EXPO_PUBLIC_API_URL/);
});

test('a release build with an https API address loads', () => {
  const env = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'https://dochak.example' };
  assert.equal(loadAppConfig(env).status, 0);
});

test('each of the three permissions has its own reason in five languages', () => {
  const reasons = Object.values(appConfig.locales).flatMap((path) =>
    Object.values(JSON.parse(readFileSync(path, 'utf8')).ios),
  );
  assert.equal(new Set(reasons).size, 3 * 5);
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { buildOpenApiDocument } from '../../server/openapi.js';

test('docs/openapi.json is current; `node scripts/build-openapi.js` rewrites it', async () => {
  const stored = await readFile(new URL('../../docs/openapi.json', import.meta.url), 'utf8');
  const generated = JSON.stringify(await buildOpenApiDocument());
  assert.deepEqual(JSON.parse(stored), JSON.parse(generated));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createBrowser, signInWithCode } from './browser.js';
import { PEOPLE } from '../../dev/sample/people.js';
import { PHRASES } from '../../dev/sample/phrases.js';
import { seedDatabase } from '../../dev/seed/index.js';
import { createTranslator } from '../../dev/stand-ins/translator.js';
import { LANGUAGES } from '../../domain/languages.js';
import { startTestServer } from '../support/server.js';

test('the sample data gives the operator login work in every queue', async (t) => {
  const translator = createTranslator({ faults: new Set() });
  const server = await startTestServer({ providers: { translator } });
  t.after(server.close);
  await seedDatabase(server.settings);
  const operator = createBrowser(server);
  await signInWithCode(server, operator, PEOPLE.operator.email);

  const states = (await operator.get('/admin/sim')).listTexts('td .pill');
  assert.deepEqual(
    new Set(states),
    new Set(['Submitted', 'Approved', 'Ready', 'Shipped', 'Activated', 'Rejected', 'Cancelled']),
  );
  assert.match((await operator.get('/admin/reports')).getText('.report'), /Luxury Gangnam flat/);
});

test('every sample phrase has all five languages', () => {
  for (const phrase of PHRASES) assert.deepEqual(Object.keys(phrase), LANGUAGES);
});

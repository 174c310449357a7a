import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ROLES } from '../../domain/account.js';
import { COUNTRY_CODES } from '../../domain/countries.js';
import { ESIM_STATES } from '../../domain/esim.js';
import { APPLICANT_FILTERS, APPLICATION_STATES } from '../../domain/job-applications.js';
import { JOB_TYPES } from '../../domain/job-types.js';
import { LANGUAGES } from '../../domain/languages.js';
import { BOARDS } from '../../domain/posts.js';
import { REPORT_REASONS } from '../../domain/reports.js';
import { FULFILMENTS } from '../../domain/sim-application.js';
import { SIM_STATES } from '../../domain/sim-states.js';
import { COUNTRY_NAMES, createI18n, MESSAGES } from '../../src/locales/index.js';
import { flattenMessages, listMessageVariables, readSource } from '../support/messages.js';

const ENUM_BY_KEY = {
  'language.names': LANGUAGES,
  'profile.roles': ROLES,
  'sim.states': SIM_STATES,
  'sim.status.titles': SIM_STATES,
  'sim.status.messages': SIM_STATES,
  'sim.fulfilments': FULFILMENTS,
  'jobs.types': JOB_TYPES,
  'applications.states': APPLICATION_STATES,
  'applicants.filters': APPLICANT_FILTERS,
  'community.boards': BOARDS,
  'moderation.reasons': REPORT_REASONS,
  'esim.states': ESIM_STATES,
  'esim.messages': ESIM_STATES,
};

const i18n = createI18n();
const source = readSource('src');
const literalKeys = source.match(/(?<=\bt\(\s*')[\w.]+/g);
const computedKeyPrefixes = source.match(/(?<=\bt\(\s*`)[\w.]+(?=\.\$\{)/g);

test('every key in the code has a message', () => {
  const keys = [...literalKeys, ...computedKeyPrefixes];
  assert.deepEqual(
    keys.filter((key) => !i18n.exists(key, { count: 2 })),
    [],
  );
});

test('every message is used by the code', () => {
  const usedKeys = [...literalKeys, ...computedKeyPrefixes];
  const unusedKeys = flattenMessages(MESSAGES.en)
    .map(([key]) => key.replace(/_(?:one|other)$/, ''))
    .filter((key) => !usedKeys.some((usedKey) => key === usedKey || key.startsWith(`${usedKey}.`)));
  assert.deepEqual(unusedKeys, []);
});

for (const [key, values] of Object.entries(ENUM_BY_KEY)) {
  test(`${key} has a message for exactly the values of its enum`, () => {
    assert.deepEqual(Object.keys(i18n.t(key, { returnObjects: true })).sort(), values.toSorted());
  });
}

for (const language of LANGUAGES.filter((code) => code !== 'en')) {
  test(`${language} has the keys and variables of English, without singular forms`, () => {
    const expectedVariables = listMessageVariables(MESSAGES.en).filter(
      ([key]) => !key.endsWith('_one'),
    );
    assert.deepEqual(listMessageVariables(MESSAGES[language]), expectedVariables);
  });
}

test('every country has a name in every language', () => {
  for (const language of LANGUAGES)
    assert.deepEqual(Object.keys(COUNTRY_NAMES[language]), COUNTRY_CODES);
});

test('the Korean text avoids the terms that a job board may not use', () => {
  assert.doesNotMatch(JSON.stringify(MESSAGES.ko), /취업 ?(?:지원|상담|추천)/);
});

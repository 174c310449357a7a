import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESIM_STATES } from '../../domain/esim.js';
import { ID_TYPES } from '../../domain/identity.js';
import { PAYMENT_STATES } from '../../domain/payments.js';
import { REPORT_REASONS, REPORT_TARGET_TYPES } from '../../domain/reports.js';
import { FULFILMENTS } from '../../domain/sim-application.js';
import { SIM_MOVE_DETAILS_SCHEMAS } from '../../domain/sim-moves.js';
import { SIM_STATES } from '../../domain/sim-states.js';
import { CATALOGUES } from '../../server/admin/catalogue/definitions.js';
import { ADMIN_MESSAGES } from '../../server/admin/locales/index.js';
import { LOGGED_ACTIONS, STATES_BY_FILTER } from '../../server/admin/sim/queries.js';
import { flattenMessages, listMessageVariables, readSource } from '../support/messages.js';

const source = readSource('server/admin');

function findInSource(pattern) {
  return [...source.matchAll(pattern)].map(([, capture]) => capture);
}

const CATALOGUE_NAMES = CATALOGUES.map(({ name }) => name);
const PROVIDER_NAMES = ['payments', 'esim', 'translator', 'cardReader'];

/** The values that complete each key built at run time, such as t(`states.${state}`). */
const SUFFIXES_BY_PREFIX = {
  pages: [...CATALOGUE_NAMES, ...findInSource(/\{ name: '([\w-]+)', icon:/g)],
  notices: ['moved', 'amended', 'saved', 'decided', 'suspended', 'lifted'],
  states: [...SIM_STATES, ...ESIM_STATES],
  paymentStates: PAYMENT_STATES,
  fulfilments: FULFILMENTS,
  fields: CATALOGUES.flatMap(({ fields }) => Object.keys(fields)),
  'sim.filters': Object.keys(STATES_BY_FILTER),
  'sim.idTypes': ID_TYPES,
  'sim.actions': LOGGED_ACTIONS,
  'sim.moves': Object.keys(SIM_MOVE_DETAILS_SCHEMAS),
  'payments.kinds': ['sim', 'esim'],
  'payments.problems': ['pending', 'paid', 'refund_pending'],
  'reports.types': REPORT_TARGET_TYPES,
  'reports.reasons': REPORT_REASONS,
  'reports.decisions': ['restore', 'dismiss', 'remove', 'takeDown', 'suspend'],
  'reports.warnings': ['remove', 'takeDown', 'suspend'],
  'catalogue.create': CATALOGUE_NAMES,
  'catalogue.edit': CATALOGUE_NAMES,
  'setup.steps': CATALOGUE_NAMES,
  'setup.providers': PROVIDER_NAMES,
  'setup.missingProviders': PROVIDER_NAMES,
};

const usedKeys = new Set([
  ...findInSource(/\b(?:t\(|hint: )'([\w.]+)'/g),
  ...findInSource(/\bt\(\[?`([\w.]+)\.\$\{/g).flatMap((prefix) =>
    SUFFIXES_BY_PREFIX[prefix].map((suffix) => `${prefix}.${suffix}`),
  ),
]);

for (const [language, messages] of Object.entries(ADMIN_MESSAGES)) {
  test(`${language} has exactly the keys that the admin view uses`, () => {
    const keys = flattenMessages(messages).map(([key]) => key);
    assert.deepEqual(keys.sort(), [...usedKeys].sort());
  });
}

test('each message has the same variables in both languages', () => {
  assert.deepEqual(
    listMessageVariables(ADMIN_MESSAGES.ko),
    listMessageVariables(ADMIN_MESSAGES.en),
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { createBrowser, signInOperator } from './browser.js';
import { CATALOGUES } from '../../server/admin/catalogue/definitions.js';
import { ADMIN_MESSAGES } from '../../server/admin/locales/index.js';
import { setUpServer } from '../server/fixture.js';
import { createMember } from '../support/accounts.js';
import {
  CATALOGUE,
  createEsimOrder,
  createPost,
  createReport,
  createSimApplication,
} from '../support/records.js';

const MARKUP = `"'></textarea><marquee>{{x}} $t(pages.sim)`;
const PAGE_PATHS = Object.keys(ADMIN_MESSAGES.en.pages).map((name) => `/admin/${name}`);

const server = await setUpServer();
const operator = await signInOperator(server);

await operator.submit('/admin/carriers', { id: 'nuri', name: MARKUP });
await operator.submit('/admin/plans', { ...CATALOGUE.plans[1], name: MARKUP, active: 'on' });
await operator.submit('/admin/pickup-points', {
  ...CATALOGUE.pickupPoints[1],
  terminal: MARKUP.slice(0, 30),
  name: MARKUP,
});
const member = await createMember(server, { displayName: MARKUP.slice(0, 30) });
const delivery = { postcode: '04050', street: `서울 마포구 양화로 45 ${MARKUP}`, unit: MARKUP };
const application = await createSimApplication(member, { fulfilment: 'delivery', delivery });
const post = await createPost(member, { title: MARKUP, body: MARKUP, sourceLang: 'vi' });
await createReport(await createMember(server), 'post', post.id, MARKUP);
await createEsimOrder(member);
const detailPath = `/admin/sim/${application.id}`;

for (const [name, path] of Object.entries({
  'the SIM pane': detailPath,
  'the reports queue': '/admin/reports',
  'the plan form': '/admin/plans/paid',
  'the pickup point list': '/admin/pickup-points',
})) {
  test(`stored markup stays text in ${name}`, async () => {
    const page = await operator.get(path);
    assert.ok(page.getText('main').includes(MARKUP));
    assert.equal(page.$('marquee').length, 0);
  });
}

test('markup in a search stays the value of its field', async () => {
  const page = await operator.get(`/admin/sim?${new URLSearchParams({ q: MARKUP })}`);
  assert.equal(page.getValue('q'), MARKUP);
  assert.equal(page.$('marquee').length, 0);
});

test('markup in a refused form stays the value of its field', async () => {
  const reason = MARKUP.repeat(20);
  const page = await operator.post(`${detailPath}/move`, { to: 'rejected', reason });
  assert.equal(page.getValue('reason'), reason);
});

for (const language of ['ko', 'en']) {
  test(`every page renders in ${language} with no raw key, placeholder or script`, async () => {
    const browser = await signInOperator(server);
    await browser.get(`/admin/sim?language=${language}`);
    for (const path of [...PAGE_PATHS, detailPath, '/admin/esim-packages?mode=create']) {
      const page = await browser.get(path);
      assert.equal(page.status, 200, path);
      assert.equal(page.$('html').attr('lang'), language, path);
      const text = page.getText('body').replaceAll(MARKUP, '').replaceAll(MARKUP.slice(0, 30), '');
      assert.doesNotMatch(text, /undefined|null|NaN|\{\{| [a-z]+\.[a-z]/, path);
      assert.equal(page.$('script, [style]').length, 0, path);
      assert.match(page.headers.get('content-security-policy'), /default-src 'self'/, path);
    }
  });
}

test("the first visit follows the browser's language, errors included", async () => {
  const browser = createBrowser(server, { 'accept-language': 'ko-KR,ko;q=0.9' });
  await browser.get('/admin/sign-in');
  const page = await browser.post('/admin/sign-in', { email: 'jisoo' });
  assert.match(page.getText('#email-note'), /이메일/);
});

test('the style sheets and the logo load before sign-in', async () => {
  const browser = createBrowser(server);
  const { $ } = await browser.get('/admin/sign-in');
  for (const { attribs } of $('link')) {
    assert.equal((await browser.get(attribs.href)).status, 200, attribs.href);
  }
});

test('an unknown address or record gets an error page', async () => {
  for (const path of ['unknown', 'sim/1', `sim/${randomUUID()}`, 'plans/%00', 'uploads/1']) {
    const page = await operator.get(`/admin/${path}`);
    assert.equal(page.status, 404, path);
    assert.equal(page.getText('h1'), 'That did not work');
  }
});

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    '\0',
    '\ud800',
    '9'.repeat(40),
    '__proto__',
    'constructor',
    '2027-02-30',
    '%',
  ),
  fc.constantFrom('nuri', '1', 'on', 'post', 'remove', 'rejected', randomUUID()),
  fc.string({ unit: 'binary' }),
);

function generateFields(names) {
  return fc.record(Object.fromEntries(names.map((name) => [name, oddText])), { requiredKeys: [] });
}

function assertNoServerError(names, sendRequest) {
  const property = fc.asyncProperty(generateFields(names), async (fields) => {
    assert.ok((await sendRequest(fields)).status < 500);
  });
  return fc.assert(property, { seed: 1, numRuns: 20 });
}

for (const path of PAGE_PATHS) {
  test(`odd query values never fail ${path}`, () =>
    assertNoServerError(['q', 'cursor', 'filter', 'date', 'notice', 'language', 'mode'], (query) =>
      operator.get(`${path}?${new URLSearchParams(query)}`),
    ));
}

const FIELD_NAMES_BY_FORM = {
  'sign-in': ['email'],
  verify: ['email', 'code'],
  reports: ['decision', 'targetType', 'targetId'],
  'sim/:id/amend': ['arrivalDate', 'pickupPointId', 'delivery', 'delivery.postcode', 'to'],
  'sim/:id/move': ['to', 'from', 'reason'],
  ...Object.fromEntries(CATALOGUES.map(({ name, fields }) => [name, Object.keys(fields)])),
};

for (const [form, names] of Object.entries(FIELD_NAMES_BY_FORM)) {
  test(`odd field values never fail the form ${form}`, () =>
    assertNoServerError(names, (fields) =>
      operator.post(`/admin/${form.replace(':id', application.id)}`, fields),
    ));
}

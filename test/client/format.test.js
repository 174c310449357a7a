import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '../../domain/dates.js';
import { createI18n } from '../../src/locales/index.js';
import { formatDataSize } from '../../src/screens/esim/data-size.js';
import { createFormatters } from '../../src/utils/format.js';

const i18n = createI18n();
const getFormatters = (language) => createFormatters(language, i18n.getFixedT(language));

test('money uses the digit grouping of the language', () => {
  assert.equal(getFormatters('en').formatMoney(10_700), '₩10,700');
  assert.equal(getFormatters('vi').formatMoney(10_700), '₩10.700');
});

test('a date follows the order of the language', () => {
  assert.equal(getFormatters('en').formatDate('2001-03-01'), '1 Mar 2001');
  assert.equal(getFormatters('ja').formatDate('2001-03-01'), '2001年3月1日');
});

test('a data size is rounded down', () => {
  assert.equal(formatDataSize(5119, getFormatters('en')), '4.9 GB');
});

test('a data size under 1,024 MB stays in megabytes', () => {
  assert.equal(formatDataSize(1023, getFormatters('en')), '1,023 MB');
});

test('an age uses the plural rules of the language', (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: 2 * HOUR_MS });
  const { formatAge } = getFormatters('en');
  assert.equal(formatAge('1970-01-01T01:00:00Z'), '1 hour ago');
  assert.equal(formatAge('1970-01-01T00:00:00Z'), '2 hours ago');
});

test('a Seoul district follows the address order of the language', () => {
  assert.equal(getFormatters('en').formatFullArea('seoul-mapo'), 'Mapo-gu, Seoul');
  assert.equal(getFormatters('ko').formatFullArea('seoul-mapo'), '서울 마포구');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, getSeoulDate, isCalendarDate } from '../../domain/dates.js';
import { getMinimumWageKrw, hasMinimumWageForYear } from '../../domain/minimum-wage.js';

test('the Seoul date changes at 15:00 UTC', () => {
  assert.equal(getSeoulDate(new Date('2027-01-07T14:59:59.999Z')), '2027-01-07');
  assert.equal(getSeoulDate(new Date('2027-01-07T15:00:00Z')), '2027-01-08');
});

test('adding days crosses a leap day', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});

test('only existing dates in YYYY-MM-DD form are calendar dates', () => {
  const dates = [
    '2000-02-29',
    '2027-02-29',
    '2027-13-01',
    '2027-1-1',
    '0001-01-01',
    '2027-01-01T00:00Z',
    '',
  ];
  assert.deepEqual(dates.filter(isCalendarDate), ['2000-02-29']);
});

test('the minimum wage changes at New Year in Seoul', () => {
  assert.equal(getMinimumWageKrw(new Date('2026-12-31T14:59:00Z')), 10_320);
  assert.equal(getMinimumWageKrw(new Date('2026-12-31T15:00:00Z')), 10_700);
});

test('the latest wage carries forward into a year that is flagged as missing', () => {
  assert.equal(hasMinimumWageForYear(2090), false);
  assert.ok(getMinimumWageKrw(new Date('2090-06-01')) >= 10_700);
});

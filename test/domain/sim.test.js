import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatViolations, listViolations } from './violations.js';
import { findBestPlanIds, UNLIMITED } from '../../domain/plans.js';
import { findSimViolations, fulfilmentSchema, isOpenAt } from '../../domain/sim-application.js';

// Just after midnight on 8 January in Seoul.
const now = new Date('2027-01-07T15:30:00Z');

for (const [fulfilment, arrivalDate, expected] of [
  ['airport', '2027-01-07', ['arrivalDate: dateInPast']],
  ['airport', '2027-01-08', []],
  ['airport', '2027-04-08', []],
  ['airport', '2027-04-09', ['arrivalDate: dateTooFar']],
  ['store', '2027-01-01', []],
]) {
  test(`${fulfilment} pickup on 8 January ${expected.length > 0 ? 'refuses' : 'takes'} an arrival on ${arrivalDate}`, () => {
    const violations = findSimViolations({ fulfilment, arrivalDate }, { plan: {}, now });
    assert.deepEqual(formatViolations(violations), expected);
  });
}

for (const [fulfilment, fields] of [
  ['store', ['pickupPointId']],
  ['airport', ['pickupPointId', 'arrivalDate', 'arrivalTime']],
  ['delivery', ['delivery']],
]) {
  test(`${fulfilment} needs ${fields.join(', ')}`, () => {
    const expected = fields.map((field) => `${field}: required`);
    assert.deepEqual(listViolations(fulfilmentSchema, { fulfilment, arrivalDate: '' }), expected);
  });
}

const TIMES = ['01:59', '02:00', '07:00', '21:59', '22:00'];

for (const [opensAt, closesAt, expected] of [
  ['07:00', '22:00', ['07:00', '21:59']],
  ['22:00', '02:00', ['01:59', '22:00']],
  ['00:00', '00:00', TIMES],
]) {
  test(`hours of ${opensAt} to ${closesAt} cover ${expected.join(', ')}`, () => {
    assert.deepEqual(
      TIMES.filter((time) => isOpenAt({ opensAt, closesAt }, time)),
      expected,
    );
  });
}

const PLANS = [
  { id: 'light', monthlyKrw: 9900, dataGb: 100, contractMonths: 0 },
  { id: 'max', monthlyKrw: 59_000, dataGb: UNLIMITED, contractMonths: 0 },
];

test('the lowest price and unlimited data are the best values', () => {
  assert.deepEqual(findBestPlanIds(PLANS, 'monthlyKrw'), ['light']);
  assert.deepEqual(findBestPlanIds(PLANS, 'dataGb'), ['max']);
});

test('no plan is best in a row where all are equal', () => {
  assert.deepEqual(findBestPlanIds(PLANS, 'contractMonths'), []);
});

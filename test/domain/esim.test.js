import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from './violations.js';
import { calculateUsage, isUsageStale } from '../../domain/esim.js';

test('1,536 of 5,120 MB leaves 3.5 GB, with 30% used', () => {
  assert.deepEqual(calculateUsage({ usedMb: 1536, totalMb: 5120 }), {
    remainingMb: 3584,
    usedPercent: 30,
  });
});

test('the percentage is rounded down', () => {
  assert.equal(calculateUsage({ usedMb: 5119, totalMb: 5120 }).usedPercent, 99);
});

test('remaining data is never negative, and the percentage stays within 0 to 100', () => {
  const property = fc.property(fc.record({ usedMb: fc.nat(), totalMb: fc.nat() }), (usage) => {
    const { remainingMb, usedPercent } = calculateUsage(usage);
    assert.ok(remainingMb >= 0 && usedPercent >= 0 && usedPercent <= 100);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('usage is stale once it is more than 24 hours old', () => {
  const order = { usageCheckedAt: '2027-01-07T09:00:00.000Z' };
  assert.equal(isUsageStale(order, new Date('2027-01-08T09:00:00Z')), false);
  assert.equal(isUsageStale(order, new Date('2027-01-08T09:00:01Z')), true);
});

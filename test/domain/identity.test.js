import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { listViolations, PROPERTY_OPTIONS } from './violations.js';
import { addDays } from '../../domain/dates.js';
import { getBirthDateFromCardNumber, maskIdNumber } from '../../domain/identity.js';
import { identitySchema } from '../../domain/sim-application.js';

const IDENTITY = {
  idType: 'residence_card',
  fullName: 'NGUYEN THI LINH',
  idNumber: '010301-8123456',
  nationality: 'VN',
  birthDate: '2001-03-01',
  consent: true,
};

test('a card number gives its birth date, whatever its check digit', () => {
  const serialNumbers = fc.integer({ min: 100_000, max: 999_999 });
  const property = fc.property(fc.nat(30_000), serialNumbers, (dayCount, serial) => {
    const birthDate = addDays('1940-01-01', dayCount);
    const genderDigit = birthDate < '2000' ? 5 : 8;
    const cardNumber = `${birthDate.slice(2).replaceAll('-', '')}-${genderDigit}${serial}`;
    assert.equal(getBirthDateFromCardNumber(cardNumber), birthDate);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

for (const idNumber of ['0103018123456', '010301 - 8123456', '０１０３０１－８１２３４５６']) {
  test(`"${idNumber}" equals the plain card number`, () => {
    assert.equal(identitySchema.parse({ ...IDENTITY, idNumber }).idNumber, IDENTITY.idNumber);
  });
}

for (const [changes, expected] of [
  [{ idNumber: '011301-8123456' }, 'idNumber: cardNumber'],
  [{ idNumber: '010301-812345' }, 'idNumber: cardNumber'],
  [{ idNumber: '010301-3123456' }, 'idNumber: citizenNumber'],
  [{ birthDate: '2001-01-03' }, 'birthDate: birthDateMismatch'],
  [{ idType: 'passport', idNumber: 'C12' }, 'idNumber: passportNumber'],
  [{ fullName: '응우옌' }, 'fullName: latinName'],
  [{ nationality: 'XX' }, 'nationality: country'],
  [{ consent: false }, 'consent: consent'],
]) {
  test(`${JSON.stringify(changes)} is refused with ${expected}`, () => {
    assert.deepEqual(listViolations(identitySchema, { ...IDENTITY, ...changes }), [expected]);
  });
}

for (const fullName of [
  'SUHARTO',
  "O'BRIEN-SMITH, JOHN JR.",
  'RAJ A/L KUMAR',
  'ABDUL RAHMAN '.repeat(8).trim(),
]) {
  test(`the name "${fullName.slice(0, 24)}" is kept as printed`, () => {
    assert.equal(identitySchema.parse({ ...IDENTITY, fullName }).fullName, fullName);
  });
}

test('a masked number hides the serial', () => {
  assert.equal(maskIdNumber('residence_card', '010301-8123456'), '010301-8••••••');
  assert.equal(maskIdNumber('passport', 'C1234567'), 'C1••••••');
});

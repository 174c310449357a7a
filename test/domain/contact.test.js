import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listViolations } from './violations.js';
import { emailField } from '../../domain/account.js';
import { deliverySchema } from '../../domain/address.js';
import { formatPhone, koreanMobileField, phoneField } from '../../domain/phone.js';

for (const text of [
  '010-2345-6789',
  '01023456789',
  '+82 10 2345 6789',
  '+82 010-2345-6789',
  '０１０ー２３４５−６７８９',
]) {
  test(`"${text}" is the mobile number +821023456789`, () => {
    assert.equal(phoneField.parse(text), '+821023456789');
    assert.equal(koreanMobileField.parse(text), '+821023456789');
  });
}

test('a leading 00 stands for the plus sign', () => {
  assert.equal(phoneField.parse('0086 138 0013 8000'), '+8613800138000');
});

test('a contact number may be foreign, but a SIM number may not', () => {
  assert.equal(phoneField.parse('+84 (0)91 234 5678'), '+84912345678');
  assert.deepEqual(listViolations(koreanMobileField, '+84912345678'), ['koreanMobile']);
});

test('a number that is too short is refused', () => {
  assert.deepEqual(listViolations(phoneField, '010-2345-67'), ['phone']);
});

test('Korean numbers are shown in national form, others in international form', () => {
  assert.deepEqual(['+821023456789', '+84912345678'].map(formatPhone), [
    '010-2345-6789',
    '+84 912 345 678',
  ]);
});

test('an address typed on a full-width keyboard equals the plain one', () => {
  assert.equal(emailField.parse(' Ｌｉｎｈ＠example。com '), 'linh@example.com');
});

for (const street of [
  '서울특별시 마포구 양화로 45',
  '마포구 와우산로29길 12',
  '서교동 395-166',
  '전남광주통합특별시 북구 용봉로 77',
  '45 Yanghwa-ro, Mapo-gu',
  '12, Wausan-ro 29-gil',
  'teheranro 152 gangnam',
]) {
  test(`"${street}" is accepted as an address in Korea`, () => {
    assert.deepEqual(listViolations(deliverySchema, { postcode: '04050', street }), []);
  });
}

for (const street of [
  '350 Fifth Avenue, New York',
  '12 Tay Son, Dong Da, Ha Noi',
  '東京都新宿区西新宿2-8-1',
  'Seoul',
]) {
  test(`"${street}" is not a deliverable address in Korea`, () => {
    assert.deepEqual(listViolations(deliverySchema, { postcode: '04050', street }), [
      'street: koreanAddress',
    ]);
  });
}

test('a postcode needs five digits and an assigned prefix', () => {
  const isAccepted = (postcode) => deliverySchema.shape.postcode.safeParse(postcode).success;
  const postcodes = ['04050', '０４０５０', '63100', '4050', '00000', '19000', '90210', '121-210'];
  assert.deepEqual(postcodes.filter(isAccepted), ['04050', '０４０５０', '63100']);
});

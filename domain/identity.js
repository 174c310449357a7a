import { isCalendarDate } from './dates.js';
import { compactCode, foldWidth, removeDiacritics } from './text.js';

export const ID_TYPES = ['residence_card', 'passport'];
export const FULL_NAME_MAX_LENGTH = 150;

const CENTURY_BY_GENDER_DIGIT = { 5: '19', 6: '19', 7: '20', 8: '20' };

/** ID documents print names in unaccented upper-case Latin; word order and spaces are kept. */
export function normalizeFullName(name) {
  return removeDiacritics(foldWidth(name))
    .replace(/[‘’ʻʼ`]/g, "'")
    .toUpperCase();
}

export function isLatinName(name) {
  return /^[A-Z'][A-Z ',./-]*$/.test(name) && /[A-Z]/.test(name);
}

/** Normalizes a card or passport number. Only card numbers have 13 digits. */
export function normalizeIdNumber(idNumber) {
  return compactCode(idNumber).replace(/^(\d{6})(\d{7})$/, '$1-$2');
}

/**
 * Returns the birth date encoded in a foreigner's card number, or null if the number is invalid.
 * The check digit is not tested: numbers issued since October 2020 have none.
 */
export function getBirthDateFromCardNumber(cardNumber) {
  const match = /^(\d\d)(\d\d)(\d\d)-([5-8])\d{6}$/.exec(cardNumber);
  if (!match) return null;
  const [, year, month, day, genderDigit] = match;
  const birthDate = `${CENTURY_BY_GENDER_DIGIT[genderDigit]}${year}-${month}-${day}`;
  return isCalendarDate(birthDate) ? birthDate : null;
}

export function findIdNumberViolations({ idType, idNumber, birthDate }) {
  if (!idNumber) return [{ field: 'idNumber', rule: 'required' }];
  if (idType === 'passport') {
    return /^[A-Z0-9]{5,12}$/.test(idNumber) ? [] : [{ field: 'idNumber', rule: 'passportNumber' }];
  }
  if (/^\d{6}-[1-4]\d{6}$/.test(idNumber)) return [{ field: 'idNumber', rule: 'citizenNumber' }];

  const encodedBirthDate = getBirthDateFromCardNumber(idNumber);
  if (!encodedBirthDate) return [{ field: 'idNumber', rule: 'cardNumber' }];
  if (birthDate && birthDate !== encodedBirthDate) {
    return [{ field: 'birthDate', rule: 'birthDateMismatch' }];
  }
  return [];
}

export function maskIdNumber(idType, idNumber) {
  const visibleLength = idType === 'passport' ? 2 : 'YYMMDD-G'.length;
  return idNumber.slice(0, visibleLength).padEnd(idNumber.length, '•');
}

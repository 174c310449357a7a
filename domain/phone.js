import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

import { foldWidth } from './text.js';
import { createRule } from './validation.js';

function parsePhone(text) {
  // Most countries write + as 00, which Korean dialling rules would read as a carrier prefix.
  const phone = parsePhoneNumberFromString(foldWidth(text).replace(/^00/, '+'), 'KR');
  return phone?.isValid() ? phone : null;
}

function isKoreanMobile(text) {
  // Any 010 number can be issued to a new line, including ranges that the library does not list.
  return /^\+8210\d{8}$/.test(text);
}

/** Parses a Korean number, or a foreign one with its country code, to E.164. */
export const phoneField = z
  .string()
  .overwrite((text) => parsePhone(text)?.number ?? text.trim())
  .refine((text) => parsePhone(text) !== null, createRule('phone'));

export const koreanMobileField = z
  .string()
  .overwrite((text) =>
    foldWidth(text)
      .replace(/[ .()-]/g, '')
      .replace(/^(?:\+?820?|0)(?=10)/, '+82'),
  )
  .refine(isKoreanMobile, createRule('koreanMobile'));

export function formatPhone(e164Number) {
  if (isKoreanMobile(e164Number)) return e164Number.replace(/^\+8210(\d{4})/, '010-$1-');
  const phone = parsePhoneNumberFromString(e164Number);
  return phone.country === 'KR' ? phone.formatNational() : phone.formatInternational();
}

import { z } from 'zod';

import { createTextField, makeOptional } from './fields.js';
import { compactCode, foldWidth } from './text.js';
import { createRule } from './validation.js';

// Assigned two-digit prefixes are 01-08, 10-18, 21-59 and 61-63.
const POSTCODE = /^(?:0[1-8]|1[0-8]|2[1-9]|[345]\d|6[1-3])\d{3}$/;

const KOREAN_ADDRESS_PATTERNS = [
  /[가-힣\d](?:로|길|동|읍|면|리|가)(?![가-힣])/,
  /[a-z\d]-(?:dong|si|gun|ri|ga|do)\b/i,
  /[a-z\d][ -](?:ro|gu|eup|myeon)\b/i,
  /(?:daero|gil)\b/i,
  /[a-z]{3}(?:ro|dong) ?\d|\d,? [a-z]{3,}(?:ro|dong)\b/i,
  /\b(?:korea|seoul|busan|daegu|incheon|gwangju|daejeon|ulsan|sejong|jeju)\b/i,
  /\b(?:gyeong|gangwon|chung(?:buk|nam|cheong)|jeon(?:buk|nam)|jeolla)/i,
];

function isKoreanStreet(street) {
  const folded = foldWidth(street);
  return /\d/.test(folded) && KOREAN_ADDRESS_PATTERNS.some((pattern) => pattern.test(folded));
}

export const deliverySchema = z.object({
  postcode: z
    .string()
    .overwrite(compactCode)
    .refine((postcode) => POSTCODE.test(postcode), createRule('postcode')),
  street: createTextField({ max: 200 }).refine(isKoreanStreet, createRule('koreanAddress')),
  unit: makeOptional(createTextField({ max: 100 })),
});

export function formatDeliveryAddress({ postcode, street, unit }) {
  return `${[street, unit].filter(Boolean).join(', ')} (${postcode})`;
}

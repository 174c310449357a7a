import { z } from 'zod';

import { COUNTRY_CODES, countryField } from '../../../domain/countries.js';
import {
  createIntegerField,
  createTextField,
  makeOptional,
  slugField,
  timeField,
} from '../../../domain/fields.js';
import { PAYMENT_MAX_KRW } from '../../../domain/payments.js';
import { UNLIMITED } from '../../../domain/plans.js';
import { foldWidth } from '../../../domain/text.js';

/**
 * One column of a catalogue table: how it is validated, edited and listed.
 * @typedef {object} CatalogueField
 * @property {import('zod').ZodType} schema Parses the form's text into the column's value.
 * @property {'text' | 'time' | 'select' | 'checkbox'} [control] Defaults to text.
 * @property {string} [inputMode]
 * @property {string} [hint] A text key.
 * @property {boolean} [isOptional]
 * @property {(value: unknown, helpers: object) => string} [formatValue]
 * @property {(context: object) => Option[] | Promise<Option[]>} [listOptions]
 *   Receives `db` and the view helpers.
 *
 * @typedef {{ value: string, label: string }} Option
 */

const GIGABYTES_MAX = 10_000;

function convertTypedGigabytes(value) {
  if (typeof value !== 'string') return value;
  const text = foldWidth(value).replace(/ ?gb$/i, '');
  return /^\d+(?:[.,]\d{1,2})?$/.test(text) ? Number(text.replace(',', '.')) : text;
}

export function defineText(max) {
  return { schema: createTextField({ max }) };
}

export function defineOptionalText(max) {
  return { schema: makeOptional(createTextField({ max })).default(null), isOptional: true };
}

export function defineInteger(min, max) {
  return { schema: createIntegerField({ min, max }), inputMode: 'numeric' };
}

export function defineMoney(min) {
  const formatValue = (amountKrw, { format }) => format.money(amountKrw);
  return { ...defineInteger(min, PAYMENT_MAX_KRW), formatValue };
}

export function defineGigabytes(min) {
  const schema = z.preprocess(convertTypedGigabytes, z.number().min(min).max(GIGABYTES_MAX));
  return { schema, inputMode: 'decimal', hint: 'catalogue.gigabytesHint' };
}

export function defineCheckbox({ initialValue }) {
  return { schema: z.stringbool().catch(false), control: 'checkbox', initialValue };
}

/** Extends a numeric field to accept -1 or the word for unlimited. */
export function allowUnlimited({ schema }) {
  const unlimitedSchema = z
    .preprocess(
      (value) => foldWidth(String(value)).toLowerCase(),
      z.enum([String(UNLIMITED), 'unlimited', '무제한']),
    )
    .transform(() => UNLIMITED);
  return {
    schema: z.union([unlimitedSchema, schema]),
    hint: 'catalogue.allowanceHint',
    formatValue: (value, { format }) => format.allowance(value),
  };
}

export const ID_FIELD = { schema: slugField, hint: 'catalogue.idHint' };
export const TIME_FIELD = { schema: timeField, control: 'time' };

export const COUNTRY_FIELD = {
  schema: countryField,
  control: 'select',
  listOptions: ({ format }) =>
    COUNTRY_CODES.map((code) => ({ value: code, label: format.country(code) })).sort((a, b) =>
      a.label.localeCompare(b.label),
    ),
};

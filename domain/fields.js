import { z } from 'zod';

import { isCalendarDate } from './dates.js';
import { LANGUAGES } from './languages.js';
import { countCodePoints, foldWidth, normalizeLine, normalizeText, parseInteger } from './text.js';
import { createRule } from './validation.js';

export function createTextField({ max, isMultiline = false, isRequired = true }) {
  return z
    .string()
    .overwrite(isMultiline ? normalizeText : normalizeLine)
    .refine((text) => !isRequired || text !== '', createRule('required'))
    .refine((text) => countCodePoints(text) <= max, createRule('tooLong', { max }))
    .meta({ maxLength: max });
}

function convertTypedInteger(value) {
  if (typeof value !== 'string') return value;
  return value.trim() === '' ? undefined : parseInteger(value);
}

export function createIntegerField({ min, max }) {
  const isInRange = (value) => Number.isInteger(value) && value >= min && value <= max;
  return z.preprocess(
    convertTypedInteger,
    z
      .unknown()
      .refine(isInRange, createRule('integerRange', { min, max }))
      .meta({ type: 'integer', minimum: min, maximum: max }),
  );
}

/** A blank string parses to null, which clears the field; an absent key stays undefined. */
export function makeOptional(field) {
  const convertBlank = (value) => (typeof value === 'string' && !value.trim() ? null : value);
  return z.preprocess(convertBlank, field.nullable()).optional();
}

export const languageField = z.enum(LANGUAGES);

export const slugField = z
  .string()
  .overwrite(foldWidth)
  .refine((id) => /^[a-z0-9][\w-]{0,59}$/i.test(id), createRule('slug'));

export const dateField = z
  .string()
  .overwrite(foldWidth)
  .refine(isCalendarDate, createRule('date'))
  .meta({ format: 'date' });

export const timeField = z
  .string()
  .overwrite((time) => foldWidth(time).replace(/^\d:/, '0$&'))
  .refine((time) => /^(?:[01]\d|2[0-3]):[0-5]\d$/.test(time), createRule('time'));

export const photoUrlField = z
  .string()
  .regex(/^\/uploads\/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

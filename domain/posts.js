import { z } from 'zod';

import {
  createIntegerField,
  createTextField,
  languageField,
  makeOptional,
  photoUrlField,
} from './fields.js';
import { addRules, createRule } from './validation.js';

export const BOARDS = ['lodging', 'trade', 'life'];
export const POST_TITLE_MAX_LENGTH = 100;
export const POST_BODY_MAX_LENGTH = 5000;
export const POST_MAX_PHOTOS = 5;
export const COMMENT_MAX_LENGTH = 1000;

const postFieldsSchema = z.object({
  board: z.enum(BOARDS),
  title: createTextField({ max: POST_TITLE_MAX_LENGTH }),
  body: createTextField({ max: POST_BODY_MAX_LENGTH, isMultiline: true }),
  photoUrls: z
    .array(photoUrlField)
    .overwrite((photoUrls) => [...new Set(photoUrls)])
    .refine(
      (photoUrls) => photoUrls.length <= POST_MAX_PHOTOS,
      createRule('tooManyPhotos', { max: POST_MAX_PHOTOS }),
    )
    .optional(),
  priceKrw: makeOptional(createIntegerField({ min: 0, max: 1_000_000_000 })),
  sourceLang: makeOptional(languageField),
});

export function findPostViolations({ board, priceKrw, isSold }) {
  if (board === 'trade') return [];
  if (typeof priceKrw === 'number') return [{ field: 'priceKrw', rule: 'tradeOnly' }];
  return isSold ? [{ field: 'isSold', rule: 'tradeOnly' }] : [];
}

export const postSchema = addRules(postFieldsSchema, findPostViolations);
export const postChangesSchema = postFieldsSchema.extend({ isSold: z.boolean() }).partial();

export const commentSchema = z.object({
  body: createTextField({ max: COMMENT_MAX_LENGTH, isMultiline: true }),
});

import { z } from 'zod';

import { ERROR_STATUS_BY_CODE } from '../../domain/errors.js';
import { languageField } from '../../domain/fields.js';

// Reply fields come from the database, so their formats are documented rather than checked.
export const uuidField = z.string().meta({ format: 'uuid' });
export const timestampField = z.string().meta({ format: 'date-time' });
export const calendarDateField = z.string().meta({ format: 'date' });

export const idParamsSchema = z.object({ id: z.guid().toLowerCase() });
export const pageQuerySchema = z.object({ cursor: z.string().max(500).optional() });
export const noContentSchema = z.undefined();

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUS_BY_CODE)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });

export const requiredIdempotencySchema = z.looseObject({
  'idempotency-key': z.string().regex(/^[\x20-\x7e]{1,200}$/),
});
export const optionalIdempotencySchema = requiredIdempotencySchema.partial();

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const translationShape = {
  translation: z.record(z.string(), z.string()).nullable(),
  translationState: z.enum(['none', 'pending', 'done', 'failed']),
};

export const translatedRecordShape = { sourceLang: languageField, ...translationShape };

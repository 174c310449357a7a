import { z } from 'zod';

import { normalizeLine } from '../../domain/text.js';
import { AppError, createNotFoundError } from '../errors.js';
import { describeError } from '../http/errors.js';

const SEARCH_MAX_LENGTH = 254;
const RETRYABLE_STATUS_CODES = [429, 503];

/** The query string of a list. A malformed value is ignored, since nobody typed it in a form. */
export const listQuerySchema = z.object({
  q: z
    .string()
    .overwrite((text) => normalizeLine(text.slice(0, SEARCH_MAX_LENGTH)))
    .catch(''),
  cursor: z.string().catch(''),
});

export function getRecordId(request, idField = z.guid()) {
  const { success, data } = idField.safeParse(request.params.id);
  if (!success) throw createNotFoundError();
  return data;
}

/**
 * @typedef {object} Refusal
 * @property {string} code
 * @property {string} message
 * @property {Record<string, string>} fields Messages by field name.
 * @property {Record<string, string>} values What the operator typed.
 */

/**
 * Builds the handler of a form. `submit` resolves to the address to redirect to. If it throws an
 * AppError, `renderForm(request, reply, refusal)` shows the form again.
 */
export function createFormHandler({ submit, renderForm }) {
  return async (request, reply) => {
    try {
      return reply.redirect(await submit(request, reply), 303);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { statusCode, body } = describeError(error, request.language);
      reply.code(RETRYABLE_STATUS_CODES.includes(statusCode) ? statusCode : 422);
      return renderForm(request, reply, { fields: {}, ...body, values: request.body });
    }
  };
}

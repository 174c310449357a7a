import { selectLanguage } from '../../domain/languages.js';
import { isConnectionError, isForeignKeyViolation } from '../db/errors.js';
import { AppError } from '../errors.js';
import { getText } from '../locales/index.js';

// These field messages make sense only beside their field.
const GENERIC_RULES = ['required', 'invalid'];

function convertToAppError(error) {
  if (error instanceof AppError) return error;
  if (error.statusCode === 403) return new AppError('forbidden');
  if (error.statusCode === 413) return new AppError('too_large');
  if (error.statusCode >= 400 && error.statusCode < 500) return new AppError('invalid');
  if (isConnectionError(error)) return new AppError('unavailable');
  // The referenced record was deleted while the request was running.
  if (isForeignKeyViolation(error)) return new AppError('not_found');
  return new AppError('internal');
}

/** Maps any error to its HTTP status and localized body. Internal details are never included. */
export function describeError(error, language) {
  const { code, statusCode, messageKey, violations } = convertToAppError(error);
  const body = { code, message: getText(language, `errors.${messageKey}`) };

  const fieldViolations = violations.filter(({ field }) => field !== '');
  if (fieldViolations.length === 0) return { statusCode, body };

  body.fields = {};
  for (const { field, rule, values } of fieldViolations) {
    body.fields[field] ??= getText(language, `validation.${rule}`, values);
  }
  const [{ field, rule }] = fieldViolations;
  if (Object.keys(body.fields).length === 1 && !GENERIC_RULES.includes(rule)) {
    body.message = body.fields[field];
  }
  return { statusCode, body };
}

export function getRequestLanguage(request) {
  const languageTags = request.headers['accept-language']?.split(',') ?? [];
  return request.user?.language ?? selectLanguage(languageTags);
}

export function sendError(error, request, reply) {
  const { statusCode, body } = describeError(error, getRequestLanguage(request));
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  if (error.retryAfterMs) reply.header('retry-after', Math.ceil(error.retryAfterMs / 1000));
  return reply.code(statusCode).type('application/json; charset=utf-8').send(body);
}

export function sendNotFound(request, reply) {
  return sendError(new AppError('not_found'), request, reply);
}

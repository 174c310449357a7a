import { ERROR_STATUS_BY_CODE } from '../domain/errors.js';
import { convertIssueToViolation } from '../domain/validation.js';

const MAX_VIOLATIONS = 50;

/** An expected refusal, which the client receives as a localized `{ code, message, fields? }`. */
export class AppError extends Error {
  name = 'AppError';

  /**
   * @param {string} code A key of ERROR_STATUS_BY_CODE.
   * @param {object} [options]
   * @param {string} [options.messageKey] A key under `errors` in the locales; defaults to `code`.
   * @param {import('../domain/validation.js').Violation[]} [options.violations]
   * @param {number} [options.retryAfterMs]
   * @param {Error} [options.cause]
   */
  constructor(code, { messageKey = code, violations = [], retryAfterMs, cause } = {}) {
    super(messageKey, { cause });
    this.code = code;
    this.statusCode = ERROR_STATUS_BY_CODE[code];
    this.messageKey = messageKey;
    this.violations = violations;
    this.retryAfterMs = retryAfterMs;
  }
}

export function createNotFoundError() {
  return new AppError('not_found');
}

export function createPhotoTooLargeError() {
  return new AppError('too_large', { messageKey: 'photo_too_large' });
}

export function createFieldError(field, rule) {
  return new AppError('invalid', { violations: [{ field, rule }] });
}

export function assertNoViolations(violations) {
  if (violations.length > 0) throw new AppError('invalid', { violations });
}

export function parseInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const violations = result.error.issues.slice(0, MAX_VIOLATIONS).map(convertIssueToViolation);
  throw new AppError('invalid', { violations });
}

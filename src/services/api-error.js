const TRANSIENT_CODES = ['network', 'rate_limited', 'unavailable', 'internal'];

/** A failed request. `code` is the server's error code, or `network` when it did not answer. */
export class ApiError extends Error {
  constructor({ code, message, fields = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.isTransient = TRANSIENT_CODES.includes(code);
  }
}

import { pino } from 'pino';

// E-mail addresses; tokens; and codes, phone, passport and card numbers.
const SENSITIVE_TEXT = /[^\s<>"'(/]{1,64}@[\w.-]+|[\w-]{43,}|[A-Z]{0,3}\d[\d-]{5,}/g;

export function redactText(text) {
  return String(text).replace(SENSITIVE_TEXT, '[redacted]');
}

/** Database, SMTP and provider errors quote user data, so only redacted text is kept. */
function serializeError(error) {
  if (!(error instanceof Error)) return { message: redactText(error) };
  return {
    type: error.name,
    code: error.code,
    message: redactText(error.message),
    stack: redactText(error.stack),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** The route pattern stands in for the URL, whose path and query can hold user data. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

/** `destination` is a writable stream and defaults to standard output. */
export function createLogger(level, destination) {
  const serializers = { err: serializeError, req: serializeRequest, msg: redactText };
  return pino({ level, serializers }, destination);
}

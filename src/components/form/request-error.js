import { getErrorMessage } from '../../utils/error-message.js';

/** Puts each of the server's field messages beside its field, and anything else under `root`. */
export function showRequestError(form, error, t) {
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  for (const [name, message] of fieldErrors) form.setError(name, { type: 'server', message });
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error, t) });
}

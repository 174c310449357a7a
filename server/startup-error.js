import { isConnectionError, isLoginError } from './db/errors.js';
import { SettingsError } from './settings.js';

/** Names the setting to correct where one is at fault; otherwise gives the stack trace. */
export function describeStartupError(error) {
  if (error instanceof SettingsError) return error.message;
  if (error.syscall === 'listen') return `HOST, PORT: ${error.message}`;
  if (isConnectionError(error) || isLoginError(error)) {
    return `DATABASE_URL: cannot connect to PostgreSQL: ${error.message || error.code}`;
  }
  return error.stack;
}

import { ApiError } from '../services/api-error.js';
import { DeviceError } from '../services/device-error.js';

/** Returns a sentence for the user. The server's messages are already in their language. */
export function getErrorMessage(error, t) {
  if (error instanceof DeviceError) return t(`errors.device.${error.code}`);
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  if (error.code === 'network') return t('errors.network');
  return Object.values(error.fields)[0] ?? error.message;
}

/** A failure on the device. `code` is the key of its message under `errors.device`. */
export class DeviceError extends Error {
  constructor(code, options) {
    super(`Device operation failed with code ${code}`, options);
    this.name = 'DeviceError';
    this.code = code;
  }
}

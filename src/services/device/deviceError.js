/** A failure that callers tell apart by `code`. */
export class DeviceError extends Error {
  constructor(code, message, {status, cause} = {}) {
    super(message, {cause});
    this.name = 'DeviceError';
    this.code = code;
    this.status = status;
  }
}

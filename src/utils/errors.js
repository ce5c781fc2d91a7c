/** A failure with a stable code, which errorMessages.js maps to the user's words. */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} detail Technical description, for logs.
   * @param {object} [options]
   * @param {number | null} [options.status] HTTP status, or null when no response arrived.
   * @param {{path: string, message: string}[]} [options.fields] Request fields that were refused.
   */
  constructor(code, detail, { status = null, fields = [], cause } = {}) {
    super(detail, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

/** Returns whether the same request may succeed later with no change. */
export function isRetryableStatus(status) {
  return status === null || status === 408 || status === 429 || status >= 500;
}

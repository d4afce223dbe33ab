/** A failure that the app expects. Screens translate its code, as `errors.<code>`. */
export class AppError extends Error {
  constructor(code, { status = null, body = null, cause } = {}) {
    super(code, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.body = body;
  }
}

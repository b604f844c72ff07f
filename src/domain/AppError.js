/** An expected failure. The UI translates `code` with `details`; `message` is for developers. */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

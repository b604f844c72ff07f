/**
 * Every failure of a link. The UI translates `code` and `details`. `message` is for developers and
 * never quotes a request, a response or a native error, since any of them can contain a password.
 */
export class DeviceLinkError extends Error {
  constructor(code, message = code, details = {}) {
    super(message);
    this.name = 'DeviceLinkError';
    this.code = code;
    this.details = details;
  }
}

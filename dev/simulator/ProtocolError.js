/** A request that the simulated device does not execute. It becomes an error response. */
export class ProtocolError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

export function assertParams(condition, message) {
  if (!condition) throw new ProtocolError('invalidParams', message);
}

export function assertRange(name, value, min, max) {
  assertParams(Number.isInteger(value), `${name}=${value} is not an integer`);
  if (value < min || value > max) {
    throw new ProtocolError('outOfRange', `${name}=${value} is outside ${min} to ${max}`);
  }
}

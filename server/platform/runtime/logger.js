import pino from 'pino';

/** Omits every other property: pg and HTTP clients attach row values and credentials to their errors. */
function serializeError(error) {
  const { name, code, message, stack, cause } = error;
  return { name, code, message, stack, cause: cause ? serializeError(cause) : undefined };
}

export function createLogger(level) {
  return pino({ level, serializers: { err: serializeError } });
}

// Structured logs that hold no position, token, code or e-mail address.

import { pino, type DestinationStream, type Logger } from 'pino';

// Other error properties can quote row values or mail recipients.
function serializeError(error: NodeJS.ErrnoException) {
  return { type: error.name, code: error.code, stack: error.stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

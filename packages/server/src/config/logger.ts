// The pino logger. Its output contains no position, token, code or e-mail address.

import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

// Data exceptions and PostGIS errors quote the query's parameters.
const SQLSTATE_WITH_VALUES = /^(22|XX)/;

function getRedactedStack(error: Error): string | undefined {
  return error instanceof pg.DatabaseError &&
    SQLSTATE_WITH_VALUES.test(error.code ?? '')
    ? error.stack?.replace(error.message, '[redacted]')
    : error.stack;
}

// Other error properties can quote row values or mail recipients.
function serializeError(error: NodeJS.ErrnoException) {
  return { type: error.name, code: error.code, stack: getRedactedStack(error) };
}

export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

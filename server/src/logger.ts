import { type DestinationStream, type Level, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  code: unknown;
  stack: string | undefined;
}

/** A database error quotes its statement and values, which can be personal data, so only its code and frames are logged. */
function serializeError(error: Error & { code?: unknown }): SerializedError {
  const stack =
    'sqlState' in error ? error.stack?.replace(error.message, '') : error.stack;
  return { type: error.name, code: error.code, stack };
}

export function createLogger(
  level: Level | 'silent',
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

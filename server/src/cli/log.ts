import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/**
 * Only what is known to be safe. Libraries hang all sorts on their errors: Drizzle a query's
 * values, PostgreSQL the row that failed, a mailer its recipients.
 */
function describeError(error: unknown): unknown {
  if (typeof error !== 'object' || error === null) return { message: String(error) };
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return {
    name,
    code,
    message: error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : message,
    stack: stack
      ?.replace(message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

/** One JSON object a line, on standard output unless told otherwise. */
export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      // A request's address and headers can hold a search, a code or a token.
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
      hooks: {
        // Given no message, pino would take the error's own.
        logMethod(args, write) {
          write.apply(this, typeof args[0] === 'object' && !args[1] ? [args[0], 'failed'] : args);
        },
      },
    },
    destination,
  );
}

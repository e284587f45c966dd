import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import { redactQueryError } from '../db/queryErrors.js';

/** Lists the fields to log, because an error's other properties can hold a request or a row. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;

  const { message, stack, cause } = redactQueryError(error);
  return { type: error.constructor.name, message, stack, cause: serializeError(cause) };
}

/** Logs the route pattern, because a URL can hold a share slug or an authorization code. */
function serializeRequest({ method, routeOptions }: FastifyRequest): object {
  return { method, route: routeOptions.url };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError, req: serializeRequest },
      hooks: {
        // Given only an error, pino copies its message to `msg` without calling the serializer.
        logMethod([subject, ...rest], log) {
          log.call(this, subject instanceof Error ? redactQueryError(subject) : subject, ...rest);
        },
      },
    },
    destination,
  );
}

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The SQLSTATE class whose messages quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';
/** Connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;
const SOCKET_ERROR_PATTERN = /^(connect|read|write|getaddrinfo) E[A-Z_]+/;

/** Whether `error` is a lost or refused connection, or a conflict that a later attempt may avoid. */
export function isTransientError(error: Error): boolean {
  const cause = (error instanceof DrizzleQueryError && error.cause) || error;
  if (cause instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? '');
  return CONNECTION_ERROR_PATTERN.test(cause.message) || SOCKET_ERROR_PATTERN.test(cause.message);
}

function describeCause(cause: Error | undefined): string | undefined {
  const quotesValue =
    cause instanceof pg.DatabaseError && cause.code?.startsWith(DATA_EXCEPTION_CLASS);
  return quotesValue ? `Data exception ${cause.code} in ${cause.routine}` : cause?.message;
}

/** Replaces a failed statement's error, which holds its parameters, with one that holds only the SQL. */
export function redactQueryError(error: Error): Error {
  if (!(error instanceof DrizzleQueryError)) return error;

  const redactedError = new Error(`${describeCause(error.cause)}; statement: ${error.query}`);
  redactedError.stack = error.stack?.replace(error.message, () => redactedError.message);
  return redactedError;
}

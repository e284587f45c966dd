import { AxiosError, isAxiosError } from 'axios';
import { t } from 'i18next';
import type { ErrorBody } from './schema';

export type ErrorCode = ErrorBody['code'] | 'offline' | 'timeout' | 'unknown';

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'offline',
  'timeout',
  'rate_limited',
  'service_unavailable',
];

/** The server's `{code, message}`, if `error` holds one. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function getErrorCode(error: unknown): ErrorCode {
  const body = getErrorBody(error);
  if (body) return body.code;
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) return 'unknown';
  if (!error.response) return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
  // A response without our error body comes from a proxy or a captive portal.
  return error.response.status === 413 ? 'file_too_large' : 'service_unavailable';
}

/** Whether the same request can be expected to succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}

/** The text that the user sees for any error. */
export function getErrorMessage(error: unknown): string {
  return t([`errors.${getErrorCode(error)}`, 'errors.unknown']);
}

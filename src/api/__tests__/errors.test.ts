import { AxiosError } from 'axios';
import { getErrorCode } from '../errors';

const createResponseError = (status, data) =>
  new AxiosError('', undefined, undefined, null, { status, data });

it.each([
  ["the server's error body", 'plan_required', createResponseError(402, { code: 'plan_required' })],
  ["a proxy's 502 page", 'service_unavailable', createResponseError(502, '<html>')],
  ["a proxy's 413 page", 'file_too_large', createResponseError(413, '<html>')],
  ['a network error', 'offline', new AxiosError('', AxiosError.ERR_NETWORK)],
  ['a timeout', 'timeout', new AxiosError('', AxiosError.ETIMEDOUT)],
  ['an error outside axios', 'unknown', new TypeError()],
])('classifies %s as %s', (_description, expectedCode, error) => {
  expect(getErrorCode(error)).toBe(expectedCode);
});

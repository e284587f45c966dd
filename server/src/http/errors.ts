import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  unauthorized: 401,
  invalid_code: 401,
  invalid_credentials: 401,
  plan_required: 402,
  guide_locked: 403,
  not_found: 404,
  conflict: 409,
  retry_limit_reached: 409,
  file_too_large: 413,
  image_too_large: 413,
  request_too_large: 413,
  unsupported_file_type: 415,
  unreadable_file: 422,
  unsupported_link: 422,
  unreadable_maps_link: 422,
  unreadable_itinerary: 422,
  purchase_refused: 422,
  limit_exceeded: 422,
  account_locked: 423,
  quota_exceeded: 429,
  rate_limited: 429,
  internal_error: 500,
  email_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string().describe('For developers. The app shows its own text for each code.'),
    reason: z.string().optional().describe('A machine-readable cause, narrower than the code.'),
    retryAt: z.iso.datetime().optional().describe('When a lock or a rate limit ends.'),
  })
  .meta({ id: 'ErrorBody' });

type ErrorDetails = Pick<z.infer<typeof errorBodySchema>, 'reason' | 'retryAt'>;

/** An expected failure, which the error handler sends as `{code, message}`. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}

/** Another user's record gets the same error as a missing one. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `No ${resourceName} with id=${id}`);
}

import { ApiError } from '../http/errors.js';

/** The `reason` of an `unreadable_itinerary` error. The app has a message for each. */
type UnreadableReason =
  | 'no_stops'
  | 'link_only'
  | 'prompt_only'
  | 'truncated_json'
  | 'invalid_json'
  | 'several_trips'
  | 'too_long';

export function createUnreadableError(reason: UnreadableReason, message: string): ApiError {
  return new ApiError('unreadable_itinerary', message, { reason });
}

export function requireAtMost(name: string, value: number, limit: number): void {
  if (value > limit) throw createUnreadableError('too_long', `${name}=${value} exceeds ${limit}`);
}

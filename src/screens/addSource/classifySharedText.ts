import { findVideoPlatform } from '../../api/sources/videoPlatform';

/** A second day's heading, or the `days` array of our JSON format. */
const ITINERARY_PATTERN = /\n\W*(?:day|d[ií]a) 2\b|"days"\s*:/i;
const MIN_ITINERARY_LINE_COUNT = 3;

/** What text from the share sheet is. An assistant's itinerary may itself link to a video. */
export function classifySharedText(text: string): 'videoLink' | 'itinerary' | 'unsupported' {
  if (ITINERARY_PATTERN.test(text)) return 'itinerary';
  if (findVideoPlatform(text)) return 'videoLink';
  return text.trim().split(/\n+/).length >= MIN_ITINERARY_LINE_COUNT ? 'itinerary' : 'unsupported';
}

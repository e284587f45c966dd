import { itineraryHotelSchema, type ItineraryHotel } from '../format.js';
import { findDate } from '../writtenDates.js';
import type { BookingBlock } from './bookings.js';
import { trimSeparators } from './punctuation.js';
import { findStopNames, getLeadingPhrase } from './stopNames.js';
import { HOTEL_LABELS } from './vocabulary.js';

const LABELLED_HOTEL = new RegExp(`^(?:${HOTEL_LABELS}) ?: (?!·)(.+)`, 'iu');
const TITLED_HOTEL = new RegExp(`^(?:${HOTEL_LABELS}):? · (?:(?:${HOTEL_LABELS}): )?(.+)`, 'iu');
const CHECK_IN =
  /\b[Cc]heck[- ]?in(?:to| to| at| en)(?: the| el)? (?!.*(?:Airport|Terminal))(\p{Lu}.+)/u;
const ALTERNATIVES = / (?:or|o) /;
const CHECK_OUT = /\bcheck[- ]?out(?:$|[,.;]| (?:of|from|and|del?|y) )/i;

/** Reads "Hotel: Kawabe, April 4–8", or "Check in at Kawabe" and the next "Check out" in `blocks`. */
export function readHotel(
  { text, dates }: BookingBlock,
  blocks: BookingBlock[],
): ItineraryHotel | undefined {
  const [checkInDate, checkOutDate] = dates;
  // Without a date, the line below an "Accommodation" title is a suggestion and not a booking.
  const patterns = [LABELLED_HOTEL, CHECK_IN, ...(checkInDate ? [TITLED_HOTEL] : [])];
  const description = patterns.map(pattern => pattern.exec(text)?.[1]).find(Boolean);
  if (!description) return undefined;

  const phrase = getLeadingPhrase(description.slice(0, findDate(description)?.index).trim());
  if (ALTERNATIVES.test(phrase)) return undefined;
  const hotelName = findStopNames(phrase, []).find(name => phrase.startsWith(name)) ?? phrase;
  const checkOutBlock = blocks.find(
    block => checkInDate && (block.dates[0] ?? '') > checkInDate && CHECK_OUT.test(block.text),
  );
  return itineraryHotelSchema.safeParse({
    hotelName,
    checkIn: { date: checkInDate },
    checkOut: { date: checkOutDate ?? checkOutBlock?.dates[0] },
    note: trimSeparators(description.slice(hotelName.length)),
  }).data;
}

/** A hotel that is named again is another stay only if it begins after the first check-out. */
export function isSameStay(first: ItineraryHotel, second: ItineraryHotel): boolean {
  const isLaterStay = first.checkOut.date && (second.checkIn.date ?? '') > first.checkOut.date;
  return first.hotelName === second.hotelName && !isLaterStay;
}

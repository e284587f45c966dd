import type { Itinerary, ItineraryDay } from './format.js';
import type { DayMarker, ScheduledDays } from './schedule.js';

export interface ParsedDay extends DayMarker, Omit<ItineraryDay, 'date'> {
  /** Free text that may name the day's city, such as "Day trip to Kamakura". */
  theme?: string;
}

/** An assistant's answer before its stops are located. */
export interface ParsedItinerary
  extends Omit<Itinerary, 'title' | 'days'>, ScheduledDays<ParsedDay> {
  title?: string;
  /** The text before the first day, which may name the destination. */
  introduction: string[];
  /** Everything in the answer that the trip does not hold. The preview lists it. */
  skippedTexts: string[];
}

import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { TRIP_LIMITS } from '../../trips/limits.js';
import { createUnreadableError } from '../errors.js';
import { itineraryDaySchema, itinerarySchema } from '../format.js';
import type { ParsedItinerary } from '../parsedItinerary.js';
import { FORMAT_TEMPLATE } from '../prompt.js';
import { scheduleDays } from '../schedule.js';
import { findDate } from '../writtenDates.js';
import { findJsonValues } from './findJsonValues.js';
import { isRecord, normalizeJson } from './normalizeJson.js';

/** The format, except that the preview can ask for the title and the dates. */
const pastedDaySchema = itineraryDaySchema.extend({
  date: z.string().max(TRIP_LIMITS.titleLength).optional(),
  day: z.int().min(0).max(TRIP_LIMITS.daysPerTrip).optional(),
});
const pastedItinerarySchema = itinerarySchema
  .partial({ title: true })
  .extend({ days: z.array(pastedDaySchema).max(TRIP_LIMITS.daysPerTrip) });

/** Accepts a bare array of days, and an itinerary inside an object such as `{"trip": …}`. */
function unwrapItinerary(value: unknown): unknown {
  if (Array.isArray(value)) return { days: value };
  if (!isRecord(value) || Array.isArray(value.days)) return value;
  const [onlyField, ...otherFields] = Object.values(value);
  return otherFields.length === 0 ? unwrapItinerary(onlyField) : value;
}

function listLeafValues(value: unknown): unknown[] {
  return isRecord(value) ? Object.values(value).flatMap(listLeafValues) : [value];
}

/** Deletes the field at `path` and returns its text. An array's element is never deleted. */
function removeField(root: unknown, [key, ...restOfPath]: PropertyKey[]): string[] {
  if (!isRecord(root) || key === undefined || !Object.hasOwn(root, key)) return [];
  if (restOfPath.length > 0) return removeField(root[key], restOfPath);
  if (Array.isArray(root)) return [];
  const text = `${String(key)}: ${listLeafValues(root[key]).join(', ')}`;
  delete root[key];
  return [text];
}

function listInvalidPaths(issue: z.core.$ZodIssue): PropertyKey[][] {
  if (issue.code === 'too_big' && issue.origin === 'array') {
    throw createUnreadableError('too_long', `${issue.path.join('.')}: ${issue.message}`);
  }
  return issue.code === 'unrecognized_keys'
    ? issue.keys.map(key => [...issue.path, key])
    : [issue.path];
}

/** Skips unknown and invalid optional fields, so that one of them does not fail the import. */
function validateItinerary(value: unknown, skippedTexts: string[] = []): ParsedItinerary {
  const result = pastedItinerarySchema.safeParse(value);
  if (result.success) {
    const days = result.data.days.map(({ day, date = '', ...fields }) => {
      const writtenDate = findDate(date)?.date;
      return { ...fields, date: writtenDate, dayNumber: writtenDate ? undefined : day };
    });
    return { ...result.data, ...scheduleDays(days), introduction: [], skippedTexts };
  }

  const removedTexts = result.error.issues
    .flatMap(listInvalidPaths)
    .flatMap(path => removeField(value, path));
  if (removedTexts.length === 0)
    throw createUnreadableError('invalid_json', z.prettifyError(result.error));
  return validateItinerary(value, [...skippedTexts, ...removedTexts]);
}

/** Returns undefined when `text` holds no JSON itinerary. */
export function parseJsonItinerary(text: string): ParsedItinerary | undefined {
  const values = findJsonValues(text);
  if (values.length === 0) return undefined;

  const [answer, ...otherAnswers] = values.filter(
    value => !isDeepStrictEqual(value, FORMAT_TEMPLATE),
  );
  if (!answer) throw createUnreadableError('prompt_only', "The only JSON is the prompt's template");
  if (otherAnswers.some(otherAnswer => !isDeepStrictEqual(otherAnswer, answer))) {
    throw createUnreadableError(
      'several_trips',
      `The text holds ${otherAnswers.length + 1} itineraries`,
    );
  }
  return validateItinerary(unwrapItinerary(normalizeJson(answer)));
}

import { findKey } from 'es-toolkit';
import { findDate, getStatedDate } from '../writtenDates.js';
import { findTime, formatMinuteOfDay } from '../writtenTimes.js';

const CAMEL_CASE_KEYS = ['hotelName', 'checkIn', 'checkOut', 'placeId', 'externalRef'];
/** In lowercase and without separators. */
const SYNONYMS_BY_KEY = {
  days: ['itinerary', 'schedule'],
  stops: ['activities', 'places', 'items'],
  name: ['place', 'restaurant', 'venue'],
  note: ['notes', 'description'],
  time: ['starttime'],
  lat: ['latitude'],
  lon: ['lng', 'longitude'],
  flightNo: ['flightno', 'flightnumber'],
  carrier: ['airline'],
  depart: ['departure'],
  arrive: ['arrival'],
  airportCode: ['airportcode', 'airport'],
};

/** Synonyms that depend on the array that holds the object. */
const KEY_BY_PARENT_AND_SPELLING: Record<string, string> = {
  'hotels.name': 'hotelName',
  'stops.title': 'name',
};

const NUMBER_KEYS = ['lat', 'lon', 'day'];
const MOMENT_KEYS = ['depart', 'arrive', 'checkIn', 'checkOut'];
const PLACEHOLDER = /^(?:|null|n\/a|tbd|unknown)$/i;
/** Also inside a text such as "Portland (PDX)". */
const AIRPORT_CODE = /\b[A-Z]{3}\b/;
const DECIMAL_NUMBER = /^-?\d+(?:\.\d+)?$/;

export function isRecord(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null;
}

function normalizeKey(key: string, parentKey: string): string {
  const spelling = key.toLowerCase().replace(/[\s_-]/g, '');
  const formatKey =
    findKey(SYNONYMS_BY_KEY, synonyms => synonyms.includes(spelling)) ??
    CAMEL_CASE_KEYS.find(camelCaseKey => camelCaseKey.toLowerCase() === spelling);
  return KEY_BY_PARENT_AND_SPELLING[`${parentKey}.${spelling}`] ?? formatKey ?? spelling;
}

function normalizeTime(text: string): string | undefined {
  const match = findTime(text.replace(/(?<=\d)T|Z$/g, ' '));
  return match && formatMinuteOfDay(match.time.minuteOfDay);
}

/** Leaves a date without a year, or with two readings, for the schema to reject. */
function normalizeBookingDate(text: string): string {
  const date = findDate(text)?.date;
  return (date && getStatedDate(date)) ?? text;
}

function normalizeString(text: string, key: string, parentKey: string): unknown {
  if (key !== 'name' && PLACEHOLDER.test(text)) return undefined;
  if (key === 'time') return normalizeTime(text) ?? text;
  if (NUMBER_KEYS.includes(key) && DECIMAL_NUMBER.test(text)) return Number(text);
  if (MOMENT_KEYS.includes(key))
    return { date: normalizeBookingDate(text), time: normalizeTime(text) };
  if (key === 'date' && MOMENT_KEYS.includes(parentKey)) return normalizeBookingDate(text);
  if (key === 'airportCode') return AIRPORT_CODE.exec(text.normalize('NFKC'))?.[0] ?? text;
  if (key === 'stops') return { name: text };
  return text;
}

/** Rewrites the keys and values that assistants vary, such as `"start_time": "7:30 PM"`. */
export function normalizeJson(value: unknown, key = '', parentKey = ''): unknown {
  if (typeof value === 'string') return normalizeString(value.trim(), key, parentKey);
  if (Array.isArray(value)) return value.map(item => normalizeJson(item, key, parentKey));
  if (!isRecord(value)) return value ?? undefined;

  const fields = new Map<string, unknown>();
  for (const [writtenKey, fieldValue] of Object.entries(value)) {
    const formatKey = normalizeKey(writtenKey, key);
    // Of "note" and "description", the second keeps its own key and is reported as skipped.
    const isTaken = fields.has(formatKey) || Object.hasOwn(value, formatKey);
    const fieldKey = isTaken ? writtenKey : formatKey;
    const normalizedValue = normalizeJson(fieldValue, fieldKey, key);
    if (normalizedValue !== undefined) fields.set(fieldKey, normalizedValue);
  }
  return Object.fromEntries(fields);
}

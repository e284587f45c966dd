import { jsonrepair } from 'jsonrepair';
import { createUnreadableError } from '../errors.js';

const MAX_NESTING_DEPTH = 20;
const OBJECT_START = /(?:\[\s{0,80})?\{\s*(?:\/\/.{0,200}\n\s*)?["'“]?[\w $]{1,40}["'”]?\s*:/g;
const STRING_OR_BRACKET = /"(?:\\.|[^"\\\n])*"?|[{}[\]]/g;
const DAY_OR_STOP_KEY = /\b(?:days|stops|activities|itinerary)["'”]?\s*:/i;

/** Returns the index after the bracket that closes the one at `startIndex`. */
function findValueEnd(text: string, startIndex: number): number | undefined {
  let depth = 0;
  for (const match of text.slice(startIndex).matchAll(STRING_OR_BRACKET)) {
    if ('{['.includes(match[0])) depth += 1;
    if ('}]'.includes(match[0])) depth -= 1;
    if (depth === 0) return startIndex + match.index + 1;
    if (depth > MAX_NESTING_DEPTH) {
      throw createUnreadableError('invalid_json', `depth exceeds ${MAX_NESTING_DEPTH}`);
    }
  }
  return undefined;
}

/** Accepts what chat apps do to JSON: curly quotes, comments and trailing commas. */
function parseJson(source: string): unknown {
  try {
    return JSON.parse(jsonrepair(source));
  } catch (error) {
    throw createUnreadableError('invalid_json', String(error));
  }
}

/** Finds the JSON values in `text` that have days or stops: bare, fenced or between sentences. */
export function findJsonValues(text: string): unknown[] {
  const values: unknown[] = [];
  let previousEndIndex = 0;
  for (const { index: startIndex } of text.matchAll(OBJECT_START)) {
    if (startIndex < previousEndIndex) continue;
    const endIndex = findValueEnd(text, startIndex);
    const source = text.slice(startIndex, endIndex);
    previousEndIndex = endIndex ?? text.length;
    if (!DAY_OR_STOP_KEY.test(source)) continue;

    // jsonrepair would close the brackets, and the stops after the cut would be lost unnoticed.
    if (endIndex === undefined) {
      throw createUnreadableError('truncated_json', `Unclosed JSON at index=${startIndex}`);
    }
    values.push(parseJson(source));
  }
  return values;
}

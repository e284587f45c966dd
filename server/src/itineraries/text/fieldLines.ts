import { findTime } from '../writtenTimes.js';
import type { Line } from './lines.js';
import type { LineStop } from './lineStops.js';
import { ADDRESS_LABELS, NAME_LABELS, TIME_LABELS } from './vocabulary.js';

const NAME_LINE = new RegExp(`^(?:${NAME_LABELS}) ?: (.+)`, 'iu');
const TIME_LINE = new RegExp(`^(?:${TIME_LABELS}) ?: (.+)`, 'iu');
const ADDRESS_LINE = new RegExp(`^(?:${ADDRESS_LABELS}) ?: (.+)`, 'iu');

/** Reads a line that holds one field of a stop: "Place: Suerte", "Time: 6 PM" or "Address: …". */
export function readFieldLine({
  text,
}: Line): Partial<Pick<LineStop, 'name' | 'time' | 'address'>> {
  return {
    name: NAME_LINE.exec(text)?.[1],
    time: findTime(TIME_LINE.exec(text)?.[1] ?? '')?.time,
    address: ADDRESS_LINE.exec(text)?.[1],
  };
}

import { unescape } from 'node:querystring';
import { latitudeSchema, longitudeSchema, sanitizeText } from '../http/schemas.js';
import type { Coordinates } from './geo.js';

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}, *${DEGREES}`;

/** By precedence: a link can hold both its marker and the center of its viewport. */
const COORDINATE_PATTERNS = [
  // Google Maps marker
  `!3d${DEGREES}!4d${DEGREES}`,
  // OpenStreetMap marker
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  // Query parameters of Google Maps, Apple Maps and Waze
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/maps/(?:place|search)/${PAIR}`,
  // Viewports of Google Maps and OpenStreetMap
  `/@${PAIR}`,
  String.raw`#map=\d+/${DEGREES}/${DEGREES}`,
  `geo:${PAIR}`,
  // Coordinates copied from a maps app
  String.raw`^\(?(-?\d{1,2}\.\d+)[, ] *(-?\d{1,3}\.\d+)\)?$`,
].map(pattern => new RegExp(pattern));

const NAME_PATTERN = /(?:\/maps\/place\/|[?&](?:name|q)=)(?!loc:|@|-?\d+[.,°])([^/&?\n]{1,200})/;

export interface MapsLocation extends Coordinates {
  name: string | null;
}

/** Reads the coordinates in a maps link. A short link holds none, and is not followed. */
export function parseMapsLinkCoordinates(text: string): MapsLocation | null {
  const spacedText = text.trim().replaceAll('+', ' ');
  const decodedText = unescape(spacedText);
  for (const pattern of COORDINATE_PATTERNS) {
    const match = pattern.exec(decodedText);
    if (!match) continue;
    const lat = latitudeSchema.safeParse(Number(match[1])).data;
    const lon = longitudeSchema.safeParse(Number(match[2])).data;
    // `geo:0,0?q=name` is Android's spelling of a link without coordinates.
    if (lat === undefined || lon === undefined || (lat === 0 && lon === 0)) continue;
    const name = NAME_PATTERN.test(decodedText) ? NAME_PATTERN.exec(spacedText)?.[1] : undefined;
    return { lat, lon, name: name ? sanitizeText(unescape(name)).trim() : null };
  }
  return null;
}

import { createReadStream } from 'node:fs';
import { meanBy } from 'es-toolkit';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { Coordinates } from '../geo.js';
import type { InputRow } from './records.js';

const FOOD_AMENITIES = new Set(
  'restaurant cafe fast_food bar pub biergarten food_court ice_cream'.split(' '),
);
const FOOD_SHOPS = new Set('bakery pastry deli confectionery coffee'.split(' '));
const NEIGHBORHOOD_PLACES = new Set('borough suburb quarter neighbourhood'.split(' '));
const ALT_NAME_TAG_PATTERN =
  /^(?:(?:alt|short|official|int)_name|name:(?:en|ja|ko|zh|ja_rm|[a-z]{2}-Latn))$/;
/** Street names after which the house number is written. */
const NUMBER_LAST_STREET_PATTERN =
  /(?:straße|strasse|platz|allee|damm|ufer|gasse|weg|straat|laan|[로길])$/i;

type Tags = Partial<Record<string, string>>;
type OsmNode = { type: 'node'; id: number; tags?: Tags } & Coordinates;
type OsmWay = { type: 'way'; id: number; tags?: Tags; refs: number[] };
/** The file's header has no `type`. */
type OsmElement = OsmNode | OsmWay | { type?: 'relation' };

/**
 * Writes to the parser without a pipe, because it throws synchronously on a corrupt file: behind a pipe, that
 * is an uncaught exception.
 */
async function* readBlocks(path: string): AsyncGenerator<OsmElement[]> {
  const parser = new OSMTransform();
  try {
    for await (const chunk of createReadStream(path)) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) yield block;
    }
    yield* parser.end();
  } catch (cause) {
    throw new Error(`Cannot read ${path} as an .osm.pbf file: ${cause}`, { cause });
  }
}

function getFoodCategory({ amenity = '', shop = '' }: Tags = {}): string | undefined {
  if (FOOD_AMENITIES.has(amenity)) return amenity;
  return FOOD_SHOPS.has(shop) ? shop : undefined;
}

function formatAddress(tags: Tags): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) return tags['addr:full'] ?? tags['addr:postcode'] ?? '';
  const parts = [tags['addr:housenumber'], street];
  if (NUMBER_LAST_STREET_PATTERN.test(street)) parts.reverse();
  return [parts.join(' ').trim(), tags['addr:postcode']].filter(Boolean).join(', ');
}

function convertElement(element: OsmNode | OsmWay, { lat, lon }: Coordinates): InputRow {
  const { type, id, tags = {} } = element;
  const position = `${type} ${id}`;
  const name = tags.name ?? tags['name:en'] ?? tags.brand;
  if (!name) return { position, kind: 'skipped', cause: 'no name tag' };

  const category = getFoodCategory(tags);
  const value = {
    externalRef: `osm:${type.charAt(0)}${id}`,
    name,
    altNames: Object.entries(tags).flatMap(([tag, names = '']) =>
      ALT_NAME_TAG_PATTERN.test(tag) ? names.split(';') : [],
    ),
    lat,
    lon,
    address: formatAddress(tags),
    city: tags['addr:city'],
    category,
    cuisine: tags.cuisine?.toLowerCase(),
    website: tags.website ?? tags['contact:website'],
    instagram: tags['contact:instagram'] ?? tags.instagram,
    openingHours: tags.opening_hours,
  };
  return { position, kind: category ? 'venue' : 'area', value };
}

/** Two opposite nodes of an outline, whose midpoint stands for the building. */
function listCornerIds({ refs }: OsmWay): number[] {
  return refs.filter((_, index) => index === 0 || index === Math.floor((refs.length - 1) / 2));
}

function convertWay(way: OsmWay, cornersById: Map<number, Coordinates | null>): InputRow {
  const corners = listCornerIds(way).flatMap(id => cornersById.get(id) ?? []);
  if (corners.length === 0) {
    return { position: `way ${way.id}`, kind: 'skipped', cause: 'its nodes are not in the file' };
  }
  return convertElement(way, {
    lat: meanBy(corners, corner => corner.lat),
    lon: meanBy(corners, corner => corner.lon),
  });
}

/**
 * Yields the food venues and neighborhoods of an `.osm.pbf` file. Nodes precede ways in the file, so
 * a first pass finds the few nodes whose coordinates the second pass has to keep.
 */
export async function* readOsmRows(path: string): AsyncGenerator<InputRow> {
  const cornersById = new Map<number, Coordinates | null>();
  for await (const block of readBlocks(path)) {
    for (const element of block) {
      if (element.type !== 'way' || !getFoodCategory(element.tags)) continue;
      for (const id of listCornerIds(element)) cornersById.set(id, null);
    }
  }

  for await (const block of readBlocks(path)) {
    for (const element of block) {
      if (element.type === 'node') {
        const { id, lat, lon, tags } = element;
        if (cornersById.has(id)) cornersById.set(id, { lat, lon });
        const isNeighborhood = NEIGHBORHOOD_PLACES.has(tags?.place ?? '');
        if (isNeighborhood || getFoodCategory(tags)) yield convertElement(element, element);
      } else if (element.type === 'way' && getFoodCategory(element.tags)) {
        yield convertWay(element, cornersById);
      }
    }
  }
}

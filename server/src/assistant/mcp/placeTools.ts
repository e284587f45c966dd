import type { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { createTextSchema } from '../../http/schemas.js';
import { getListNames } from '../../lists/lists.js';
import type { List } from '../../lists/schemas.js';
import { listCityNames, listPlaceRows } from '../../places/findPlaces.js';
import { getMetroScope, resolveArea } from '../../venues/areas.js';
import type { Circle } from '../../venues/geo.js';
import { normalizeName } from '../../venues/names.js';
import { searchVenues } from '../../venues/search.js';
import { createToolResult, READ_ONLY_ANNOTATIONS, type ToolContext } from './toolResult.js';

const PLACES_PER_PAGE = 100;
const MAX_VENUE_COUNT = 10;
/** An allow-list, so that a place's sources never reach an assistant. */
const SHARED_PLACE_KEYS = [
  'name',
  'address',
  'neighborhood',
  'city',
  'cuisine',
  'openingHours',
  'lat',
  'lon',
  'visitState',
  'note',
] as const;

const placeFilterSchema = z.strictObject({
  city: createTextSchema(100).optional().describe('Only places in or around this city.'),
  list: createTextSchema(100).optional().describe('Only places in the list with this name.'),
  offset: z.int().min(0).default(0).describe('nextOffset of the previous result.'),
});

const venueSearchSchema = z.strictObject({
  query: createTextSchema(100).min(1).describe("The restaurant's name, or its beginning."),
  area: createTextSchema(100).optional().describe('A city or neighborhood.'),
});

function getListIds(lists: Pick<List, 'id' | 'name'>[], listName: string): string[] {
  const namedLists = lists.filter(list => normalizeName(list.name) === normalizeName(listName));
  if (namedLists.length === 0) {
    const listNames = JSON.stringify(lists.map(list => list.name));
    throw new ApiError(
      'not_found',
      `list=${listName} is not one of the user's lists: ${listNames}`,
    );
  }
  return namedLists.map(list => list.id);
}

async function createAreaFilter(
  { db }: ToolContext,
  city: string,
  allCities: string[],
): Promise<{ cityNames: string[]; scope?: Circle }> {
  const area = await resolveArea(db, city);
  return {
    cityNames: allCities.filter(name => normalizeName(name) === normalizeName(city)),
    scope: area ? getMetroScope(area) : undefined,
  };
}

async function listSavedPlaces(
  context: ToolContext,
  { city, list, offset }: z.infer<typeof placeFilterSchema>,
): Promise<object> {
  const { db, userId } = context;
  const allCities = await listCityNames(db, userId);
  const lists = await getListNames(db, userId);
  const places = await listPlaceRows(db, userId, {
    listIds: list ? getListIds(lists, list) : undefined,
    area: city ? await createAreaFilter(context, city, allCities) : undefined,
    offset,
    limit: PLACES_PER_PAGE + 1,
  });
  return {
    places: places
      .slice(0, PLACES_PER_PAGE)
      .map(place => ({ placeId: place.id, ...pick(place, SHARED_PLACE_KEYS) })),
    nextOffset: places.length > PLACES_PER_PAGE ? offset + PLACES_PER_PAGE : null,
    allCities,
    allLists: lists.map(({ name }) => name),
  };
}

async function findVenues(
  { db }: ToolContext,
  search: z.infer<typeof venueSearchSchema>,
): Promise<object> {
  const { results, area } = await searchVenues(db, { ...search, limit: MAX_VENUE_COUNT });
  return { venues: results, area: area && pick(area, ['name', 'isCovered']) };
}

export function registerPlaceTools(server: McpServer, context: ToolContext): void {
  server.registerTool(
    'list_saved_places',
    {
      title: 'List saved places',
      description:
        'Lists the restaurants that the user saved in Bitepin, by city or list. Call it before planning, and build the trip around these places.',
      inputSchema: placeFilterSchema,
      annotations: READ_ONLY_ANNOTATIONS,
    },
    filter => createToolResult(context, listSavedPlaces(context, filter)),
  );

  server.registerTool(
    'search_venues',
    {
      title: 'Search restaurants',
      description:
        "Finds restaurants, cafes and bars by name in Bitepin's place index. Pass a result's externalRef to save_trip to choose that branch. area.isCovered is false where the index has no data.",
      inputSchema: venueSearchSchema,
      annotations: READ_ONLY_ANNOTATIONS,
    },
    search => createToolResult(context, findVenues(context, search)),
  );
}

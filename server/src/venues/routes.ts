import { z } from 'zod';
import type { RoutePlugin } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import { listAttributions } from './attributions.js';
import { parseMapsLinkCoordinates } from './mapsLinks.js';
import {
  attributionSchema,
  mapsLocationSchema,
  matchedAreaSchema,
  venueSchema,
} from './schemas.js';
import { searchVenues } from './search.js';

const SEARCH_RESULT_LIMIT = 20;
const MAX_QUERY_LENGTH = 200;
const MAX_MAPS_LINK_LENGTH = 4000;

export const venueRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/places/search',
    {
      schema: {
        operationId: 'searchVenues',
        querystring: z.object({
          q: createTextSchema(MAX_QUERY_LENGTH),
          area: createTextSchema(MAX_QUERY_LENGTH).optional(),
          lat: z.coerce.number().min(-90).max(90).pipe(latitudeSchema).optional(),
          lon: z.coerce.number().min(-180).max(180).pipe(longitudeSchema).optional(),
        }),
        response: {
          200: z.object({ results: z.array(venueSchema), area: matchedAreaSchema.nullable() }),
        },
      },
    },
    request => {
      const { q: query, area, lat, lon } = request.query;
      const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
      return searchVenues(db, { query, area, near, limit: SEARCH_RESULT_LIMIT });
    },
  );

  app.post(
    '/places/maps-link',
    {
      schema: {
        operationId: 'parseMapsLink',
        body: z.object({ text: createTextSchema(MAX_MAPS_LINK_LENGTH) }),
        response: { 200: mapsLocationSchema },
      },
    },
    async request => {
      const location = parseMapsLinkCoordinates(request.body.text);
      if (!location) throw new ApiError('unreadable_maps_link', 'text holds no coordinates');
      return location;
    },
  );

  app.get(
    '/places/attributions',
    {
      schema: {
        operationId: 'listAttributions',
        response: { 200: z.object({ attributions: z.array(attributionSchema) }) },
      },
    },
    async () => ({ attributions: await listAttributions(db) }),
  );
};

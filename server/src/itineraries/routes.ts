import { z } from 'zod';
import { languageSchema } from '../auth/schemas.js';
import type { RoutePlugin } from '../dependencies.js';
import { consumeRateLimit } from '../http/rateLimit.js';
import { getList } from '../lists/lists.js';
import { getPlaces } from '../places/readPlaces.js';
import { tripSchema } from '../trips/schemas.js';
import { MAX_TEXT_LENGTH } from './parseItinerary.js';
import { importTrip, previewItinerary } from './pasteImport.js';
import { buildPrompt } from './prompt.js';
import { itineraryPreviewSchema, tripImportSchema } from './schemas.js';

const PREVIEW_RATE_LIMIT = {
  name: 'itinerary_previews_per_user',
  maxRequests: 20,
  windowSeconds: 60,
};

export const itineraryRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/itineraries/prompt',
    {
      schema: {
        operationId: 'getItineraryPrompt',
        querystring: z.object({
          language: languageSchema.describe('Of the prompt.'),
          listId: z.uuid().optional(),
        }),
        response: { 200: z.object({ prompt: z.string() }) },
      },
    },
    async ({ user, query: { language, listId } }) => {
      const placeIds = listId ? (await getList(db, user.id, listId)).placeIds : [];
      return { prompt: buildPrompt(language, await getPlaces(db, user.id, placeIds)) };
    },
  );

  app.post(
    '/itineraries/preview',
    {
      schema: {
        operationId: 'previewItinerary',
        // The parser sanitizes the text and checks its length, so that the error has a reason.
        body: z.object({ text: z.string().meta({ maxLength: MAX_TEXT_LENGTH }) }),
        response: { 200: itineraryPreviewSchema },
      },
    },
    async ({ user, body }) => {
      await consumeRateLimit(db, PREVIEW_RATE_LIMIT, user.id);
      return previewItinerary(db, user.id, body.text);
    },
  );

  app.post(
    '/itineraries/import',
    {
      schema: { operationId: 'importTrip', body: tripImportSchema, response: { 200: tripSchema } },
    },
    ({ user, body }) => importTrip(db, user.id, body),
  );
};

import { z } from 'zod';
import { priceSchema } from '../billing/schemas.js';
import { newListSchema } from '../lists/schemas.js';

export const MAX_GUIDE_PLACE_COUNT = 200;

export const guideSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    creator: z.string(),
    description: z.string(),
    coverCuisines: z.array(z.string()),
    placeCount: z.int(),
    priceId: z.string(),
    price: priceSchema,
    isUnlocked: z.boolean(),
  })
  .meta({ id: 'Guide' });

export const guidePlaceSchema = z
  .object({
    id: z.uuid(),
    externalRef: z.string().nullable(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    address: z.string().nullable(),
    cuisine: z.string().nullable(),
    tip: z.string(),
  })
  .meta({ id: 'GuidePlace' });

export const guideCopySchema = z
  .object({
    guidePlaceIds: z.array(z.uuid().toLowerCase()).min(1).max(MAX_GUIDE_PLACE_COUNT),
    listId: z.uuid(),
    newListName: newListSchema.shape.name.optional().describe('Creates the list `listId`.'),
  })
  .meta({ id: 'GuideCopy' });

export type GuideCopy = z.infer<typeof guideCopySchema>;
export type Guide = z.infer<typeof guideSchema>;
export type GuidePlace = z.infer<typeof guidePlaceSchema>;

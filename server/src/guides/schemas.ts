import { z } from 'zod';
import { priceSchema } from '../billing/schemas.js';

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

export type Guide = z.infer<typeof guideSchema>;
export type GuidePlace = z.infer<typeof guidePlaceSchema>;

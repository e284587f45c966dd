import { z } from 'zod';

export const venueSchema = z
  .object({
    externalRef: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    address: z.string().nullable(),
    neighborhood: z.string().nullable(),
    city: z.string().nullable(),
    category: z.string().nullable(),
    cuisine: z.string().nullable(),
    website: z.string().nullable(),
    openingHours: z.string().nullable(),
  })
  .meta({ id: 'Venue' });

export type Venue = z.infer<typeof venueSchema>;

export const matchedAreaSchema = z
  .object({
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    isCovered: z.boolean().describe('Whether the index holds venues in this area.'),
  })
  .meta({ id: 'MatchedArea' });

export const attributionSchema = z
  .object({ text: z.string(), url: z.string().nullable() })
  .meta({ id: 'Attribution' });

export type Attribution = z.infer<typeof attributionSchema>;

export const mapsLocationSchema = z
  .object({ lat: z.number(), lon: z.number(), name: z.string().nullable() })
  .meta({ id: 'MapsLocation' });

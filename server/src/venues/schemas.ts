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

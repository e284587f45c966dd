import { z } from 'zod';
import { visitState } from '../db/schema/places.js';
import { sources } from '../db/schema/sources.js';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import { venueSchema } from '../venues/schemas.js';

const visitStateSchema = z.enum(visitState.enumValues).meta({ id: 'VisitState' });
const placeNameSchema = createTextSchema(200).min(1);
const addressSchema = createTextSchema(300);
const noteSchema = createTextSchema(500);

/** PostgreSQL returns UUIDs in lower case, and these are compared with its rows. */
export const placeIdSchema = z.uuid().toLowerCase();

export const externalRefSchema = createTextSchema(200).min(1);

const linkedSourceSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(sources.kind.enumValues),
    platform: z.enum(sources.platform.enumValues).nullable(),
    url: z.string().nullable(),
    title: z.string().nullable(),
    thumbnailKey: z.string().nullable(),
    imageKeys: z.array(z.string()),
    keywords: z
      .string()
      .describe(
        'The distinct words of the clues, in lower case, NFKD, without accents or apostrophes.',
      ),
  })
  .meta({ id: 'LinkedSource' });

export const placeSchema = z
  .object({
    id: z.uuid(),
    ...venueSchema.shape,
    externalRef: z.string().nullable().describe('Null for a place that the index lacks.'),
    visitState: visitStateSchema,
    note: z.string(),
    sources: z.array(linkedSourceSchema).describe('Newest first.'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Place' });

export const newPlaceSchema = z
  .union([
    z.object({ id: placeIdSchema, externalRef: externalRefSchema, note: noteSchema.optional() }),
    z.object({
      id: placeIdSchema,
      name: placeNameSchema,
      lat: latitudeSchema,
      lon: longitudeSchema,
      address: addressSchema.nullish(),
      cuisine: createTextSchema(100).nullish(),
      note: noteSchema.optional(),
    }),
  ])
  .meta({ id: 'NewPlace' });

/** A venue of the index, or the name and the pin of one that the index lacks. */
export const venueReferenceSchema = z
  .union([
    z.object({ externalRef: externalRefSchema }),
    z.object({ name: placeNameSchema, lat: latitudeSchema, lon: longitudeSchema }),
  ])
  .meta({ id: 'VenueReference' });

export const placeChangesSchema = z
  .object({
    name: placeNameSchema,
    address: addressSchema.min(1).nullable(),
    coordinates: z.object({ lat: latitudeSchema, lon: longitudeSchema }),
    visitState: visitStateSchema,
    note: noteSchema,
  })
  .partial()
  .refine(changes => Object.keys(changes).length > 0, 'Expected at least one field')
  .meta({ id: 'PlaceChanges' });

export type LinkedSource = z.infer<typeof linkedSourceSchema>;
export type Place = z.infer<typeof placeSchema>;
export type NewPlace = z.infer<typeof newPlaceSchema>;
export type VenueReference = z.infer<typeof venueReferenceSchema>;
export type PlaceChanges = z.infer<typeof placeChangesSchema>;

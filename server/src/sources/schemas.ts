import { z } from 'zod';
import {
  SOURCE_ERROR_CODES,
  SOURCE_STEPS,
  sourceKind,
  sourcePlatform,
  sourceStatus,
} from '../db/schema/sources.js';
import { createTextSchema } from '../http/schemas.js';
import { matchedAreaSchema, venueSchema } from '../venues/schemas.js';

const MAX_SHARED_TEXT_LENGTH = 10_000;

const cluesSchema = z
  .object({
    caption: z.string(),
    transcript: z.string(),
    ocrText: z.string(),
    locationHints: z.array(z.string()),
    creatorHandle: z.string().optional(),
  })
  .meta({ id: 'Clues' });

const candidateSchema = venueSchema.extend({ confidence: z.number() }).meta({ id: 'Candidate' });

const mentionSchema = z
  .object({ isConfident: z.boolean(), candidates: z.array(candidateSchema) })
  .meta({ id: 'Mention' });

export const sourceSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(sourceKind.enumValues),
    url: z.string().nullable(),
    platform: z.enum(sourcePlatform.enumValues).nullable(),
    status: z.enum(sourceStatus.enumValues).meta({ id: 'SourceStatus' }),
    step: z.enum(SOURCE_STEPS).meta({ id: 'SourceStep' }).nullable(),
    errorCode: z.enum(SOURCE_ERROR_CODES).meta({ id: 'SourceErrorCode' }).nullable(),
    canRetry: z.boolean(),
    countedInQuota: z.boolean(),
    title: z.string().nullable().describe('The one venue found, or else a line of the clues.'),
    thumbnailKey: z.uuid().nullable(),
    imageKeys: z.array(z.uuid()),
    clues: cluesSchema,
    mentions: z.array(mentionSchema),
    matchedTexts: z.array(z.string()).describe('The substrings of the clues to highlight.'),
    suggestedName: z.string().nullable(),
    area: matchedAreaSchema.nullable(),
    placeIds: z.array(z.uuid()),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Source' });

export const sourcePageSchema = z
  .object({ sources: z.array(sourceSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'SourcePage' });

export const newSourceSchema = z
  .object({
    id: z.uuid(),
    url: createTextSchema(MAX_SHARED_TEXT_LENGTH)
      .optional()
      .describe('A video link, or shared text that contains one.'),
    imageKey: z.uuid().optional().describe('The key of an uploaded screenshot.'),
  })
  .refine(
    ({ url, imageKey }) => (url === undefined) !== (imageKey === undefined),
    'Expected exactly one of url and imageKey',
  )
  .meta({ id: 'NewSource' });

export type Source = z.infer<typeof sourceSchema>;
export type SourcePage = z.infer<typeof sourcePageSchema>;
export type NewSource = z.infer<typeof newSourceSchema>;

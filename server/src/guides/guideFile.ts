import { readFile } from 'node:fs/promises';
import { isNil } from 'es-toolkit';
import parseJson from 'parse-json';
import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import { MAX_LIST_NAME_LENGTH } from '../lists/schemas.js';
import { externalRefSchema } from '../places/schemas.js';
import { MAX_GUIDE_PLACE_COUNT } from './schemas.js';

const PRICE_ID_PATTERN = /^[\w.-]{1,100}$/;

const guideRowSchema = z
  .strictObject({
    name: createTextSchema(200).min(1),
    tip: createTextSchema(500).min(1),
    externalRef: externalRefSchema.nullish(),
    area: createTextSchema(100).nullish(),
    address: createTextSchema(300).nullish(),
    lat: latitudeSchema.nullish(),
    lon: longitudeSchema.nullish(),
    cuisine: createTextSchema(100).nullish(),
  })
  .refine(row => isNil(row.lat) === isNil(row.lon), 'Expected both lat and lon, or neither');

const guideFileSchema = z.strictObject({
  // The title is the default name of the list that a user copies the guide into.
  title: createTextSchema(MAX_LIST_NAME_LENGTH).min(1),
  creator: createTextSchema(60).min(1),
  description: createTextSchema(500).min(1),
  priceId: z.string().trim().regex(PRICE_ID_PATTERN, 'Expected letters, digits, ".", "_" or "-"'),
  price: z.strictObject({
    amount: z.number().positive().max(10_000_000),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .refine(
        code => Intl.supportedValuesOf('currency').includes(code),
        'Expected an ISO 4217 code',
      ),
  }),
  area: createTextSchema(100).nullish(),
  coverCuisines: z.array(createTextSchema(100)).max(3).default([]),
  places: z.array(guideRowSchema).min(1).max(MAX_GUIDE_PLACE_COUNT),
});

export type GuideRow = z.infer<typeof guideRowSchema>;
export type GuideFile = z.infer<typeof guideFileSchema>;

export function formatRowName(rowIndex: number): string {
  return `places, row ${rowIndex + 1}`;
}

export class GuideFileError extends Error {
  constructor(problems: string[]) {
    super(['The guide was not published:', ...problems].join('\n  '));
  }
}

function formatIssue({ path, message }: z.core.$ZodIssue): string {
  const [field, rowIndex, ...rowPath] = path;
  const isInRow = field === 'places' && typeof rowIndex === 'number';
  const location = isInRow ? [formatRowName(rowIndex), ...rowPath].join(', ') : path.join('.');
  return `${location || 'file'}: ${message}`;
}

export function parseGuideFile(content: unknown): GuideFile {
  const result = guideFileSchema.safeParse(content);
  if (!result.success) throw new GuideFileError(result.error.issues.map(formatIssue));
  return result.data;
}

export async function readGuideFile(path: string | URL): Promise<GuideFile> {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  return parseGuideFile(parseJson(text));
}

import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../../http/schemas.js';

const BATCH_SIZE = 2000;
const MAX_NAME_LENGTH = 200;
const MAX_FIELD_LENGTH = 2000;

const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .overwrite(name => name.replace(/\s+/g, ' ').normalize())
  .min(1);
const optionalTextSchema = createTextSchema(MAX_FIELD_LENGTH)
  .nullish()
  .transform(text => text?.replace(/\s+/g, ' ').normalize() || null);
/** Exports of spreadsheets and databases often quote their numbers. */
const numberSchema = z.union([z.number(), z.string().trim().min(1).transform(Number)], {
  error: 'expected a number',
});

const commonFields = {
  name: nameSchema,
  altNames: z
    .array(createTextSchema(MAX_NAME_LENGTH))
    .nullish()
    .transform(names => names?.filter(Boolean) ?? []),
  lat: numberSchema.pipe(latitudeSchema),
  lon: numberSchema.pipe(longitudeSchema),
  city: optionalTextSchema,
};

export const areaRecordSchema = z.object(commonFields);

export const venueRecordSchema = z
  .object({
    ...commonFields,
    externalRef: nameSchema,
    address: optionalTextSchema,
    category: optionalTextSchema,
    cuisine: optionalTextSchema,
    website: optionalTextSchema,
    instagram: optionalTextSchema,
    openingHours: optionalTextSchema,
  })
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0, 'lat and lon are both 0');

export type AreaRecord = z.infer<typeof areaRecordSchema>;
export type VenueRecord = z.infer<typeof venueRecordSchema>;

/** An unvalidated row. `position` is "line 12" or an OpenStreetMap element such as "way 34". */
export type InputRow = { position: string } & (
  { kind: 'venue' | 'area'; value: unknown } | { kind: 'skipped'; cause: string }
);

export interface ImportListener {
  onSkip?(position: string, cause: string): void;
  onProgress?(rowCount: number): void;
}

/** Returns the record in `row`, or reports to `listener` why it is skipped. */
export function parseRow<Parsed>(
  row: InputRow,
  schema: z.ZodType<Parsed>,
  listener: ImportListener,
): Parsed | undefined {
  if (row.kind === 'skipped') {
    listener.onSkip?.(row.position, row.cause);
    return undefined;
  }
  const { data, error } = schema.safeParse(row.value);
  if (error) {
    const causes = error.issues.map(({ path, message }) => [...path, message].join(': '));
    listener.onSkip?.(row.position, causes.join('; '));
  }
  return data;
}

/** Groups `rows` into batches, and reports the progress after each has been consumed. */
export async function* readBatches(
  rows: AsyncIterable<InputRow>,
  listener: ImportListener,
): AsyncGenerator<InputRow[]> {
  const batch: InputRow[] = [];
  let rowCount = 0;
  for await (const row of rows) {
    batch.push(row);
    rowCount += 1;
    if (batch.length < BATCH_SIZE) continue;
    yield batch.splice(0);
    listener.onProgress?.(rowCount);
  }
  yield batch;
}

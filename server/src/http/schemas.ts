import { round } from 'es-toolkit';
import { z } from 'zod';

/** Removes what PostgreSQL's text and jsonb reject: NUL bytes and lone surrogates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** The schema of every free-text request field: sanitized, trimmed and limited to `maxLength`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).trim().max(maxLength);
}

/** Rounds to about 1 cm. PostgreSQL's `radians()` underflows on a value such as 5e-324. */
function roundDegrees(degrees: number): number {
  return round(degrees, 7);
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(roundDegrees);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(roundDegrees);
export const idParamsSchema = z.object({ id: z.uuid() });
export const noContentSchema = z.null().describe('No content');

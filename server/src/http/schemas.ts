import { z } from 'zod';

/** Removes what PostgreSQL's text and jsonb reject: NUL bytes and lone surrogates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** The schema of every free-text request field: sanitized, trimmed and limited to `maxLength`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).trim().max(maxLength);
}

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const idParamsSchema = z.object({ id: z.uuid() });
export const noContentSchema = z.null().describe('No content');

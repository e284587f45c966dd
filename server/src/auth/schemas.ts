import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const CODE_PATTERN = /^\d{6}$/;
const CODE_SEPARATOR_PATTERN = /[\s-]/g;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

export const codeSchema = z
  .string()
  .overwrite(code => code.normalize('NFKC').replaceAll(CODE_SEPARATOR_PATTERN, ''))
  .regex(CODE_PATTERN, 'Expected 6 digits');

/** Keyboards encode the same accented letter differently, so passwords are normalized. */
export const passwordSchema = z.string().normalize('NFKC').min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const languageSchema = z.enum(['en', 'es']).default('en').describe('Of the email.');

export type Language = z.infer<typeof languageSchema>;

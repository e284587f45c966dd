import { z } from 'zod';
import { mediaSettingsSchema } from './clues/mediaSettings.js';

const createConcurrencySchema = (defaultValue: number) =>
  z.coerce.number().int().min(1).max(100).default(defaultValue);

const processSchema = mediaSettingsSchema.extend({
  DATABASE_URL: z.string().min(1),
  // A worker keeps three connections open for job notifications.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const apiSchema = processSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'Expected an IP address or CIDR range',
        ),
      ),
    )
    .default([]),
});

const workerSchema = processSchema.extend({
  CAPTION_CONCURRENCY: createConcurrencySchema(8),
  SCREENSHOT_CONCURRENCY: createConcurrencySchema(2),
  VIDEO_CONCURRENCY: createConcurrencySchema(1),
});

const directoryStoreSchema = z.object({
  FILES_DIRECTORY: z.string('Set FILES_DIRECTORY or S3_BUCKET').min(1),
});

// The endpoint and the credentials are required, so that the SDK never searches for its own.
const s3StoreSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().min(1).default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
  FILES_DIRECTORY: z.never('Set only one of FILES_DIRECTORY and S3_BUCKET').optional(),
});

export type ProcessConfig = z.infer<typeof processSchema>;
export type Config = z.infer<typeof apiSchema>;
export type WorkerConfig = z.infer<typeof workerSchema>;
export type S3StoreConfig = z.infer<typeof s3StoreSchema>;
export type FileStoreConfig = z.infer<typeof directoryStoreSchema> | S3StoreConfig;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(apiSchema, environment);
}

export function parseWorkerConfig(environment: NodeJS.ProcessEnv): WorkerConfig {
  return parseEnvironment(workerSchema, environment);
}

export function parseFileStoreConfig(environment: NodeJS.ProcessEnv): FileStoreConfig {
  return environment.S3_BUCKET
    ? parseEnvironment(s3StoreSchema, environment)
    : parseEnvironment(directoryStoreSchema, environment);
}

import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Clues } from '../../clues/clues.js';
import type { MatchResult } from '../../matching/matchResult.js';
import { files } from './files.js';
import { users } from './users.js';

export const sourceKind = pgEnum('source_kind', ['video_link', 'screenshot']);

export const sourcePlatform = pgEnum('source_platform', [
  'tiktok_like',
  'reels_like',
  'tube_like',
  'other',
]);

export const sourceStatus = pgEnum('source_status', [
  'queued',
  'processing',
  'needs_review',
  'needs_correction',
  'saved',
  'no_place',
  'failed',
]);

const SOURCE_JOB_NAMES = ['analyze_caption', 'analyze_video', 'analyze_screenshot'] as const;

export const SOURCE_STEPS = [
  'reading_caption',
  'waiting_for_video',
  'downloading_video',
  'reading_text',
  'transcribing',
  'reading_screenshot',
  'waiting_to_retry',
] as const;

export const SOURCE_ERROR_CODES = [
  'quota_exceeded',
  'video_unavailable',
  'platform_blocked',
  'unsupported_link',
  'unreadable_video',
  'unreadable_image',
  'processing_failed',
] as const;

export const sources = pgTable(
  'sources',
  {
    id: uuid().primaryKey(),
    /** The insertion order, which `createdAt` cannot give within one millisecond. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: sourceKind().notNull(),
    url: text(),
    platform: sourcePlatform(),
    /** The platform's id of the video. Null while `url` is an unresolved short link. */
    videoId: text(),
    imageKey: uuid()
      .unique()
      .references(() => files.key, { onDelete: 'cascade' }),
    thumbnailKey: uuid().references(() => files.key, { onDelete: 'set null' }),
    status: sourceStatus().notNull().default('queued'),
    step: text({ enum: SOURCE_STEPS }),
    errorCode: text({ enum: SOURCE_ERROR_CODES }),
    clues: jsonb().$type<Clues>(),
    match: jsonb().$type<MatchResult>(),
    countedInQuota: boolean().notNull().default(false),
    /** The job that is enqueued or running. Null for a quota-blocked link and after publication. */
    jobName: text({ enum: SOURCE_JOB_NAMES }),
    /** How many times the job `jobName` has started. */
    attemptCount: integer().notNull().default(0),
    /** How many times the user has retried the source after `failed`. */
    retryCount: integer().notNull().default(0),
    /** When the job `jobName` was last enqueued or known to be running. */
    heartbeatAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    index().on(table.userId, table.sequenceNumber),
    index().on(table.userId, table.status),
    index().on(table.userId, table.videoId),
    index().on(table.thumbnailKey),
    index('sources_active_job_index')
      .on(table.jobName)
      .where(sql`job_name IS NOT NULL`),
    index('sources_quota_blocked_index')
      .on(table.userId)
      .where(sql`error_code = 'quota_exceeded'`),
  ],
);

export type SourceRow = typeof sources.$inferSelect;

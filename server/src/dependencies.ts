import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { Mailer } from './auth/mailer.js';
import type { PurchaseVerifier } from './billing/purchaseVerifier.js';
import type { TextRecognizer } from './clues/ocr/textRecognizer.js';
import type { VideoFetcher } from './clues/videoFetcher.js';
import type { Config, WorkerConfig } from './config.js';
import type { Database } from './db/client.js';
import type { FileStore } from './files/fileStore.js';

/** What an entry point constructs and passes to `buildApp`. */
export interface AppDependencies {
  config: Config;
  logger: Logger;
  db: Database;
  fileStore: FileStore;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  videoFetcher: VideoFetcher;
}

/** What an entry point constructs and passes to `startWorker`. */
export interface WorkerDependencies extends Pick<
  AppDependencies,
  'logger' | 'db' | 'fileStore' | 'videoFetcher'
> {
  config: WorkerConfig;
  textRecognizer: TextRecognizer;
}

export type RoutePlugin = FastifyPluginAsyncZod<AppDependencies>;

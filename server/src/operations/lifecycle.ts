import pTimeout from 'p-timeout';
import type { Logger } from 'pino';
import { parseFileStoreConfig, type ProcessConfig } from '../config.js';
import { connectDatabase, type Database } from '../db/client.js';
import { redactQueryError } from '../db/queryErrors.js';
import { createFileStore, type FileStore } from '../files/fileStore.js';
import { checkDatabase, checkFileStore } from './checks.js';
import { createLogger } from './logger.js';

/** Below the 30 s after which process supervisors commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

interface Resources {
  logger: Logger;
  db: Database;
  fileStore: FileStore;
}

export interface Service {
  logger: Logger;
  stop(): Promise<void>;
}

/** Connects what the API and the worker both need, and rejects when any of it is unusable. */
export async function openResources(config: ProcessConfig): Promise<Resources> {
  const logger = createLogger(config.LOG_LEVEL);
  const fileStore = await createFileStore(parseFileStoreConfig(process.env));
  const db = connectDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  await checkDatabase(db).catch((error: Error) => {
    throw new Error(`Check DATABASE_URL and run the migrate command: ${error.cause}`);
  });
  await checkFileStore(fileStore).catch((error: Error) => {
    throw new Error(`Check FILES_DIRECTORY or the S3 variables: ${error.message}`);
  });
  return { logger, db, fileStore };
}

/** The listeners stay, because npm and the terminal each deliver the same Ctrl-C. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/**
 * Runs a service until SIGINT or SIGTERM, then stops it and exits. The exit code is 1 after a
 * failed start, an uncaught error or a shutdown timeout.
 */
export async function runService(startService: () => Promise<Service>): Promise<void> {
  const service = await startService().catch((error: Error) => {
    console.error(redactQueryError(error).message);
    process.exit(1);
  });
  const exitWithError = (error: Error): never => {
    service.logger.fatal(error);
    process.exit(1);
  };
  process.on('uncaughtException', exitWithError);
  waitForStopSignal()
    .then(() => pTimeout(service.stop(), { milliseconds: SHUTDOWN_TIMEOUT_MS }))
    .then(() => process.exit(0), exitWithError);
}

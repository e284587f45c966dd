import cors from '@fastify/cors';
import getPort from 'get-port';
import { join } from 'node:path';
import pretty from 'pino-pretty';
import { buildApp } from '../src/app.js';
import { createSmtpMailer } from '../src/auth/mailer.js';
import { createTextRecognizer } from '../src/clues/ocr/textRecognizer.js';
import type { VideoFetcher } from '../src/clues/videoFetcher.js';
import { parseConfig, parseWorkerConfig } from '../src/config.js';
import { connectDatabase } from '../src/db/client.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createFileStore } from '../src/files/fileStore.js';
import { startWorker } from '../src/jobs/startWorker.js';
import type { Service } from '../src/operations/lifecycle.js';
import { createLogger } from '../src/operations/logger.js';
import { devRoutes } from './devRoutes.js';
import { fakePurchaseVerifier } from './fakePurchaseVerifier.js';
import { offlineVideoFetcher } from './offlineVideoFetcher.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { startSmtpSink, type ReceivedEmail } from './smtpSink.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface DevServerOptions {
  databaseUrl: string;
  dataDirectory: string;
  /** 0 selects a free port. */
  port: number;
  host?: string;
  videoFetcher?: VideoFetcher;
  onEmail?: (email: ReceivedEmail) => void;
}

interface DevServer extends Service {
  url: string;
}

/** Migrates and seeds the database, then runs the API, a worker and an SMTP sink in this process. */
export async function startDevServer({
  databaseUrl,
  dataDirectory,
  port: requestedPort,
  host = '127.0.0.1',
  videoFetcher = offlineVideoFetcher,
  onEmail,
}: DevServerOptions): Promise<DevServer> {
  const receivedEmails: ReceivedEmail[] = [];
  const smtpSink = await startSmtpSink(email => {
    receivedEmails.push(email);
    onEmail?.(email);
  });
  const port = requestedPort || (await getPort({ host }));
  const environment = {
    LOG_LEVEL: 'warn',
    PUBLIC_URL: `http://localhost:${port}`,
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpSink.url,
  };
  const config = { ...parseConfig(environment), ...parseWorkerConfig(environment) };
  const logger = createLogger(config.LOG_LEVEL, pretty({ sync: true, ignore: 'pid,hostname' }));
  const dependencies = {
    config,
    logger,
    db: connectDatabase(databaseUrl, logger, config.DATABASE_POOL_SIZE),
    fileStore: await createFileStore({ FILES_DIRECTORY: join(dataDirectory, 'files') }),
    mailer: createSmtpMailer(config.SMTP_URL, 'Bitepin <no-reply@bitepin.test>'),
    purchaseVerifier: fakePurchaseVerifier,
    videoFetcher,
    textRecognizer: createTextRecognizer(config),
  };

  await migrateDatabase(dependencies.db);
  // Without ffmpeg, each sample video would log the failure that the entry point has announced.
  await seedDatabase({ ...dependencies, logger: logger.child({}, { level: 'silent' }) });

  const app = await buildApp(dependencies, async app => {
    await app.register(cors, {
      origin: LOOPBACK_ORIGIN_PATTERN,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['ETag'],
    });
  });
  await app.register(devRoutes, { dependencies, receivedEmails });
  const url = await app.listen({ host, port });
  const worker = startWorker(dependencies);

  return {
    url,
    logger,
    async stop() {
      await Promise.all([app.close(), worker.stop(), smtpSink.close()]);
      await dependencies.textRecognizer.close();
      await dependencies.db.$client.end();
    },
  };
}

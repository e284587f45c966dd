import { buildApp } from './app.js';
import { createSmtpMailer } from './auth/mailer.js';
import { refusingPurchaseVerifier } from './billing/purchaseVerifier.js';
import { createYtDlpVideoFetcher } from './clues/fetching/ytDlpVideoFetcher.js';
import { parseConfig } from './config.js';
import { openResources, runService } from './operations/lifecycle.js';

await runService(async () => {
  const config = parseConfig(process.env);
  const { logger, db, fileStore } = await openResources(config);
  const mailFrom = config.MAIL_FROM ?? `Bitepin <no-reply@${new URL(config.PUBLIC_URL).hostname}>`;
  const app = await buildApp({
    config,
    logger,
    db,
    fileStore,
    mailer: createSmtpMailer(config.SMTP_URL, mailFrom),
    purchaseVerifier: refusingPurchaseVerifier,
    videoFetcher: createYtDlpVideoFetcher(config),
  });
  await app.listen({ host: config.HOST, port: config.PORT });
  return {
    logger,
    async stop() {
      await app.close();
      await db.$client.end();
    },
  };
});

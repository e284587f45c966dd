import { findMissingExecutables } from './clues/executables.js';
import { createYtDlpVideoFetcher } from './clues/fetching/ytDlpVideoFetcher.js';
import { createTextRecognizer } from './clues/ocr/textRecognizer.js';
import { deleteStaleTemporaryDirectories } from './clues/temporaryDirectory.js';
import { parseWorkerConfig } from './config.js';
import { startWorker } from './jobs/startWorker.js';
import { openResources, runService } from './operations/lifecycle.js';

await runService(async () => {
  const config = parseWorkerConfig(process.env);
  const missingExecutables = findMissingExecutables(config);
  if (missingExecutables.length > 0) {
    throw new Error(`Executables not found: ${missingExecutables.join(', ')}`);
  }

  await deleteStaleTemporaryDirectories();
  const { logger, db, fileStore } = await openResources(config);
  const textRecognizer = createTextRecognizer(config);
  const videoFetcher = createYtDlpVideoFetcher(config);
  const worker = startWorker({ config, logger, db, fileStore, videoFetcher, textRecognizer });
  return {
    logger,
    async stop() {
      await worker.stop();
      await textRecognizer.close();
      await db.$client.end();
    },
  };
});

// The server of the browser tests, on a new database. e2e/support/globalSetup.ts forks it.
import { randomUUID } from 'node:crypto';
import { runService } from '../src/operations/lifecycle.js';
import { createDatabase, dropDatabase } from './localDatabase.js';
import { startDevServer } from './startDevServer.js';

const [dataDirectory] = process.argv.slice(2);
if (!dataDirectory) throw new Error('Usage: e2eServer.ts <dataDirectory>');

await runService(async () => {
  const databaseName = `bitepin_e2e_${randomUUID()}`;
  const databaseUrl = await createDatabase(databaseName);
  const server = await startDevServer({ databaseUrl, dataDirectory, port: 0 });
  // The channel also closes when the parent process is killed.
  process.once('disconnect', () => process.kill(process.pid));
  process.send?.(server.url);
  return {
    logger: server.logger,
    async stop() {
      await server.stop();
      await dropDatabase(databaseName);
    },
  };
});

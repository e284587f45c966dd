import { writeFile } from 'node:fs/promises';
import { pino } from 'pino';
import { buildApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { connectDatabase } from '../src/db/client.js';
import type { AppDependencies } from '../src/dependencies.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

// No request is served, so the pool never connects and no other dependency is called.
const config = parseConfig({
  DATABASE_URL: 'postgresql://localhost/unused',
  SMTP_URL: 'smtp://localhost',
  PUBLIC_URL: 'http://localhost',
});
const logger = pino({ enabled: false });
const db = connectDatabase(config.DATABASE_URL, logger);
const app = await buildApp({ config, logger, db } as AppDependencies);
await app.ready();
await writeFile(OUTPUT_URL, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // The OCR child process inherits this loader, so that it runs from source.
    execArgv: ['--import', 'tsx'],
    // Each worker holds a connection pool, and a stock PostgreSQL accepts 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

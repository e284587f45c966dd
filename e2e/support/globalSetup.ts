import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiProxy } from '../../dev/preview/apiProxy.mts';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const VITE_CONFIG_FILE = path.resolve(__dirname, '../../dev/preview/vite.config.mts');

function waitForServerUrl(serverProcess: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', code => reject(new Error(`The server exited with code ${code}`)));
  });
}

/** Starts the server and a static build of the preview on free ports. Returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'bitepin-e2e-'));
  const serverProcess = fork('dev/e2eServer.ts', [runDirectory], {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: { LOG_LEVEL: 'error', ...process.env },
  });
  const serverExit = once(serverProcess, 'exit').then(() => rm(runDirectory, { recursive: true }));

  const vite = await import('vite');
  const viteConfig = {
    configFile: VITE_CONFIG_FILE,
    logLevel: 'error' as const,
    build: { outDir: path.join(runDirectory, 'preview'), emptyOutDir: true },
  };
  const [serverUrl] = await Promise.all([waitForServerUrl(serverProcess), vite.build(viteConfig)]);
  const preview = await vite.preview({
    ...viteConfig,
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(serverUrl) },
  });
  // The worker processes inherit the environment.
  process.env.E2E_SERVER_URL = serverUrl;
  process.env.E2E_PREVIEW_URL = preview.resolvedUrls?.local[0];

  return async () => {
    await preview.close();
    serverProcess.kill();
    await serverExit;
  };
}

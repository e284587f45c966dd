// Importing this module builds the server, and lets the test file run the build's entry points.
import { execa } from 'execa';
import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, vi } from 'vitest';
import { startSmtpSink } from '../../dev/smtpSink.js';
import { databaseUrl } from '../support/testDatabase.js';

export const WAIT_OPTIONS = { timeout: 40_000 };

/** Inside the package, so that the build resolves its node_modules. */
export const buildDirectory = join(import.meta.dirname, `../../.data/build-${randomUUID()}`);
export const temporaryDirectory = await mkdtemp(join(tmpdir(), 'bitepin-test-'));

const subprocesses = [];
const smtpSink = await startSmtpSink(vi.fn());

afterAll(async () => {
  await smtpSink.close();
  await rm(buildDirectory, { recursive: true });
  await rm(temporaryDirectory, { recursive: true, maxRetries: 3 });
});

await execa('npm', ['run', 'build', '--', '--noCheck', '--outDir', buildDirectory]);

export async function killProcesses() {
  for (const subprocess of subprocesses.splice(0)) {
    subprocess.kill('SIGKILL');
    await subprocess;
  }
}

/** The returned subprocess resolves to its result when it has exited. */
export function spawnEntryPoint(fileName, environment = {}) {
  const subprocess = execa(process.execPath, [join(buildDirectory, fileName)], {
    reject: false,
    forceKillAfterDelay: false,
    extendEnv: false,
    env: {
      PATH: process.env.PATH,
      TMPDIR: temporaryDirectory,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      SMTP_URL: smtpSink.url,
      PUBLIC_URL: 'http://localhost',
      HOST: '127.0.0.1',
      FILES_DIRECTORY: join(temporaryDirectory, 'files'),
      YT_DLP_PATH: join(import.meta.dirname, 'fake-yt-dlp.sh'),
      ...environment,
    },
  });
  subprocesses.push(subprocess);
  return subprocess;
}

export async function startApi(environment) {
  const port = await getPort({ host: '127.0.0.1' });
  const subprocess = spawnEntryPoint('main.js', { PORT: String(port), ...environment });
  const url = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${url}/ready`), WAIT_OPTIONS);
  return { url, subprocess };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const DIRECTORY_CHECK_INTERVAL_MS = 250;
const STDERR_EXCERPT_LENGTH = 2000;

type FailureReason = 'not_started' | 'timeout' | 'output_limit' | 'directory_limit' | 'exit_code';

export class SubprocessError extends Error {
  override name = 'SubprocessError';

  constructor(
    executable: string,
    readonly reason: FailureReason,
    readonly stderr: string,
  ) {
    super(`${executable} failed with reason ${reason}: ${stderr}`);
  }
}

export interface SubprocessOptions {
  timeoutMs: number;
  /** The working directory, and the total size that its files may reach. */
  directory?: { path: string; maxSizeBytes: number };
  /** Reads stdout as a stream, in which case it is neither buffered nor limited. */
  consumeStdout?: (stdout: Readable) => Promise<void>;
}

function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch (error) {
    const hasExited = ['ESRCH', 'EPERM'].includes((error as NodeJS.ErrnoException).code ?? '');
    if (!hasExited) throw error;
  }
}

// A subprocess in its own process group does not receive the terminal's Ctrl-C.
const runningGroupIds = new Set<number>();
process.on('exit', () => runningGroupIds.forEach(killProcessGroup));

function getDirectorySize(path: string): number {
  return readdirSync(path)
    .map(name => statSync(join(path, name), { throwIfNoEntry: false })?.size ?? 0)
    .reduce((total, size) => total + size, 0);
}

/** Returns an array that fills with the chunks of `stream`. */
function collectChunks(stream: Readable, onLimitExceeded: () => void): Buffer[] {
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  stream.on('data', (chunk: Buffer) => {
    chunks.push(chunk);
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_OUTPUT_BYTES) onLimitExceeded();
  });
  return chunks;
}

/**
 * Runs `executable` without a shell and returns its stdout. On exceeding a limit, the executable
 * and every process that it started are killed.
 */
export async function runSubprocess(
  executable: string,
  args: string[],
  { timeoutMs, directory, consumeStdout }: SubprocessOptions,
): Promise<Buffer> {
  const subprocess = spawn(executable, args, {
    cwd: directory?.path,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const groupId = subprocess.pid;
  if (groupId === undefined) {
    const [spawnError] = await once(subprocess, 'error');
    throw new SubprocessError(executable, 'not_started', String(spawnError));
  }

  let killReason: FailureReason | undefined;
  const killForReason = (reason: FailureReason): void => {
    killReason ??= reason;
    killProcessGroup(groupId);
  };
  const collectOutput = (stream: Readable): Buffer[] =>
    collectChunks(stream, () => killForReason('output_limit'));
  const checkDirectorySize = (): void => {
    if (directory && getDirectorySize(directory.path) > directory.maxSizeBytes) {
      killForReason('directory_limit');
    }
  };

  const stdoutChunks = consumeStdout ? [] : collectOutput(subprocess.stdout);
  const stderrChunks = collectOutput(subprocess.stderr);
  const timeoutTimer = setTimeout(() => killForReason('timeout'), timeoutMs);
  const directoryTimer = setInterval(checkDirectorySize, DIRECTORY_CHECK_INTERVAL_MS);
  runningGroupIds.add(groupId);
  try {
    await Promise.all([once(subprocess, 'close'), consumeStdout?.(subprocess.stdout)]);
  } catch (error) {
    killProcessGroup(groupId);
    throw error;
  } finally {
    clearTimeout(timeoutTimer);
    clearInterval(directoryTimer);
    runningGroupIds.delete(groupId);
  }

  if (subprocess.exitCode === 0) return Buffer.concat(stdoutChunks);
  const stderr = Buffer.concat(stderrChunks).toString().slice(-STDERR_EXCERPT_LENGTH);
  throw new SubprocessError(executable, killReason ?? 'exit_code', stderr);
}

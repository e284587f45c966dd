import { execa } from 'execa';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const DIRECTORY_CHECK_INTERVAL_MS = 250;
const STDERR_EXCERPT_LENGTH = 2000;

type FailureReason = 'not_found' | 'timeout' | 'output_limit' | 'directory_limit' | 'exit_code';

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

/**
 * Runs `executable` without a shell and returns its stdout. On exceeding a limit, the executable
 * and every process that it started are killed.
 */
export async function runSubprocess(
  executable: string,
  args: string[],
  { timeoutMs, directory, consumeStdout }: SubprocessOptions,
): Promise<Buffer> {
  const subprocess = execa(executable, args, {
    cwd: directory?.path,
    detached: true,
    stdin: 'ignore',
    encoding: 'buffer',
    stripFinalNewline: false,
    buffer: { stdout: !consumeStdout },
    maxBuffer: MAX_OUTPUT_BYTES,
    reject: false,
  });
  const groupId = subprocess.pid;
  if (groupId === undefined) {
    throw new SubprocessError(executable, 'not_found', (await subprocess).originalMessage ?? '');
  }

  let killReason: FailureReason | undefined;
  const killForReason = (reason: FailureReason): void => {
    killReason ??= reason;
    killProcessGroup(groupId);
  };
  const timeoutTimer = setTimeout(() => killForReason('timeout'), timeoutMs);
  const directoryTimer =
    directory &&
    setInterval(() => {
      if (getDirectorySize(directory.path) > directory.maxSizeBytes)
        killForReason('directory_limit');
    }, DIRECTORY_CHECK_INTERVAL_MS);
  runningGroupIds.add(groupId);

  try {
    const [result] = await Promise.all([subprocess, consumeStdout?.(subprocess.stdout)]);
    if (!result.failed) return Buffer.from(result.stdout ?? []);

    const reason = result.isMaxBuffer ? 'output_limit' : (killReason ?? 'exit_code');
    const stderr = Buffer.from(result.stderr).toString().slice(-STDERR_EXCERPT_LENGTH);
    throw new SubprocessError(executable, reason, stderr);
  } finally {
    clearTimeout(timeoutTimer);
    clearInterval(directoryTimer);
    killProcessGroup(groupId);
    runningGroupIds.delete(groupId);
  }
}

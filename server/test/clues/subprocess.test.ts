import { describe, expect, it } from 'vitest';
import { findMissingExecutables } from '../../src/clues/executables.js';
import { runSubprocess } from '../../src/clues/subprocess.js';
import { runInTemporaryDirectory } from '../../src/clues/temporaryDirectory.js';

const runScript = (script, options = {}) =>
  runSubprocess('sh', ['-c', script], { timeoutMs: 600_000, ...options });

describe('runSubprocess', () => {
  it('passes arguments without shell expansion', async () => {
    const stdout = await runSubprocess('printf', ['%s', '$(id); *'], { timeoutMs: 10_000 });

    expect(stdout.toString()).toBe('$(id); *');
  });

  it('reports the stderr of a failed run', async () => {
    await expect(runScript('printf cause >&2; exit 3')).rejects.toMatchObject({
      reason: 'exit_code',
      stderr: 'cause',
    });
  });

  it('kills the descendants of a process that exceeds the timeout', async () => {
    // A surviving `sleep` would hold stdout open, and the call would not settle.
    const result = runScript("trap '' TERM; sleep 600 & wait", { timeoutMs: 200 });

    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
  });

  it('stops a process whose output exceeds the limit', async () => {
    await expect(runScript('cat /dev/zero')).rejects.toMatchObject({ reason: 'output_limit' });
  });

  it('kills a process whose directory exceeds maxSizeBytes', async () => {
    const result = runInTemporaryDirectory(path =>
      runScript('head -c 2000 /dev/zero > file; sleep 600', {
        directory: { path, maxSizeBytes: 1000 },
      }),
    );

    await expect(result).rejects.toMatchObject({ reason: 'directory_limit' });
  });

  it("rejects with the error of stdout's consumer", async () => {
    const result = runScript('sleep 600', {
      consumeStdout: () => Promise.reject(new Error('consumer failed')),
    });

    await expect(result).rejects.toThrow('consumer failed');
  });
});

describe('findMissingExecutables', () => {
  it('names a configured yt-dlp that does not exist', () => {
    expect(findMissingExecutables({ YT_DLP_PATH: '/missing/yt-dlp' })).toContain('/missing/yt-dlp');
  });
});

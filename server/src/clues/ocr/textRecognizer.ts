import { Mutex, pick } from 'es-toolkit';
import assert from 'node:assert';
import pTimeout from 'p-timeout';
import { Tinypool } from 'tinypool';
import type { RecognitionRequest } from './recognizeText.js';
import type { OcrSettings } from './tesseract.js';

const RECOGNITION_TIMEOUT_MS = 300_000;

export interface TextRecognizer {
  /** Returns each distinct line of text once, in order of appearance. */
  recognizeText(request: RecognitionRequest): Promise<string[]>;
  close(): Promise<void>;
}

function startPool(): Tinypool {
  const pool = new Tinypool({
    filename: new URL('./ocrProcess.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    // Together these save about 90 MB, by limiting fragmentation and collecting frames sooner.
    env: { ...process.env, MALLOC_ARENA_MAX: '2' },
    execArgv: [...process.execArgv, '--max-semi-space-size=4'],
    minThreads: 1,
    maxThreads: 1,
  });
  // Emitted when the process dies between requests; the pool then replaces it.
  return pool.on('error', (error: Error) => process.emitWarning(error));
}

/**
 * Recognizes text in a child process, off the caller's event loop. The process starts on the first
 * request, keeps OpenCV and Tesseract loaded, and serves one request at a time.
 */
export function createTextRecognizer(config: OcrSettings): TextRecognizer {
  const settings = pick(config, ['OCR_LANGUAGES', 'OCR_DATA_DIRECTORY']);
  // Requests wait here and not in the pool, so that a timeout excludes the time in the queue.
  const mutex = new Mutex();
  let pool: Tinypool | undefined;
  let isClosed = false;

  async function stopPool(): Promise<void> {
    const runningPool = pool;
    pool = undefined;
    await runningPool?.destroy();
  }

  return {
    async recognizeText(request) {
      await mutex.acquire();
      try {
        assert(!isClosed, 'The text recognizer is closed');
        pool ??= startPool();
        return await pTimeout(pool.run({ settings, request }), {
          milliseconds: RECOGNITION_TIMEOUT_MS,
        });
      } catch (error) {
        // The process may be hung, or hold a WebAssembly module that failed to load or aborted.
        await stopPool();
        throw error;
      } finally {
        mutex.release();
      }
    },
    close() {
      isClosed = true;
      return stopPool();
    },
  };
}

import { pick } from 'es-toolkit';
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
  let pool: Tinypool | undefined;

  return {
    recognizeText(request) {
      pool ??= startPool();
      return pool.run(
        { settings, request },
        { signal: AbortSignal.timeout(RECOGNITION_TIMEOUT_MS) },
      );
    },
    close: async () => pool?.destroy(),
  };
}

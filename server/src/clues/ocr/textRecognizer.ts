import { Tinypool } from 'tinypool';
import type { VideoFile } from '../ffmpeg.js';
import type { MediaSettings } from '../mediaSettings.js';

const RECOGNITION_TIMEOUT_MS = 300_000;

export interface RecognitionRequest {
  media: { imageFile: Uint8Array } | { video: VideoFile };
  /**
   * `lines` locates lines of overlay and caption text and recognizes each. `whole_frame` leaves
   * the layout to Tesseract, which is slower but reads shop signs.
   */
  method: 'lines' | 'whole_frame';
}

export interface TextRecognizer {
  /** Returns each distinct line of text once, in order of appearance. */
  recognizeText(request: RecognitionRequest): Promise<string[]>;
  close(): Promise<void>;
}

/** Recognizes text in a child process, which starts on the first request and stays loaded. */
export function createTextRecognizer(settings: MediaSettings): TextRecognizer {
  const languages = { codes: settings.OCR_LANGUAGES, dataDirectory: settings.OCR_DATA_DIRECTORY };
  let pool: Tinypool | undefined;

  return {
    async recognizeText(request) {
      pool ??= new Tinypool({
        filename: new URL('./ocrProcess.js', import.meta.url).href,
        runtime: 'child_process',
        serialization: 'advanced',
        env: process.env as Record<string, string>,
        minThreads: 1,
        maxThreads: 1,
      });
      const signal = AbortSignal.timeout(RECOGNITION_TIMEOUT_MS);
      return pool.run({ ...request, languages }, { signal });
    },
    close: async () => pool?.destroy(),
  };
}

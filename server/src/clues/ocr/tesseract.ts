import { access } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { MediaSettings } from '../mediaSettings.js';
import type { Frame } from './frames.js';

const englishData: { langPath: string } = createRequire(import.meta.url)('@tesseract.js-data/eng');

export type OcrSettings = Pick<MediaSettings, 'OCR_LANGUAGES' | 'OCR_DATA_DIRECTORY'>;

export interface Word {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** Returns the words of each line of text in `image`. */
export type RecognizeWords = (image: Frame, layout: PSM) => Promise<Word[][]>;

/** PGM is raw pixels after a header, so neither side spends time on compression. */
function encodePgm({ width, height, pixels }: Frame): Buffer {
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
}

export async function createTesseractWorker(settings: OcrSettings): Promise<Worker> {
  const langPath = settings.OCR_DATA_DIRECTORY ?? englishData.langPath;
  // createWorker reports a missing file as an uncaught exception.
  for (const language of settings.OCR_LANGUAGES.split('+')) {
    await access(join(langPath, `${language}.traineddata.gz`));
  }
  const worker = await createWorker(settings.OCR_LANGUAGES, OEM.LSTM_ONLY, {
    langPath,
    cacheMethod: 'none',
  });
  await worker.setParameters({ debug_file: '/dev/null' });
  return worker;
}

/** Starts Tesseract on a thread of its own, which runs until the process exits. */
export async function startTesseract(settings: OcrSettings): Promise<RecognizeWords> {
  const worker = await createTesseractWorker(settings);
  return async (image, layout) => {
    // The worker runs its jobs in order, so concurrent calls do not see each other's parameters.
    const [, { data }] = await Promise.all([
      worker.setParameters({
        tessedit_pageseg_mode: layout,
        // A line image is always dark on light.
        tessedit_do_invert: layout === PSM.SPARSE_TEXT ? '1' : '0',
      }),
      worker.recognize(encodePgm(image), {}, { text: false, blocks: true }),
    ]);
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .map(line => line.words.map(({ text, confidence }) => ({ text, confidence })));
  };
}

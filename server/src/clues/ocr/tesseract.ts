import { meanBy } from 'es-toolkit';
import { access } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Word as TesseractWord, type Worker } from 'tesseract.js';
import type { MediaSettings } from '../mediaSettings.js';
import type { Frame } from './frames.js';

/** The file that tesseract.js would otherwise download from its CDN. */
const ENGLISH_DATA_PATH = createRequire(import.meta.url).resolve(
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
);

/** Tesseract multiplies the uncertainty of a word, but not of a symbol, by this factor. */
const WORD_UNCERTAINTY_SCALE = 7;

export type OcrSettings = Pick<MediaSettings, 'OCR_LANGUAGES' | 'OCR_DATA_DIRECTORY'>;

export interface Word {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** Returns the words of each line of text in `image`. */
export type RecognizeWords = (image: Frame, layout: PSM) => Promise<Word[][]>;

/** Tesseract's own word confidence is that of the worst symbol, so noise reduces it to 0. */
function getMeanConfidence({ symbols }: TesseractWord): number {
  const uncertainty = meanBy(symbols, symbol => 100 - symbol.confidence);
  return Math.max(0, 100 - WORD_UNCERTAINTY_SCALE * uncertainty);
}

/** PGM is raw pixels after a header, so neither side spends time on compression. */
function encodePgm({ width, height, pixels }: Frame): Buffer {
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
}

export async function createTesseractWorker(settings: OcrSettings): Promise<Worker> {
  const langPath = settings.OCR_DATA_DIRECTORY ?? dirname(ENGLISH_DATA_PATH);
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
      .map(line =>
        line.words.map(word => ({ text: word.text, confidence: getMeanConfidence(word) })),
      );
  };
}

// The entry point of the child process that createTextRecognizer starts.
import { noop, once } from 'es-toolkit';
import sharp from 'sharp';
import { recognizeText, type RecognitionRequest } from './recognizeText.js';
import { startTesseract, type OcrSettings } from './tesseract.js';

// Ctrl-C reaches this process too, but the parent finishes its running jobs first.
process.on('SIGINT', noop);
// Unlike death by a signal, an exit also kills a running ffmpeg.
process.on('SIGTERM', () => process.exit());
process.on('disconnect', () => process.exit());
// No image is decoded twice.
sharp.cache(false);

const getTesseract = once(startTesseract);

export default async function handleTask(task: {
  settings: OcrSettings;
  request: RecognitionRequest;
}): Promise<string[]> {
  const readings = await recognizeText(await getTesseract(task.settings), task.request);
  return readings.map(reading => reading.text);
}

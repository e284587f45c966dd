// The entry point of the child process that createTextRecognizer starts.
import { createRequire } from 'node:module';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { decodeVideo } from '../ffmpeg.js';
import type { RecognitionRequest } from './textRecognizer.js';

process.on('disconnect', () => process.exit());
let worker: Worker | undefined;

export default async function recognizeText({ media }: RecognitionRequest): Promise<string[]> {
  const { langPath } = createRequire(import.meta.url)('@tesseract.js-data/eng');
  worker ??= await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '300' });
  const images: Buffer[] = 'imageFile' in media ? [Buffer.from(media.imageFile)] : [];
  for (let time = 1; 'video' in media && time < media.video.durationSeconds; time += 1.5) {
    const outputOptions = ['-frames:v', '1', '-q:v', '2', '-f', 'mjpeg'];
    images.push(
      await decodeVideo(media.video, { inputOptions: ['-ss', `${time}`], outputOptions }),
    );
  }
  const lines: string[] = [];
  for (const image of images) lines.push(...(await worker.recognize(image)).data.text.split('\n'));
  return [...new Set(lines.filter(line => line.length > 3))];
}

import { PSM } from 'tesseract.js';
import { isAppLabel } from './appLabels.js';
import { decodeFrames, type Frame, type Media } from './frames.js';
import { createLineReader } from './lineReader.js';
import { joinWords, removeRepeatedReadings, type Reading } from './readings.js';
import type { RecognizeWords } from './tesseract.js';

/** Text that is visible for 1.5 s is sampled at least once, also with B-frames skipped. */
const LINE_SAMPLE_INTERVAL_SECONDS = 1;
const WHOLE_FRAME_COUNT = 6;
/** Without line detection, Tesseract reads short words into any texture. */
const MIN_WHOLE_FRAME_CONFIDENCE = 85;

export interface RecognitionRequest {
  media: Media;
  /**
   * `lines` locates overlay and caption text and recognizes each line. `whole_frame` leaves the
   * layout to Tesseract, which is slower but reads photographed text such as shop signs.
   */
  method: 'lines' | 'whole_frame';
}

function createWholeFrameReader(recognizeWords: RecognizeWords) {
  return async (frame: Frame): Promise<Reading[]> => {
    const lines = await recognizeWords(frame, PSM.SPARSE_TEXT);
    return lines.map(joinWords).filter(reading => reading.confidence >= MIN_WHOLE_FRAME_CONFIDENCE);
  };
}

function getSampleIntervalSeconds({ media, method }: RecognitionRequest): number {
  if (method === 'lines' || !('video' in media)) return LINE_SAMPLE_INTERVAL_SECONDS;
  return Math.max(LINE_SAMPLE_INTERVAL_SECONDS, media.video.durationSeconds / WHOLE_FRAME_COUNT);
}

export async function recognizeText(
  recognizeWords: RecognizeWords,
  request: RecognitionRequest,
): Promise<Reading[]> {
  const createReader = request.method === 'lines' ? createLineReader : createWholeFrameReader;
  const readFrame = createReader(recognizeWords);
  const readings: Reading[] = [];
  await decodeFrames(request.media, getSampleIntervalSeconds(request), async frame => {
    readings.push(...(await readFrame(frame)));
  });
  return removeRepeatedReadings(readings.filter(reading => !isAppLabel(reading.text)));
}

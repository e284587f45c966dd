import { PSM } from 'tesseract.js';
import { isAppControl } from './appLabels.js';
import { getCoveredFraction } from './boxes.js';
import type { TextLine } from './fitTextLine.js';
import type { Frame } from './frames.js';
import { extractLineImage } from './lineImage.js';
import { locateTextLines } from './locateTextLines.js';
import { getReadingScore, joinWords, type Reading } from './readings.js';
import type { RecognizeWords } from './tesseract.js';
import { joinWrappedLines } from './textBlocks.js';

/** Tried in order, until a reading is certain. */
const ATTEMPTS = [
  { cutoff: 0.32, layout: PSM.SINGLE_LINE },
  // Thin strokes.
  { cutoff: 0.55, layout: PSM.RAW_LINE },
  // A background that has nearly the ink's luma.
  { cutoff: 0.15, layout: PSM.SINGLE_LINE },
  // The located shapes were the text's outline or shadow.
  { cutoff: 0.4, layout: PSM.SINGLE_LINE, isInverted: true },
];
const OPPOSITE_POLARITIES = { light: 'dark', dark: 'light' } as const;
const CERTAIN_CONFIDENCE = 91;
const MIN_CONFIDENCE = 68;
const MAX_LINES_PER_FRAME = 80;
/** Compression changes a pixel by less than this. */
const MAX_LUMA_NOISE = 45;
const MAX_CHANGED_FRACTION = 0.25;
const MIN_SAME_LINE_COVERAGE = 0.9;
/** An uncertain line is read again, because the background behind it has moved. */
const MAX_READ_COUNT = 2;

interface RecognizedLine {
  line: TextLine;
  reading: Reading;
  /** The number of frames in which Tesseract has read this line. */
  readCount: number;
}

interface RecognizedFrame {
  frame: Frame;
  lines: RecognizedLine[];
}

async function recognizeLine(
  recognizeWords: RecognizeWords,
  frame: Frame,
  line: TextLine,
): Promise<Reading> {
  let best: Reading = { text: '', confidence: 0 };
  for (const { cutoff, layout, isInverted } of ATTEMPTS) {
    const polarity = isInverted ? OPPOSITE_POLARITIES[line.polarity] : line.polarity;
    const words = await recognizeWords(
      extractLineImage(frame, { ...line, polarity }, cutoff),
      layout,
    );
    const reading = joinWords(words.flat());
    if (getReadingScore(reading) > getReadingScore(best)) best = reading;
    if (best.confidence >= CERTAIN_CONFIDENCE) break;
  }
  return best;
}

/** Whether each glyph of `line` has the same outline pixels in both frames. */
function isUnchanged(line: TextLine, frame: Frame, previousFrame: Frame): boolean {
  const hasChanged = (offset: number): boolean =>
    Math.abs((frame.pixels[offset] ?? 0) - (previousFrame.pixels[offset] ?? 0)) > MAX_LUMA_NOISE;
  return line.glyphs.every(
    ({ outline }) => outline.filter(hasChanged).length < MAX_CHANGED_FRACTION * outline.length,
  );
}

function findUnchangedLine(
  line: TextLine,
  frame: Frame,
  previous: RecognizedFrame,
): RecognizedLine | undefined {
  if (!isUnchanged(line, frame, previous.frame)) return undefined;
  return previous.lines.find(
    other => getCoveredFraction(line, other.line) > MIN_SAME_LINE_COVERAGE,
  );
}

function isFinal({ reading, readCount }: RecognizedLine): boolean {
  return reading.confidence >= CERTAIN_CONFIDENCE || readCount >= MAX_READ_COUNT;
}

/** Returns a function that reads consecutive frames, and reuses the readings of unchanged lines. */
export function createLineReader(
  recognizeWords: RecognizeWords,
): (frame: Frame) => Promise<Reading[]> {
  let previous: RecognizedFrame | undefined;

  async function readLine(frame: Frame, line: TextLine): Promise<RecognizedLine> {
    const cached = previous && findUnchangedLine(line, frame, previous);
    if (cached && isFinal(cached)) return cached;
    const reading = await recognizeLine(recognizeWords, frame, line);
    return { line, reading, readCount: (cached?.readCount ?? 0) + 1 };
  }

  return async frame => {
    const locatedLines = locateTextLines(frame)
      .filter(line => !isAppControl(line, frame))
      .slice(0, MAX_LINES_PER_FRAME);
    const lines = await Promise.all(locatedLines.map(line => readLine(frame, line)));
    previous = { frame, lines };
    const legibleLines = lines.filter(({ reading }) => reading.confidence >= MIN_CONFIDENCE);
    return joinWrappedLines(legibleLines, frame.width);
  };
}

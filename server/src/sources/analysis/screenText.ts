import type { Media } from '../../clues/ocr/frames.js';
import type { RecognitionRequest } from '../../clues/ocr/recognizeText.js';
import { normalizeName } from '../../venues/names.js';
import {
  addChannelClues,
  limitClueText,
  type AnalysisContext,
  type MatchedClues,
} from './analysis.js';

function addRecognizedText(
  context: AnalysisContext,
  previous: MatchedClues,
  request: RecognitionRequest,
): Promise<MatchedClues> {
  return addChannelClues(context, previous, 'ocr', async () => {
    const lines = await context.textRecognizer.recognizeText(request);
    const knownText = normalizeName(previous.clues.ocrText);
    const newLines = lines.filter(line => !knownText.includes(normalizeName(line)));
    return { ocrText: limitClueText([previous.clues.ocrText, ...newLines].join('\n').trim()) };
  });
}

/** Adds the text of overlays and captions. */
export async function addScreenText(
  context: AnalysisContext,
  previous: MatchedClues,
  media: Media,
): Promise<MatchedClues> {
  await context.onStep?.('reading_text');
  return addRecognizedText(context, previous, { media, method: 'lines' });
}

/** Adds photographed text, such as shop signs. It is slow, so it runs only without a mention. */
export async function addSignText(
  context: AnalysisContext,
  previous: MatchedClues,
  media: Media,
): Promise<MatchedClues> {
  if (previous.match.mentions.length > 0 || previous.failedChannels.includes('ocr')) {
    return previous;
  }

  const result = await addRecognizedText(context, previous, { media, method: 'whole_frame' });
  // Most of what this pass adds to existing text is misread fragments of it.
  const isUseful = result.match.mentions.length > 0 || !previous.clues.ocrText;
  return isUseful ? result : { ...previous, failedChannels: result.failedChannels };
}

import type { RecognitionRequest } from '../../clues/ocr/textRecognizer.js';
import { addChannelClues, type AnalysisContext, type MatchedClues } from './analysis.js';

export function addScreenText(
  context: AnalysisContext,
  previous: MatchedClues,
  request: RecognitionRequest,
): Promise<MatchedClues> {
  return addChannelClues(context, previous, 'ocr', async () => {
    const lines = await context.textRecognizer.recognizeText(request);
    return { ocrText: lines.join('\n') };
  });
}

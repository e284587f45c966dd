import { createThumbnail } from '../../clues/thumbnails.js';
import { EMPTY_CLUES, findMentions, type Analysis, type AnalysisContext } from './analysis.js';
import { addScreenText } from './screenText.js';

/** Matches the text in a screenshot. Throws a MediaError when `imageFile` cannot be decoded. */
export async function analyzeImage(context: AnalysisContext, imageFile: Buffer): Promise<Analysis> {
  const thumbnail = await createThumbnail(imageFile);
  const empty = {
    clues: EMPTY_CLUES,
    match: await findMentions(context, EMPTY_CLUES),
    failedChannels: [],
  };

  await context.onStep?.('reading_text');
  const result = await addScreenText(context, empty, { media: { imageFile }, method: 'lines' });
  return { ...result, thumbnail };
}

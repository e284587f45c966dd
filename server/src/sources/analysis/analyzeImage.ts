import { createThumbnail } from '../../clues/thumbnails.js';
import { EMPTY_CLUES, matchInitialClues, type Analysis, type AnalysisContext } from './analysis.js';
import { addScreenText, addSignText } from './screenText.js';

/** Matches the text in a screenshot. Throws a MediaError when `imageFile` cannot be decoded. */
export async function analyzeImage(context: AnalysisContext, imageFile: Buffer): Promise<Analysis> {
  const thumbnail = await createThumbnail(imageFile);

  let result = await matchInitialClues(context, EMPTY_CLUES);
  result = await addScreenText(context, result, { imageFile });
  result = await addSignText(context, result, { imageFile });
  return { ...result, thumbnail };
}

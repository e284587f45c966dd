import { capitalize, dropRightWhile, dropWhile, maxBy } from 'es-toolkit';
import { formatNameCase } from '../venues/import/displayCase.js';
import { findRegions } from '../venues/regions.js';
import { isGenericWord } from '../venues/vocabulary.js';
import { removeAreaWords } from './compareNames.js';
import { isTag, type Span } from './extractSpans.js';
import { AREA_ABBREVIATIONS, getNameRarity, HANDLE_AFFIXES, isTopicWord } from './lexicon.js';
import type { MatchContext } from './matchContext.js';
import { listReferenceKeys } from './resolveAreas.js';
import { sumWeights } from './weights.js';

export function suggestName({ post, spans, metros }: MatchContext): string | null {
  const areaKeys = listReferenceKeys(metros);
  const names = spans.filter(
    span =>
      span.form !== 'fragment' &&
      span.form !== 'hashtag' &&
      removeAreaWords(span.words, areaKeys).length > 0,
  );
  const best = maxBy(names, span => sumWeights(span.getFeatures()));
  return best ? post.text.slice(best.start, best.end) : null;
}

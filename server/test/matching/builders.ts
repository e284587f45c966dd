import { extractSpans } from '../../src/matching/extractSpans.js';
import { createMatchContext } from '../../src/matching/matchContext.js';
import { createPost } from '../../src/matching/post.js';

/** Completes partial clues. A string is the caption. */
export function createClues(clues) {
  const fields = typeof clues === 'string' ? { caption: clues } : clues;
  return { caption: '', transcript: '', ocrText: '', locationHints: [], ...fields };
}

/** The context of a post that names no area. */
export function createContext(clues) {
  const post = createPost(createClues(clues));
  return createMatchContext({ post, spans: extractSpans(post), metros: [], savedCities: [] });
}

export function findSpan({ post, spans }, text) {
  return spans.find(({ start, end }) => post.text.slice(start, end) === text);
}

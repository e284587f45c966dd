import type { Coordinates } from '../venues/geo.js';
import type { Span } from './extractSpans.js';
import type { Post } from './post.js';
import type { Metro } from './resolveAreas.js';

/** What is known about a post before any venue is looked up. */
export interface MatchContext {
  post: Post;
  spans: Span[];
  metros: Metro[];
  savedCities: Coordinates[];
}

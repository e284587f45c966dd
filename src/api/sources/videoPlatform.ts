import type { Source } from '../schema';

type VideoPlatform = NonNullable<Source['platform']>;

const createLinkPattern = (hostAndPath: string): RegExp =>
  new RegExp(`(?:^|[^\\w-])(?:${hostAndPath})`, 'i');

/** Loose forms, for an answer without a connection. The server parses the link exactly. */
const LINK_PATTERNS: [VideoPlatform, RegExp][] = [
  [
    'tiktok_like',
    createLinkPattern(String.raw`v[mt]\.tiktok\.com/\S|tiktokv?\.com/[^\s/?]+/[\w-]`),
  ],
  [
    'reels_like',
    createLinkPattern(String.raw`instagram\.com/(?:[\w.]+/)?(?:reels?|p|tv|share)/[\w-]`),
  ],
  [
    'tube_like',
    createLinkPattern(String.raw`youtu\.be/\S|youtube\.com/(?:watch|shorts|live|embed)\S`),
  ],
];

/** The platform of the video that `text` links to, or null when it has no such link. */
export function findVideoPlatform(text: string): VideoPlatform | null {
  return LINK_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

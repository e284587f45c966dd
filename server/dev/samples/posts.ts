// The preview imports this module too, so it must not import anything of Node's.
import type { Platform } from '../../src/clues/videoLinks.js';

interface SamplePost {
  label: string;
  platform: Platform;
  caption: string;
}

export const SAMPLE_POSTS = {
  captionOnly: {
    label: 'Name in the caption',
    platform: 'tiktok_like',
    caption: 'richest broth in Portland, go early @kumoramen',
  },
  onScreenOnly: {
    label: 'Name on screen',
    platform: 'tube_like',
    caption: 'soup dumplings at midnight',
  },
  spokenOnly: {
    label: 'Name spoken',
    platform: 'tiktok_like',
    caption: 'the fluffiest pancakes #portland',
  },
  topList: {
    label: 'Four places',
    platform: 'reels_like',
    caption: '4 taco spots worth the line\n#portland',
  },
  ambiguousChain: {
    label: 'Chain with two branches',
    platform: 'reels_like',
    caption: 'burrito night at Casa Sol in Portland',
  },
  recipe: {
    label: 'Recipe, no restaurant',
    platform: 'tube_like',
    caption: '15 minute garlic spaghetti to make at home #recipe',
  },
  removed: { label: 'Removed video', platform: 'tiktok_like', caption: '' },
  blocked: { label: 'Platform blocks the server', platform: 'reels_like', caption: '' },
  corrupt: { label: 'Corrupt video', platform: 'tiktok_like', caption: 'wait for the cheese pull' },
} satisfies Record<string, SamplePost>;

export type SamplePostName = keyof typeof SAMPLE_POSTS;

export const SAMPLE_POST_NAMES = Object.keys(SAMPLE_POSTS) as SamplePostName[];
export const SAMPLE_CREATOR_HANDLE = 'forkandframe';

const URL_PREFIXES: Record<Platform, string> = {
  tiktok_like: `https://www.tiktok.com/@${SAMPLE_CREATOR_HANDLE}/video/`,
  reels_like: 'https://www.instagram.com/reel/',
  tube_like: 'https://www.youtube.com/shorts/',
};

/** Eleven digits are a well-formed id on every platform, and no real id starts with these zeros. */
const SAMPLE_VIDEO_ID = /^000(?<postIndex>\d{2})(?<serial>\d{6})$/;

function createVideoId(name: SamplePostName, serial: number): string {
  const postIndex = SAMPLE_POST_NAMES.indexOf(name);
  return String(postIndex).padStart(5, '0') + String(serial).padStart(6, '0');
}

/** Links with different values of `serial` (0 to 999,999) count as different videos. */
export function createSampleLink(name: SamplePostName, serial = 0): string {
  return URL_PREFIXES[SAMPLE_POSTS[name].platform] + createVideoId(name, serial);
}

/** Returns a short link that resolves to `createSampleLink(name, serial)`. */
export function createSampleShortLink(name: SamplePostName, serial = 0): string {
  return `https://vm.tiktok.com/${createVideoId(name, serial)}/`;
}

export function parseSampleVideoId(
  videoId: string,
): { name: SamplePostName; serial: number } | null {
  const { postIndex, serial } = SAMPLE_VIDEO_ID.exec(videoId)?.groups ?? {};
  const name = SAMPLE_POST_NAMES[Number(postIndex)];
  return name ? { name, serial: Number(serial) } : null;
}

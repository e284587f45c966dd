export type Platform = 'tiktok_like' | 'reels_like' | 'tube_like';

/** A link to one post. Two links to the same post have the same `platform` and `videoId`. */
export interface VideoLink {
  platform: Platform;
  videoId: string;
  /** The canonical form, without tracking parameters. */
  url: string;
}

/** A link that redirects to a post; `VideoFetcher.resolveShortLink` finds its `videoId`. */
export interface ShortLink {
  platform: Platform;
  videoId: null;
  url: string;
}

const PLATFORMS_BY_DOMAIN = new Map<string, Platform>([
  ['tiktok.com', 'tiktok_like'],
  ['tiktokv.com', 'tiktok_like'],
  ['instagram.com', 'reels_like'],
  ['youtube.com', 'tube_like'],
  ['youtu.be', 'tube_like'],
]);

/** Any character that no post URL contains, or the position before a scheme. */
const URL_DELIMITER = /[^\w.:/@?=&%#~+-]+|(?<![=/])(?=https?:\/\/)/i;
const HTTP_SCHEME = /^https?:\/\//i;

const TIKTOK_POST_PATH =
  /^\/(?:@(?<handle>[\w.-]{0,64})\/(?:video|photo)|embed(?:\/v2)?|share\/video|v)\/(?<id>\d{1,32})\b/;
const TIKTOK_SHORT_URL = /^(?:v[mt]\.tiktok\.com|(?:www\.|m\.)?tiktok\.com\/t)\/[\w-]{1,64}/;
const INSTAGRAM_SHORT_PATH = /^\/share\/(?:(?:reel|p)\/)?[\w-]{1,64}/;
const INSTAGRAM_POST_PATH =
  /^\/(?:(?!stories\/)[\w.]+\/)?(?:reels?|p|tv)\/(?!audio\/)(?<id>[\w-]{1,64})(?![\w-])/;
const YOUTUBE_POST_URL =
  /^(?:[\w.]*youtu\.be|[\w.]+\/(?:shorts|live|embed|watch))\/(?!videoseries)(?<id>[\w-]{11})(?![\w-])/;

/** Returns the platform that operates the host of `url`. */
export function findPlatform(url: URL): Platform | null {
  if (url.port || url.username || url.password) return null;
  const domain = url.hostname.split('.').slice(-2).join('.');
  return PLATFORMS_BY_DOMAIN.get(domain) ?? null;
}

function parseTikTokUrl(url: URL): VideoLink | ShortLink | null {
  const platform = 'tiktok_like';
  const shortUrl = TIKTOK_SHORT_URL.exec(url.hostname + url.pathname)?.[0];
  if (shortUrl) return { platform, videoId: null, url: `https://${shortUrl}/` };

  const { handle = '', id } = TIKTOK_POST_PATH.exec(url.pathname)?.groups ?? {};
  if (!id) return null;
  return { platform, videoId: id, url: `https://www.tiktok.com/@${handle}/video/${id}` };
}

function parseInstagramUrl(url: URL): VideoLink | ShortLink | null {
  const platform = 'reels_like';
  const shortPath = INSTAGRAM_SHORT_PATH.exec(url.pathname)?.[0];
  if (shortPath) return { platform, videoId: null, url: `https://www.instagram.com${shortPath}/` };

  const id = INSTAGRAM_POST_PATH.exec(url.pathname)?.groups?.id;
  return id ? { platform, videoId: id, url: `https://www.instagram.com/p/${id}/` } : null;
}

function parseYouTubeUrl(url: URL): VideoLink | null {
  const isWatchPage = url.pathname === '/watch' || url.pathname === '/watch/';
  const path = isWatchPage ? `/watch/${url.searchParams.get('v')}` : url.pathname;
  const id = YOUTUBE_POST_URL.exec(url.hostname + path)?.groups?.id;
  if (!id) return null;
  return { platform: 'tube_like', videoId: id, url: `https://www.youtube.com/watch?v=${id}` };
}

const URL_PARSERS = {
  tiktok_like: parseTikTokUrl,
  reels_like: parseInstagramUrl,
  tube_like: parseYouTubeUrl,
};

/** Returns the first link to a post in `text`. The link's scheme is optional. */
export function parseVideoLink(text: string): VideoLink | ShortLink | null {
  for (const token of text.split(URL_DELIMITER)) {
    const url = URL.parse(HTTP_SCHEME.test(token) ? token : `https://${token}`);
    const platform = url && findPlatform(url);
    const link = platform && URL_PARSERS[platform](url);
    if (link) return link;
  }
  return null;
}

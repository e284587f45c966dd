import type { MediaErrorCode } from '../mediaError.js';
import type { VideoLink } from '../videoLinks.js';

const OEMBED_TIMEOUT_MS = 5000;

const THROTTLED_MESSAGES = [
  'HTTP Error 429',
  'rate-limit',
  'try again later',
  'captcha challenge',
  'not a bot',
  'requiring login',
];

const UNAVAILABLE_MESSAGES = [
  'HTTP Error 404',
  'HTTP Error 410',
  'do not have permission to view',
  'may not be comfortable',
  'registered users who follow',
  'Restricted Video',
  'Private video',
  'has been removed',
  'no longer available',
  'confirm your age',
  'members-only',
  'in your country',
  'Video unavailable',
];

/** TikTok gives these answers both to a blocked client and for a removed post. */
const AMBIGUOUS_TIKTOK_MESSAGES = ['IP address is blocked', 'Video not available, status code'];

/** TikTok's oEmbed endpoint answers 400 for a deleted, private or unknown post. */
async function isTikTokPostUnavailable(link: VideoLink): Promise<boolean> {
  const oEmbedUrl = `https://www.tiktok.com/oembed?${new URLSearchParams({ url: link.url })}`;
  try {
    const signal = AbortSignal.timeout(OEMBED_TIMEOUT_MS);
    const response = await fetch(oEmbedUrl, { redirect: 'manual', signal });
    await response.body?.cancel();
    return response.status === 400;
  } catch {
    // No answer is consistent with a blocked client, and says nothing about the post.
    return false;
  }
}

/** Classifies a failed yt-dlp run. An unknown message counts as transient, so that it is retried. */
export async function classifyYtDlpError(stderr: string, link: VideoLink): Promise<MediaErrorCode> {
  const includesAny = (messages: string[]): boolean =>
    messages.some(message => stderr.includes(message));

  // YouTube prefixes its rate limit message with "Video unavailable", so this check comes first.
  if (includesAny(THROTTLED_MESSAGES)) return 'platform_blocked';
  if (includesAny(UNAVAILABLE_MESSAGES)) return 'video_unavailable';

  const isAmbiguous = link.platform === 'tiktok_like' && includesAny(AMBIGUOUS_TIKTOK_MESSAGES);
  return isAmbiguous && (await isTikTokPostUnavailable(link))
    ? 'video_unavailable'
    : 'platform_blocked';
}

import { MediaError } from '../mediaError.js';
import { findPlatform, parseVideoLink, type ShortLink, type VideoLink } from '../videoLinks.js';

const MAX_REDIRECT_COUNT = 5;
const RESOLVE_TIMEOUT_MS = 5000;
const GONE_STATUSES = [404, 410];

async function fetchRedirectTarget(url: URL, signal: AbortSignal): Promise<URL> {
  const response = await fetch(url, { redirect: 'manual', signal }).catch((cause: unknown) => {
    throw new MediaError('platform_blocked', `GET ${url.href} failed`, { cause });
  });
  await response.body?.cancel();

  const location = response.headers.get('location');
  const target = location && URL.parse(location, url.href);
  if (target) return target;
  throw new MediaError(
    GONE_STATUSES.includes(response.status) ? 'video_unavailable' : 'platform_blocked',
    `GET ${url.href} answered ${response.status} without a redirect`,
  );
}

/** Follows the redirects of `shortLink`, requesting only HTTPS URLs on its platform's hosts. */
export async function resolveShortLink(shortLink: ShortLink): Promise<VideoLink> {
  const signal = AbortSignal.timeout(RESOLVE_TIMEOUT_MS);
  let url = new URL(shortLink.url);

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if (url.protocol !== 'https:' || findPlatform(url) !== shortLink.platform) {
      throw new MediaError('unsupported_link', `${shortLink.url} redirects to ${url.origin}`);
    }
    // An expired or mistyped code redirects to the home page.
    if (url.pathname === '/') {
      throw new MediaError('video_unavailable', `${shortLink.url} redirects to the home page`);
    }
    const link = parseVideoLink(url.href);
    if (link?.videoId && link.platform === shortLink.platform) return link;
    url = await fetchRedirectTarget(url, signal);
  }
  throw new MediaError(
    'platform_blocked',
    `${shortLink.url} exceeds ${MAX_REDIRECT_COUNT} redirects`,
  );
}

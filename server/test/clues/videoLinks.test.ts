import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseVideoLink } from '../../src/clues/videoLinks.js';

const TIKTOK_ID = '7301234567890123456';
const INSTAGRAM_ID = 'C1a-B_2cD3e';
const YOUTUBE_ID = 'a1B-c2D_e3F';

const POST_URLS = [
  ...[
    `https://www.tiktok.com/@chef.ana/video/${TIKTOK_ID}?_t=8k&_r=1`,
    `https://tiktok.com/@/video/${TIKTOK_ID}/`,
    `https://www.tiktok.com/@chef/photo/${TIKTOK_ID}`,
    `https://www.tiktok.com/embed/${TIKTOK_ID}`,
    `https://m.tiktok.com/v/${TIKTOK_ID}.html`,
    `https://www.tiktokv.com/share/video/${TIKTOK_ID}/`,
    `HTTPS://WWW.TikTok.com/@chef/video/${TIKTOK_ID}`,
  ].map(url => ({ url, platform: 'tiktok_like', videoId: TIKTOK_ID })),
  ...[
    `https://www.instagram.com/reel/${INSTAGRAM_ID}/?igsh=abc==`,
    `https://instagram.com/reels/${INSTAGRAM_ID}`,
    `https://www.instagram.com/chef.ana/p/${INSTAGRAM_ID}/`,
    `http://instagram.com/tv/${INSTAGRAM_ID}`,
    `instagram.com/reel/${INSTAGRAM_ID}`,
  ].map(url => ({ url, platform: 'reels_like', videoId: INSTAGRAM_ID })),
  ...[
    `https://youtube.com/shorts/${YOUTUBE_ID}?si=xyz`,
    `https://youtu.be/${YOUTUBE_ID}`,
    `https://m.youtube.com/watch?feature=share&v=${YOUTUBE_ID}&list=PL1`,
    `https://www.youtube.com/watch?v=${YOUTUBE_ID}`,
    `https://www.youtube.com/live/${YOUTUBE_ID}`,
    `www.youtube.com/embed/${YOUTUBE_ID}#t=3`,
  ].map(url => ({ url, platform: 'tube_like', videoId: YOUTUBE_ID })),
];

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 500 };

describe('parseVideoLink', () => {
  it.each(POST_URLS)('finds the post of $url', ({ url, platform, videoId }) => {
    expect(parseVideoLink(url)).toMatchObject({ platform, videoId });
  });

  it.each(POST_URLS)('gives $url a canonical form that parses to itself', ({ url }) => {
    const link = parseVideoLink(url);

    expect(parseVideoLink(link.url)).toEqual(link);
  });

  it('drops tracking parameters', () => {
    const link = parseVideoLink(`https://tiktok.com/@chef/video/${TIKTOK_ID}?_t=8k&is_copy_url=1`);

    expect(link.url).toBe(`https://www.tiktok.com/@chef/video/${TIKTOK_ID}`);
  });

  it.each([
    'https://vm.tiktok.com/ZMabc-123/',
    'https://vt.tiktok.com/ZSabc123/',
    'https://www.tiktok.com/t/ZTabc123/',
    'https://www.instagram.com/share/BAabc123/',
    'https://www.instagram.com/share/reel/BAabc123/',
  ])('recognizes %s as a short link', url => {
    expect(parseVideoLink(`${url}?utm_source=copy`)).toMatchObject({ videoId: null, url });
  });

  it.each([
    '',
    'best ramen in town',
    'https://www.tiktok.com/@chef',
    'https://www.instagram.com/stories/chef/3141592653/',
    'https://www.instagram.com/reels/audio/3141592653/',
    'https://www.youtube.com/playlist?list=PL1',
    'https://www.youtube.com/embed/videoseries?list=PL1',
    'https://youtu.be/tooShort',
    `https://youtube.com.example.test/shorts/${YOUTUBE_ID}`,
    `https://notyoutube.com/shorts/${YOUTUBE_ID}`,
    `https://youtube.com@example.test/shorts/${YOUTUBE_ID}`,
    `https://youtube.com:8443/shorts/${YOUTUBE_ID}`,
    `ftp://youtube.com/shorts/${YOUTUBE_ID}`,
  ])('rejects "%s"', text => {
    expect(parseVideoLink(text)).toBeNull();
  });

  it('skips a promotional link before the post', () => {
    const text = `Get https://www.tiktok.com/tiktoklite and watch:https://youtu.be/${YOUTUBE_ID}.`;

    expect(parseVideoLink(text).videoId).toBe(YOUTUBE_ID);
  });

  it('finds the post in any surrounding text', () => {
    const text = fc.string({ unit: 'grapheme' });
    const separator = fc.constantFrom(' ', '\n', '\u200b', '"', '。', ')', ', ', '🍜');
    const property = fc.property(
      fc.constantFrom(...POST_URLS),
      text,
      separator,
      text,
      ({ url, videoId }, before, delimiter, after) =>
        parseVideoLink([before, url, after].join(delimiter))?.videoId === videoId,
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('accepts no URL of another site', () => {
    const property = fc.property(
      fc.webUrl({ withQueryParameters: true }),
      url => parseVideoLink(url) === null,
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

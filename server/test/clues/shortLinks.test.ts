import { afterEach, describe, expect, it, vi } from 'vitest';
import { resolveShortLink } from '../../src/clues/fetching/shortLinks.js';

const SHORT_LINK = { platform: 'tiktok_like', videoId: null, url: 'https://vm.tiktok.com/ZMabc/' };

function stubRedirects(...locations) {
  const fetchStub = vi.fn();
  for (const location of locations) fetchStub.mockResolvedValueOnce(Response.redirect(location));
  vi.stubGlobal('fetch', fetchStub);
  return fetchStub;
}

afterEach(() => vi.unstubAllGlobals());

describe('resolveShortLink', () => {
  it('follows redirects to the post', async () => {
    stubRedirects('https://www.tiktok.com/t/ZTdef/', 'https://www.tiktok.com/@chef/video/73?_r=1');

    expect(await resolveShortLink(SHORT_LINK)).toMatchObject({ videoId: '73' });
  });

  it.each([
    'https://example.test/@chef/video/73',
    'https://127.0.0.1/t/ZTdef/',
    'https://www.tiktok.com:8443/t/ZTdef/',
    'http://www.tiktok.com/t/ZTdef/',
    'https://www.instagram.com/share/BAabc/',
  ])('does not request a second hop to %s', async location => {
    const fetchStub = stubRedirects('https://www.tiktok.com/t/ZTdef/', location);

    await expect(resolveShortLink(SHORT_LINK)).rejects.toMatchObject({ code: 'unsupported_link' });
    expect(fetchStub).toHaveBeenCalledTimes(2);
  });

  it('reports a redirect to the home page as unavailable', async () => {
    stubRedirects('https://www.tiktok.com/?_r=1');

    await expect(resolveShortLink(SHORT_LINK)).rejects.toMatchObject({ code: 'video_unavailable' });
  });

  it('stops in a redirect loop', async () => {
    vi.stubGlobal('fetch', async () => Response.redirect(SHORT_LINK.url));

    await expect(resolveShortLink(SHORT_LINK)).rejects.toThrow('exceeds 5 redirects');
  });

  it.each([
    [404, 'video_unavailable'],
    [429, 'platform_blocked'],
  ])('reports status %i as %s', async (status, code) => {
    vi.stubGlobal('fetch', async () => new Response(null, { status }));

    await expect(resolveShortLink(SHORT_LINK)).rejects.toMatchObject({ code });
  });

  it('reports a network error as transient', async () => {
    vi.stubGlobal('fetch', vi.fn().mockRejectedValue(new TypeError('fetch failed')));

    await expect(resolveShortLink(SHORT_LINK)).rejects.toMatchObject({ code: 'platform_blocked' });
  });
});

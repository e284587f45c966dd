import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { classifyYtDlpError } from '../../src/clues/fetching/ytDlpErrors.js';

const LINK = { platform: 'tiktok_like', videoId: '73', url: 'https://www.tiktok.com/@/video/73' };
const AMBIGUOUS_MESSAGE = 'ERROR: Your IP address is blocked from accessing this post';

beforeEach(() => {
  vi.stubGlobal('fetch', vi.fn().mockRejectedValue(new TypeError('fetch failed')));
});
afterEach(() => vi.unstubAllGlobals());

describe('classifyYtDlpError', () => {
  it.each([
    ['Private video. Sign in if you have been granted access', 'video_unavailable'],
    ['Video unavailable. This video has been removed by the uploader', 'video_unavailable'],
    [
      'This content is only available for registered users who follow this account',
      'video_unavailable',
    ],
    ["Video unavailable. This content isn't available, try again later", 'platform_blocked'],
    ['Sign in to confirm you’re not a bot', 'platform_blocked'],
    ['Instagram sent an empty media response', 'platform_blocked'],
    ['Unable to extract universal data for rehydration', 'platform_blocked'],
  ])('classifies "%s" as %s', async (message, expectedCode) => {
    expect(await classifyYtDlpError(`ERROR: ${message}`, LINK)).toBe(expectedCode);
  });

  it.each([
    [400, 'video_unavailable'],
    [200, 'platform_blocked'],
    [429, 'platform_blocked'],
  ])(
    'classifies an ambiguous message with oEmbed status %i as %s',
    async (status, expectedCode) => {
      fetch.mockResolvedValue(new Response('{}', { status }));

      expect(await classifyYtDlpError(AMBIGUOUS_MESSAGE, LINK)).toBe(expectedCode);
    },
  );

  it('classifies an ambiguous message as transient when oEmbed is unreachable', async () => {
    expect(await classifyYtDlpError(AMBIGUOUS_MESSAGE, LINK)).toBe('platform_blocked');
  });
});

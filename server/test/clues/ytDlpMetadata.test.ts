import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readMetadata } from '../../src/clues/fetching/ytDlpMetadata.js';
import { runInTemporaryDirectory } from '../../src/clues/temporaryDirectory.js';

function readFixture(platform, info, otherFiles = {}) {
  return runInTemporaryDirectory(async directory => {
    const files = { 'media.info.json': JSON.stringify(info), ...otherFiles };
    for (const [name, text] of Object.entries(files)) await writeFile(join(directory, name), text);
    return readMetadata(directory, platform);
  });
}

const createWebVtt = (...cues) =>
  [
    'WEBVTT\nKind: captions',
    ...cues.map(
      (text, index) =>
        `00:00:0${index}.000 --> 00:00:0${index + 1}.000 align:start position:0%\n${text}`,
    ),
  ].join('\n\n');

describe('readMetadata', () => {
  it("starts a YouTube caption with the video's title", async () => {
    const metadata = await readFixture('tube_like', { title: 'Ramen', description: 'in Portland' });

    expect(metadata.caption).toBe('Ramen\nin Portland');
  });

  it("ignores Instagram's placeholder title", async () => {
    const metadata = await readFixture('reels_like', { title: 'Video by chef', description: null });

    expect(metadata.caption).toBe('');
  });

  it("reads YouTube's location pin", async () => {
    const metadata = await readFixture('tube_like', { location: 'KUMO RAMEN' });

    expect(metadata.locationHints).toEqual(['KUMO RAMEN']);
  });

  it('reads each line of scrolling subtitles once, without markup', async () => {
    const subtitles = createWebVtt(
      ' \nfish<00:00:00.400><c> &amp; chips</c>',
      'fish &amp; chips\n ',
      'fish &amp; chips\nin Soho',
    );

    const metadata = await readFixture('tube_like', {}, { 'media.en.vtt': subtitles });

    expect(metadata.subtitles).toBe('fish & chips in Soho');
  });

  it('prefers subtitles in the spoken language to a translation', async () => {
    const files = {
      'media.en.vtt': createWebVtt('sun house'),
      'media.es-orig.vtt': createWebVtt('Casa Sol'),
    };

    expect((await readFixture('tube_like', {}, files)).subtitles).toBe('Casa Sol');
  });

  it('reads SubRip subtitles', async () => {
    const files = { 'media.eng-US.srt': '1\n00:00:00,000 --> 00:00:01,500\nKumo Ramen\n' };

    expect((await readFixture('tiktok_like', {}, files)).subtitles).toBe('Kumo Ramen');
  });

  it('keeps the caption when the JSON of a saved page is malformed', async () => {
    const files = { 'page.dump': '<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__">{</script>' };

    const metadata = await readFixture('tiktok_like', { description: 'tacos' }, files);

    expect(metadata).toMatchObject({ caption: 'tacos', locationHints: [] });
  });

  it('keeps the caption when the subtitles are malformed', async () => {
    const metadata = await readFixture(
      'tiktok_like',
      { description: 'tacos' },
      { 'media.en.vtt': '<html>403</html>' },
    );

    expect(metadata).toMatchObject({ caption: 'tacos', subtitles: '' });
  });
});

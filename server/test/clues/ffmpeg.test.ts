import { execa } from 'execa';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { getSampleVideoPath } from '../../dev/samples/mediaPaths.js';
import { probeVideo } from '../../src/clues/probeVideo.js';
import { createVideoThumbnail } from '../../src/clues/thumbnails.js';
import { skipUnlessInstalled } from '../support/executables.js';
import { runUntilTimeout } from './support/timeouts.js';
import { createVideoPath, encodeVideo } from './support/videoFiles.js';

beforeEach(context => skipUnlessInstalled(context, 'ffmpeg', 'ffprobe'));

it("reads a video's duration, frame size and audio", async () => {
  expect(await probeVideo(getSampleVideoPath('captionOnly'))).toMatchObject({
    durationSeconds: 3,
    frameSize: { width: 720, height: 1280 },
    hasAudio: false,
  });
});

it('does not open the files that a playlist lists', async () => {
  const playlistPath = `${await encodeVideo('-i', getSampleVideoPath('captionOnly'), '-c', 'copy')}.txt`;
  await writeFile(playlistPath, 'ffconcat version 1.0\nfile video.mp4\n');

  await expect(probeVideo(playlistPath)).rejects.toMatchObject({ code: 'unreadable_media' });
});

it('kills a hung ffmpeg', async () => {
  // Opening a named pipe blocks until it has a writer.
  const path = await createVideoPath();
  await execa('mkfifo', [path]);

  const thumbnail = runUntilTimeout(() => createVideoThumbnail({ path }));

  await expect(thumbnail).rejects.toMatchObject({ reason: 'timeout' });
});

it('does not take a black first frame as the thumbnail', async () => {
  const path = await encodeVideo(
    '-i',
    getSampleVideoPath('captionOnly'),
    '-vf',
    'fade=in:d=0.5',
    '-g',
    '10',
  );

  const thumbnail = await createVideoThumbnail(await probeVideo(path));

  expect((await sharp(thumbnail).stats()).dominant.r).toBeGreaterThan(200);
});

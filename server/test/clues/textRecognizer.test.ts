import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { renderArtwork, renderCollage } from '../../dev/samples/rendering/artwork.js';
import { addOverlay } from '../../dev/samples/rendering/overlays.js';
import { renderScreenshot, SCREENSHOT_SIZE } from '../../dev/samples/rendering/renderScreenshot.js';
import { createTextRecognizer } from '../../src/clues/ocr/textRecognizer.js';

const SIZE = { width: 720, height: 480 };
const NAME = 'Harbor Noodle Bar';

const recognizer = createTextRecognizer({ OCR_LANGUAGES: 'eng' });
afterAll(() => recognizer.close());

const collage = await renderCollage(SIZE, 1);
const createBackground = (background, size = SIZE) =>
  sharp({ create: { ...size, channels: 3, background } })
    .png()
    .toBuffer();
const recognizeImage = (imageFile, method = 'lines') =>
  recognizer.recognizeText({ media: { imageFile }, method });

describe('on a textured background', () => {
  it.each([
    ['outlined', { effect: 'outline', color: 'white', effectColor: 'black' }],
    ['yellow', { effect: 'outline', color: '#FFE14D', effectColor: 'black' }],
    ['shadowed', { effect: 'shadow', color: 'white', effectColor: 'black' }],
    ['dark boxed', { color: 'black', effectColor: 'white' }],
    ['light boxed', { color: 'white', effectColor: '#3496F0' }],
    ['rotated', { rotationDegrees: -8 }],
  ])('reads %s text', async (_kind, style) => {
    const image = await addOverlay(collage, { lines: [NAME], top: 0.5, ...style });

    expect(await recognizeImage(image)).toEqual([NAME]);
  });

  it('joins a name that wraps', async () => {
    const image = await addOverlay(collage, { lines: ['dinner at Harbor', 'Noodle Bar'] });

    expect(await recognizeImage(image)).toEqual([`dinner at ${NAME}`]);
  });

  it('keeps the items of a list on separate lines', async () => {
    const lines = ['1. Casa Sol', '2. Little Fold'];

    expect(await recognizeImage(await addOverlay(collage, { lines }))).toEqual(lines);
  });

  it('finds no text where there is none', async () => {
    expect(await recognizeImage(collage)).toEqual([]);
  });
});

it.each([
  ['black', 'white'],
  ['white', 'black'],
])('reads small %s text on %s', async (color, background) => {
  const overlay = { lines: [NAME], color, effectColor: background, fontSize: 24, fontWeight: 400 };

  expect(
    await recognizeImage(await addOverlay(await createBackground(background), overlay)),
  ).toEqual([NAME]);
});

it("ignores the video app's labels and counters", async () => {
  const screenshot = await renderScreenshot(await renderArtwork('ramen', SCREENSHOT_SIZE), [NAME]);

  expect(await recognizeImage(screenshot)).toEqual([NAME]);
});

it("applies a photo's EXIF orientation", async () => {
  const upright = await addOverlay(collage, { lines: [NAME] });
  const photo = await sharp(upright).rotate(-90).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await recognizeImage(photo)).toEqual([NAME]);
});

it('reads a blurred sign in the whole frame', async () => {
  const sign = await addOverlay(await createBackground('#999'), {
    lines: [NAME],
    color: '#555',
    effectColor: '#999',
  });

  expect(await recognizeImage(await sharp(sign).blur(1.5).toBuffer(), 'whole_frame')).toEqual([
    NAME,
  ]);
});

it.each(['lines', 'whole_frame'])('accepts a one-pixel image with method %s', async method => {
  expect(
    await recognizeImage(await createBackground('red', { width: 1, height: 1 }), method),
  ).toEqual([]);
});

it('names a configured language whose data is missing', async () => {
  const misconfigured = createTextRecognizer({ OCR_LANGUAGES: 'eng+jpn' });
  onTestFinished(() => misconfigured.close());

  const lines = misconfigured.recognizeText({ media: { imageFile: collage }, method: 'lines' });

  await expect(lines).rejects.toMatchObject({
    message: expect.stringContaining('jpn.traineddata'),
  });
});

// Rewrites media/. Needs an ffmpeg with libflite, such as Debian's, and the Inter font.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { getSampleCoverPath, getSampleScreenshotPath, getSampleVideoPath } from './mediaPaths.js';
import { SAMPLE_CREATOR_HANDLE, type SamplePostName } from './posts.js';
import { renderArtwork, type Food } from './rendering/artwork.js';
import { addOverlay, type Overlay } from './rendering/overlays.js';
import { renderScreenshot, SCREENSHOT_SIZE } from './rendering/renderScreenshot.js';
import { renderVideo, VIDEO_SIZE } from './rendering/renderVideo.js';
import type { SampleScreenshotName } from './screenshots.js';

const SECONDS_PER_SLIDE = 1.5;
const OUTLINED = { effect: 'outline', color: 'white', effectColor: 'black' } as const;
const ON_RED_BOX = { color: 'white', effectColor: '#EA4040' };

const VIDEOS: { name: SamplePostName; food: Food; overlays: Overlay[]; speech?: string }[] = [
  { name: 'captionOnly', food: 'ramen', overlays: [{ lines: ['simmered for 18 hours'] }] },
  {
    name: 'onScreenOnly',
    food: 'dumpling',
    overlays: [
      { lines: ['open until 2 am'], ...OUTLINED },
      { lines: ['Little Fold', 'Portland'], rotationDegrees: -4 },
    ],
  },
  {
    name: 'spokenOnly',
    food: 'pancakes',
    overlays: [{ lines: ['so fluffy'], ...OUTLINED }, { lines: ['worth the wait'] }],
    speech: 'Today we are at Golden Spoon Diner in Portland. Get the pancakes.',
  },
  {
    name: 'topList',
    food: 'taco',
    overlays: [
      { lines: ['1. Tacos El Faro'] },
      { lines: ['2. La Milpa Verde'], ...ON_RED_BOX },
      { lines: ['3. Birria Don Beto'] },
      { lines: ['4. Casa Sol'], ...ON_RED_BOX },
    ],
  },
  { name: 'ambiguousChain', food: 'burrito', overlays: [{ lines: ['bigger than my arm'] }] },
  { name: 'recipe', food: 'spaghetti', overlays: [{ lines: ['boil for 9 minutes'] }] },
];

const SCREENSHOTS: {
  name: SampleScreenshotName;
  food: Food;
  overlay: string[];
  caption: string;
}[] = [
  {
    name: 'clearVenue',
    food: 'pizza',
    overlay: ["dinner at Luigi's", 'in Portland'],
    caption: 'save this for date night',
  },
  {
    name: 'ambiguousVenue',
    food: 'croissant',
    overlay: ['the flakiest croissant', 'in town'],
    caption: 'breakfast at Butter Lane Bakery #portland',
  },
  {
    name: 'noVenue',
    food: 'salad',
    overlay: ['what I eat in a day'],
    caption: 'meal prep for the week #homemade',
  },
];

async function writeCover(name: SamplePostName, artwork: Buffer): Promise<void> {
  await sharp(artwork)
    .resize(VIDEO_SIZE.width / 2)
    .jpeg({ quality: 90 })
    .toFile(getSampleCoverPath(name));
}

for (const { name, food, overlays, speech } of VIDEOS) {
  const artwork = await renderArtwork(food, VIDEO_SIZE);
  const overlaySlides = await Promise.all(overlays.map(overlay => addOverlay(artwork, overlay)));
  const slideshow = {
    slides: [artwork, ...overlaySlides],
    secondsPerSlide: SECONDS_PER_SLIDE,
    speech,
  };
  await renderVideo(slideshow, getSampleVideoPath(name));
  await writeCover(name, artwork);
}

await writeFile(getSampleVideoPath('corrupt'), 'This file is not a video.\n');
await writeCover('corrupt', await renderArtwork('pizza', VIDEO_SIZE));

for (const { name, food, overlay, caption } of SCREENSHOTS) {
  const image = await addOverlay(await renderArtwork(food, SCREENSHOT_SIZE), {
    lines: overlay,
    top: 0.26,
  });
  await writeFile(
    getSampleScreenshotPath(name),
    await renderScreenshot(image, [SAMPLE_CREATOR_HANDLE, caption]),
  );
}

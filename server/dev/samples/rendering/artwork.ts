import { createRequire } from 'node:module';
import sharp from 'sharp';
import type { Size } from '../../../src/clues/ffmpeg.js';

const ART_WIDTH_FRACTION = 0.62;

const FOODS = {
  ramen: { emoji: '🍜', gradient: ['#FFD9A8', '#FF9E6B'] },
  taco: { emoji: '🌮', gradient: ['#D9F0C4', '#8FCB87'] },
  burrito: { emoji: '🌯', gradient: ['#FFE9A8', '#F5B54E'] },
  croissant: { emoji: '🥐', gradient: ['#FFE0DE', '#F2A5A8'] },
  dumpling: { emoji: '🥟', gradient: ['#E6DDF7', '#B7A3E6'] },
  pizza: { emoji: '🍕', gradient: ['#FFE9A8', '#F5B54E'] },
  pancakes: { emoji: '🥞', gradient: ['#D6E6FA', '#92B4EA'] },
  spaghetti: { emoji: '🍝', gradient: ['#FFE0DE', '#F2A5A8'] },
  salad: { emoji: '🥗', gradient: ['#D6E6FA', '#92B4EA'] },
} as const;

export type Food = keyof typeof FOODS;

/** Renders Microsoft's Fluent 3D emoji (MIT) of `food` as a square PNG. */
export function renderFoodArt(food: Food, width: number): Promise<Buffer> {
  const codePoint = FOODS[food].emoji.codePointAt(0)?.toString(16);
  const path = createRequire(import.meta.url).resolve(
    `@lobehub/fluent-emoji-3d/assets/${codePoint}.webp`,
  );
  return sharp(path).resize(width).png().toBuffer();
}

export function createSvg({ width, height }: Size, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );
}

/** Renders `food` in the center of a soft gradient. */
export async function renderArtwork(food: Food, size: Size): Promise<Buffer> {
  const [startColor, endColor] = FOODS[food].gradient;
  const gradient = createSvg(
    size,
    `<linearGradient id="fill" x2="0.3" y2="1">
       <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
     </linearGradient>
     <rect width="100%" height="100%" fill="url(#fill)"/>`,
  );
  const art = await renderFoodArt(food, Math.round(size.width * ART_WIDTH_FRACTION));
  return sharp(gradient)
    .composite([{ input: art }])
    .png()
    .toBuffer();
}

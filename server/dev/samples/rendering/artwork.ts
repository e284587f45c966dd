import { range } from 'es-toolkit';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import type { Size } from '../../../src/clues/ffmpeg.js';

const ART_WIDTH_FRACTION = 0.62;
const COLLAGE_DISH_WIDTH_PX = 256;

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
function renderFoodArt(food: Food, width: number): Promise<Buffer> {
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

/** Renders overlapping dishes with grain: a food photo's edge density. `seed` varies it. */
export async function renderCollage(size: Size, seed: number): Promise<Buffer> {
  const foods = Object.keys(FOODS) as Food[];
  const dishes = await Promise.all(foods.map(food => renderFoodArt(food, COLLAGE_DISH_WIDTH_PX)));
  const step = COLLAGE_DISH_WIDTH_PX / 2;
  const positions = range(-step, size.height, step).flatMap(top =>
    range(-step, size.width, step).map(left => ({ left: left + ((top + step) % 70), top })),
  );
  const layers = positions.map((position, index) => ({
    ...position,
    input: dishes[(seed + index * 4) % dishes.length],
  }));
  const grain = createSvg(
    { width: COLLAGE_DISH_WIDTH_PX, height: COLLAGE_DISH_WIDTH_PX },
    `<filter id="grain"><feTurbulence baseFrequency="0.08" numOctaves="2" seed="${seed}"/></filter>
     <rect width="100%" height="100%" filter="url(#grain)" opacity="0.3"/>`,
  );
  return sharp({ create: { ...size, channels: 3, background: '#5B3A29' } })
    .composite([...layers, { input: grain, tile: true, blend: 'multiply' }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}

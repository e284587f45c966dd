import { encodeXML } from 'entities';
import sharp from 'sharp';
import type { Size } from '../../../src/clues/ffmpeg.js';
import { createSvg } from './artwork.js';

export const DEFAULT_FONT_FAMILY = 'Inter, sans-serif';
const FONT_SIZE_FRACTION = 0.06;
const LINE_HEIGHT = 1.55;

/** Text over an image, in the styles of the video apps' editors. */
export interface Overlay {
  lines: string[];
  effect?: 'box' | 'outline' | 'shadow';
  color?: string;
  effectColor?: string;
  fontFamily?: string;
  fontWeight?: number;
  fontSize?: number;
  rotationDegrees?: number;
  /** The first baseline, as a fraction of the image's height. */
  top?: number;
}

async function measureTextWidth(textElement: string, size: Size): Promise<number> {
  const centered = `<g transform="translate(${size.width / 2} ${size.height / 2})">${textElement}</g>`;
  const { info } = await sharp(createSvg(size, centered))
    .trim()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return info.width;
}

/** Returns the SVG elements of one line, centered on the origin. */
async function drawLine(
  line: string,
  overlay: Overlay,
  fontSize: number,
  size: Size,
): Promise<string> {
  const { effect = 'box', color = '#1B1712', effectColor = 'white' } = overlay;
  const { fontFamily = DEFAULT_FONT_FAMILY, fontWeight = 700 } = overlay;
  const drawText = (attributes: string): string =>
    `<text text-anchor="middle" font-family="${fontFamily}" font-size="${fontSize}"
       font-weight="${fontWeight}" ${attributes}>${encodeXML(line)}</text>`;
  const text = drawText(`fill="${color}"`);

  switch (effect) {
    case 'outline':
      return (
        drawText(`stroke="${effectColor}" stroke-width="${fontSize / 7}" stroke-linejoin="round"`) +
        text
      );
    case 'shadow':
      return drawText(`x="2" y="2" fill="${effectColor}" filter="blur(3px)"`) + text;
    case 'box': {
      const width = (await measureTextWidth(text, size)) + fontSize;
      return `<rect x="${-width / 2}" y="${-1.1 * fontSize}" width="${width}"
        height="${1.5 * fontSize}" rx="${fontSize / 3}" fill="${effectColor}"/>${text}`;
    }
  }
}

/** Returns `image` with `overlay` on it, as a PNG. */
export async function addOverlay(image: Buffer, overlay: Overlay): Promise<Buffer> {
  const size = await sharp(image).metadata();
  const { fontSize = size.width * FONT_SIZE_FRACTION, rotationDegrees = 0, top = 0.21 } = overlay;
  const lines = await Promise.all(
    overlay.lines.map(async (line, index) => {
      const elements = await drawLine(line, overlay, fontSize, size);
      return `<g transform="translate(0 ${index * fontSize * LINE_HEIGHT})">${elements}</g>`;
    }),
  );
  const transform = `translate(${size.width / 2} ${size.height * top}) rotate(${rotationDegrees})`;
  const input = createSvg(size, `<g transform="${transform}">${lines.join('')}</g>`);
  return sharp(image).composite([{ input }]).png({ compressionLevel: 1 }).toBuffer();
}

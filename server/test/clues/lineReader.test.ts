import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { renderArtwork } from '../../dev/samples/rendering/artwork.js';
import { addOverlay } from '../../dev/samples/rendering/overlays.js';
import { createLineReader } from '../../src/clues/ocr/lineReader.js';

const SIZE = { width: 480, height: 854 };

async function countRecognitions(...slides) {
  const recognizeWords = vi.fn().mockResolvedValue([[{ text: 'text', confidence: 95 }]]);
  const readFrame = createLineReader(recognizeWords);
  for (const [food, line] of slides) {
    const picture = await addOverlay(await renderArtwork(food, SIZE), { lines: [line] });
    const pixels = await sharp(picture).removeAlpha().toColorspace('b-w').raw().toBuffer();
    await readFrame({ ...SIZE, pixels });
  }
  return recognizeWords.mock.calls.length;
}

describe('createLineReader', () => {
  it('recognizes a line once while only the background changes', async () => {
    expect(await countRecognitions(['taco', '1. Casa Sol'], ['pizza', '1. Casa Sol'])).toBe(1);
  });

  it('recognizes a line again when one letter changes', async () => {
    expect(await countRecognitions(['taco', '1. Casa Bol'], ['taco', '1. Casa Sol'])).toBe(2);
  });
});

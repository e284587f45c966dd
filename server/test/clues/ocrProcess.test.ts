import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import sharp from 'sharp';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { createTextRecognizer } from '../../src/clues/ocr/textRecognizer.js';

const BLANK_IMAGE = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
  .png()
  .toBuffer();
const REQUEST = { media: { imageFile: BLANK_IMAGE }, method: 'lines' };

afterEach(() => void vi.useRealTimers());

/** Returns a recognizer that has served one request, and its child process. */
async function startRecognizer() {
  const recognizer = createTextRecognizer({ OCR_LANGUAGES: 'eng' });
  onTestFinished(() => recognizer.close());
  const onSpawn = vi.fn();
  subscribe('child_process', onSpawn);
  await recognizer.recognizeText(REQUEST);
  unsubscribe('child_process', onSpawn);
  return { recognizer, ocrProcess: onSpawn.mock.lastCall[0].process };
}

function sendTwoRequests(recognizer) {
  return Promise.allSettled([recognizer.recognizeText(REQUEST), recognizer.recognizeText(REQUEST)]);
}

it('serves a queued request after the previous one times out', async () => {
  const { recognizer, ocrProcess } = await startRecognizer();
  ocrProcess.kill('SIGSTOP');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const results = sendTwoRequests(recognizer);

  await vi.advanceTimersByTimeAsync(6 * 60_000);

  expect(await results).toMatchObject([{ reason: { name: 'TimeoutError' } }, { value: [] }]);
});

it('serves a queued request after the process crashes', async () => {
  const { recognizer, ocrProcess } = await startRecognizer();
  const results = sendTwoRequests(recognizer);

  ocrProcess.kill('SIGKILL');

  expect(await results).toMatchObject([{ status: 'rejected' }, { value: [] }]);
});

it('stops the process after a failed request', async () => {
  const { recognizer, ocrProcess } = await startRecognizer();

  const lines = recognizer.recognizeText({ ...REQUEST, media: { imageFile: Buffer.from('403') } });

  await expect(lines).rejects.toBeDefined();
  expect(ocrProcess.killed).toBe(true);
});

it('rejects queued requests when it is closed', async () => {
  const recognizer = createTextRecognizer({ OCR_LANGUAGES: 'eng' });
  const results = sendTwoRequests(recognizer);

  await recognizer.close();

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
});

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runSubprocess } from '../../../src/clues/subprocess.js';
import { runInTemporaryDirectory } from '../../../src/clues/temporaryDirectory.js';

export const VIDEO_SIZE = { width: 720, height: 1280 };

const RENDER_TIMEOUT_MS = 300_000;

interface Slideshow {
  /** PNG files of equal size. */
  slides: Buffer[];
  secondsPerSlide: number;
  /** Spoken by ffmpeg's flite synthesizer. Without it, the video has no audio stream. */
  speech?: string;
}

export async function runEncoder(args: string[]): Promise<void> {
  await runSubprocess('ffmpeg', ['-v', 'error', '-y', ...args], { timeoutMs: RENDER_TIMEOUT_MS });
}

/** Returns the ffmpeg input that speaks `speech`; the text is passed in a file in `directory`. */
export async function createSpeechInput(speech: string, directory: string): Promise<string[]> {
  const textPath = join(directory, 'speech.txt');
  await writeFile(textPath, speech);
  return ['-f', 'lavfi', '-i', `flite=textfile=${textPath}:voice=rms`];
}

export function renderVideo(
  { slides, secondsPerSlide, speech }: Slideshow,
  outputPath: string,
): Promise<void> {
  return runInTemporaryDirectory(async directory => {
    await Promise.all(
      slides.map((slide, index) => writeFile(join(directory, `${index}.png`), slide)),
    );
    const args = [
      ['-framerate', String(1 / secondsPerSlide), '-i', join(directory, '%d.png')],
      speech ? await createSpeechInput(speech, directory) : [],
      [
        '-vf',
        'fps=10,format=yuv420p',
        '-crf',
        '28',
        '-preset',
        'veryfast',
        '-b:a',
        '48k',
        outputPath,
      ],
    ].flat();
    await runEncoder(args);
  });
}

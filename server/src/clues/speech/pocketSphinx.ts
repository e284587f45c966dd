import { readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { POCKETSPHINX_EXECUTABLE } from '../executables.js';
import { decodeVideo, type VideoFile } from '../ffmpeg.js';
import { runSubprocess } from '../subprocess.js';

const TIMEOUT_MS = 240_000;
const MAX_DIRECTORY_SIZE_BYTES = 64 * 1024 * 1024;
const UTTERANCE_ID_AND_SCORE = /\(.*\)/;

/** The files of Debian's pocketsphinx-en-us. */
export function getModelPaths(
  modelDirectory: string,
): Record<'acousticModel' | 'languageModel' | 'dictionary', string> {
  return {
    acousticModel: resolve(modelDirectory, 'en-us'),
    languageModel: resolve(modelDirectory, 'en-us.lm.bin'),
    dictionary: resolve(modelDirectory, 'cmudict-en-us.dict'),
  };
}

/** Returns the first `durationSeconds` of audio in the format of the acoustic model. */
export function decodeAudio(video: VideoFile, durationSeconds: number): Promise<Buffer> {
  return decodeVideo(video, {
    outputOptions: [
      '-vn',
      '-t',
      String(durationSeconds),
      '-ac',
      '1',
      '-ar',
      '16000',
      '-f',
      's16le',
    ],
  });
}

/** Returns the words in `audio`. The caller owns `workingDirectory`. */
export async function runPocketSphinx(
  audio: Buffer,
  modelPaths: ReturnType<typeof getModelPaths>,
  workingDirectory: string,
  searchOptions: string[] = [],
): Promise<string> {
  await writeFile(join(workingDirectory, 'audio.raw'), audio);
  await writeFile(join(workingDirectory, 'utterances.txt'), 'audio\n');
  const args = [
    ['-adcin', 'yes', '-cepdir', '.', '-cepext', '.raw'],
    ['-ctl', 'utterances.txt', '-hyp', 'hypotheses.txt'],
    [
      '-hmm',
      modelPaths.acousticModel,
      '-lm',
      modelPaths.languageModel,
      '-dict',
      modelPaths.dictionary,
    ],
    searchOptions,
  ].flat();
  await runSubprocess(POCKETSPHINX_EXECUTABLE, args, {
    timeoutMs: TIMEOUT_MS,
    directory: { path: workingDirectory, maxSizeBytes: MAX_DIRECTORY_SIZE_BYTES },
  });
  const hypothesis = await readFile(join(workingDirectory, 'hypotheses.txt'), 'utf8');
  // pocketsphinx_batch exits with 0 after skipping an utterance. Silence still yields a line.
  if (!hypothesis) throw new Error(`${POCKETSPHINX_EXECUTABLE} wrote no hypothesis`);
  return hypothesis.replace(UTTERANCE_ID_AND_SCORE, '').trim();
}

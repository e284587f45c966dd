import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { POCKETSPHINX_EXECUTABLE } from '../executables.js';
import { decodeVideo, type VideoFile } from '../ffmpeg.js';
import { runSubprocess } from '../subprocess.js';
import { runInTemporaryDirectory } from '../temporaryDirectory.js';

export function transcribeSpeech(video: VideoFile, modelDirectory: string): Promise<string> {
  return runInTemporaryDirectory(async path => {
    const outputOptions = ['-vn', '-ac', '1', '-ar', '16000', '-f', 's16le'];
    await writeFile(join(path, 'audio.raw'), await decodeVideo(video, { outputOptions }));
    await writeFile(join(path, 'control'), 'audio\n');
    const args = [
      ['-adcin', 'yes', '-cepext', '.raw', '-ctl', 'control', '-hyp', 'hypotheses'],
      ['-hmm', join(modelDirectory, 'en-us'), '-lm', join(modelDirectory, 'en-us.lm.bin')],
      ['-dict', join(modelDirectory, 'cmudict-en-us.dict')],
    ].flat();
    await runSubprocess(POCKETSPHINX_EXECUTABLE, args, {
      timeoutMs: 240_000,
      directory: { path, maxSizeBytes: 64 * 1024 * 1024 },
    });
    return (await readFile(join(path, 'hypotheses'), 'utf8')).replace(/\(.*\)/, '').trim();
  });
}

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { VideoFile } from '../ffmpeg.js';
import { runInTemporaryDirectory } from '../temporaryDirectory.js';
import { createLanguageModel } from './languageModel.js';
import { decodeAudio, getModelPaths, runPocketSphinx } from './pocketSphinx.js';
import { loadDictionary } from './pronunciation.js';
import { generatePhrases, type ExpectedNames } from './vocabulary.js';

/** Bounds the time that a long video takes; the restaurant is usually named at the start. */
const MAX_SPEECH_SECONDS = 120;
/** The second and third search passes rescore with word context, which a unigram model lacks. */
const SEARCH_OPTIONS = ['-fwdflat', 'no', '-bestpath', 'no', '-maxhmmpf', '8000'];

/** Transcribes English speech. `names` are recognized well, and the words between them poorly. */
export async function transcribeSpeech(
  video: VideoFile,
  names: ExpectedNames,
  modelDirectory: string,
): Promise<string> {
  const installedPaths = getModelPaths(modelDirectory);
  const dictionary = await loadDictionary(installedPaths.dictionary);
  const [audio, model] = await Promise.all([
    decodeAudio(video, MAX_SPEECH_SECONDS),
    createLanguageModel(generatePhrases(names), dictionary),
  ]);

  return runInTemporaryDirectory(async directory => {
    const paths = {
      acousticModel: installedPaths.acousticModel,
      languageModel: join(directory, 'phrases.lm'),
      dictionary: join(directory, 'phrases.dict'),
    };
    await writeFile(paths.languageModel, model.arpaFile);
    await writeFile(paths.dictionary, model.dictionaryFile);
    const tokens = await runPocketSphinx(audio, paths, directory, SEARCH_OPTIONS);
    return tokens.replaceAll('_', ' ');
  });
}

import type { Command } from 'commander';
import { fileTypeFromFile } from 'file-type';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { MediaError } from '../clues/mediaError.js';
import { mediaSettingsSchema } from '../clues/mediaSettings.js';
import { createTextRecognizer } from '../clues/ocr/textRecognizer.js';
import type { Database } from '../db/client.js';
import { EMPTY_CLUES, type AnalysisContext } from '../sources/analysis/analysis.js';
import { analyzeImage } from '../sources/analysis/analyzeImage.js';
import { analyzeVideo } from '../sources/analysis/analyzeVideo.js';
import { cliLogger, runWithDatabase } from './cliContext.js';

async function analyzeFile(context: AnalysisContext, path: string) {
  const fileType = await fileTypeFromFile(path);
  try {
    const { match, clues, failedChannels } = fileType?.mime.startsWith('image/')
      ? await analyzeImage(context, await readFile(path))
      : await analyzeVideo(context, path);
    const status =
      match.status === 'no_place' && failedChannels.length > 0 ? 'failed' : match.status;
    return { status, mentions: match.mentions, clues };
  } catch (error) {
    if (!(error instanceof MediaError)) throw error;
    console.error(`${path}: ${error.message}`);
    return { status: 'failed', errorCode: error.code, mentions: [], clues: EMPTY_CLUES };
  }
}

async function printPredictions(db: Database, paths: string[]): Promise<void> {
  const settings = mediaSettingsSchema.parse(process.env);
  const textRecognizer = createTextRecognizer(settings);
  const context = { db, logger: cliLogger, settings, textRecognizer, savedCities: [] };
  try {
    for (const path of paths) {
      const prediction = await analyzeFile(context, path);
      console.log(JSON.stringify({ id: basename(path), ...prediction }));
      if (prediction.status === 'failed') process.exitCode = 1;
    }
  } finally {
    await textRecognizer.close();
  }
}

export function addMediaCommands(program: Command): void {
  program
    .command('analyze-media')
    .description('print the clues and mentions of each video or screenshot, one JSON line per file')
    .argument('<file...>')
    .action((paths: string[]) => runWithDatabase(db => printPredictions(db, paths)));
}

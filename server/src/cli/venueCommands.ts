import type { Command } from 'commander';
import { sum, throttle } from 'es-toolkit';
import { z } from 'zod';
import { TRANSCRIPT_ORIGINS } from '../clues/clues.js';
import type { Database } from '../db/client.js';
import { matchClues } from '../matching/matchClues.js';
import { importDistricts } from '../venues/import/districts.js';
import { finishImport } from '../venues/import/finishImport.js';
import { importGazetteer } from '../venues/import/gazetteer.js';
import { importAreas } from '../venues/import/importAreas.js';
import { importVenues } from '../venues/import/importVenues.js';
import { readLines } from '../venues/import/ndjson.js';
import type { ImportListener } from '../venues/import/records.js';
import { runWithDatabase } from './cliContext.js';

const PROGRESS_INTERVAL_MS = 2000;

const matchCaseSchema = z.object({
  id: z.union([z.string(), z.number()]),
  clues: z.object({
    caption: z.string().default(''),
    transcript: z.string().default(''),
    transcriptOrigin: z.enum(TRANSCRIPT_ORIGINS).optional(),
    ocrText: z.string().default(''),
    locationHints: z.array(z.string()).default([]),
    creatorHandle: z.string().optional(),
  }),
});

type Importer = (input: string, listener: ImportListener) => Promise<{ skipped: number }>;

async function importInputs(db: Database, inputs: string[], importInput: Importer): Promise<void> {
  console.error('Loading the city gazetteer');
  await importGazetteer(db);
  await importDistricts(db);
  try {
    for (const input of inputs) {
      console.error(`Reading ${input}`);
      const printProgress = (rowCount: number): void => console.error(`${input}: ${rowCount} rows`);
      const counts = await importInput(input, {
        onSkip: (position, cause) => console.error(`${input}: skipped ${position}: ${cause}`),
        onProgress: throttle(printProgress, PROGRESS_INTERVAL_MS, { edges: ['leading'] }),
      });
      const summary = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
      console.log(`${input}: ${summary.join(', ')}`);
      if (sum(Object.values(counts)) === counts.skipped)
        throw new Error(`${input} has no valid row`);
    }
  } finally {
    // The batches before a failure are committed.
    await finishImport(db);
  }
}

function parseMatchCase(line: string, position: string): z.infer<typeof matchCaseSchema> {
  try {
    return matchCaseSchema.parse(JSON.parse(line));
  } catch (error) {
    throw new Error(`${position}: ${error instanceof z.ZodError ? z.prettifyError(error) : error}`);
  }
}

async function printPredictions(db: Database, casesPath: string): Promise<void> {
  let lineNumber = 0;
  for await (const line of readLines(casesPath)) {
    lineNumber += 1;
    if (!line.trim()) continue;
    const { id, clues } = parseMatchCase(line.trim(), `${casesPath}: line ${lineNumber}`);
    console.log(JSON.stringify({ id, ...(await matchClues(db, clues)) }));
  }
}

export function addVenueCommands(program: Command): void {
  program
    .command('import-venues')
    .description('add venues to the place index, or update them')
    .argument(
      '<inputs...>',
      'files or URLs: .osm.pbf, or NDJSON or Overture GeoJSONSeq, plain or .gz',
    )
    .option('--attribution <text>', 'the credit that the app shows for this data')
    .action((inputs: string[], options: { attribution?: string }) =>
      runWithDatabase(db =>
        importInputs(db, inputs, (input, listener) =>
          importVenues(db, input, { ...listener, ...options }),
        ),
      ),
    );

  program
    .command('import-areas')
    .description('add neighborhoods to the gazetteer')
    .argument('<inputs...>', 'files or URLs: NDJSON of {name, city, lat, lon}, plain or .gz')
    .action((inputs: string[]) =>
      runWithDatabase(db =>
        importInputs(db, inputs, (input, listener) => importAreas(db, input, listener)),
      ),
    );

  program
    .command('match-clues')
    .description('print the match result of each case, one JSON object per line')
    .argument('<cases>', 'NDJSON of {id, clues}')
    .action((casesPath: string) => runWithDatabase(db => printPredictions(db, casesPath)));
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

/** Calls `action` with the path of `input`. A URL is downloaded to a temporary file first. */
export async function runWithInputFile<Result>(
  input: string,
  action: (path: string) => Promise<Result>,
): Promise<Result> {
  if (!/^https?:\/\//i.test(input)) return action(input);

  const response = await fetch(input).catch((error: Error) => {
    throw new Error(`Cannot download ${input}: ${error.cause ?? error.message}`);
  });
  if (!response.ok || !response.body) {
    throw new Error(`Cannot download ${input}: HTTP status ${response.status}`);
  }
  const directory = await mkdtemp(join(tmpdir(), 'bitepin-import-'));
  try {
    const path = join(directory, `download${extname(new URL(input).pathname)}`);
    await writeFile(path, response.body);
    return await action(path);
  } finally {
    await rm(directory, { recursive: true });
  }
}

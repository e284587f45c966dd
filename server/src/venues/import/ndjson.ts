import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { InputRow } from './records.js';

/** RFC 8142 starts each GeoJSON text with this character. */
const RECORD_SEPARATOR = '\x1e';

/** Streams the lines of a UTF-8 file, which is gzipped when `path` ends in `.gz`. */
export function readLines(path: string): AsyncIterable<string> {
  const file = createReadStream(path);
  const input: Readable = /\.gz$/i.test(path) ? file.compose(createGunzip()) : file;
  return createInterface({ input, crlfDelay: Infinity });
}

function parseLine(json: string, position: string, kind: 'venue' | 'area'): InputRow {
  try {
    return { position, kind, value: JSON.parse(json) };
  } catch {
    return { position, kind: 'skipped', cause: 'invalid JSON; expected one UTF-8 object per line' };
  }
}

export async function* readNdjsonRows(
  path: string,
  kind: 'venue' | 'area',
): AsyncGenerator<InputRow> {
  let lineNumber = 0;
  for await (const line of readLines(path)) {
    lineNumber += 1;
    const json = line.replace(RECORD_SEPARATOR, '').trim();
    if (json) yield parseLine(json, `line ${lineNumber}`, kind);
  }
}

import { parse } from '@plussub/srt-vtt-parser';
import { decodeHTML } from 'entities';
import { attempt } from 'es-toolkit';

const MARKUP_TAG = /<[^<>]*>/g;

/** Returns the spoken text of a WebVTT or SubRip file. A malformed file counts as no subtitles. */
export function parseSubtitles(fileText: string): string {
  const [, subtitles] = attempt(() => parse(fileText));
  const cues: { text: string }[] = subtitles?.entries ?? [];
  const lines = cues
    .flatMap(cue => cue.text.split('\n'))
    .map(line => decodeHTML(line.replace(MARKUP_TAG, '')).trim())
    .filter(Boolean);
  // YouTube's automatic captions scroll: each cue repeats the last line of the previous one.
  return lines.filter((line, index) => line !== lines[index - 1]).join(' ');
}

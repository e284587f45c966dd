import { decodeHTML } from 'entities';
import { parseText } from 'media-captions';

const MARKUP_TAG = /<[^<>]*>/g;

/** Returns the spoken text of a WebVTT or SubRip file. Malformed cues are skipped. */
export async function parseSubtitles(fileText: string): Promise<string> {
  const type = fileText.includes('WEBVTT') ? 'vtt' : 'srt';
  const { cues } = await parseText(fileText, { type });
  const lines = cues
    .flatMap(cue => cue.text.split('\n'))
    .map(line => decodeHTML(line.replace(MARKUP_TAG, '')).trim())
    .filter(Boolean);
  // YouTube's automatic captions scroll: each cue repeats the last line of the previous one.
  return lines.filter((line, index) => line !== lines[index - 1]).join(' ');
}

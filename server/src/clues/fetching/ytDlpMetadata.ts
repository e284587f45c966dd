import { attempt } from 'es-toolkit';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { VideoMetadata } from '../videoFetcher.js';
import type { Platform } from '../videoLinks.js';
import { parseSubtitles } from './subtitles.js';

const INFO_FILE = /\.info\.json$/;
const PLAYLIST_INFO_FILE = /^playlist\.info\.json$/;
const SUBTITLE_FILE = /\.(vtt|srt)$/;
const ORIGINAL_LANGUAGE_SUBTITLE_FILE = /-orig\.vtt$/;
const COVER_FILE = /\.(jpe?g|png|webp|image)$/;
const PAGE_FILE = /\.dump$/;
const TIKTOK_PAGE_DATA =
  /<script[^>]+id="__UNIVERSAL_DATA_FOR_REHYDRATION__"[^>]*>(.+?)<\/script>/s;

const optionalText = z.string().catch('');

const infoSchema = z.object({
  title: optionalText,
  description: optionalText,
  location: optionalText,
  uploader: optionalText,
  uploader_id: optionalText,
  channel: optionalText,
});

const HANDLE_FIELDS = {
  tiktok_like: 'uploader',
  reels_like: 'channel',
  tube_like: 'uploader_id',
} as const;

const tikTokPageSchema = z.object({
  __DEFAULT_SCOPE__: z.object({
    'webapp.video-detail': z.object({
      itemInfo: z.object({
        itemStruct: z.object({
          poi: z.object({ name: optionalText, address: optionalText, city: optionalText }),
        }),
      }),
    }),
  }),
});

/** yt-dlp discards TikTok's location tag, so it is read from the page that yt-dlp saved. */
function parseTikTokLocation(html: string): string {
  const [, pageData] = attempt(() => JSON.parse(TIKTOK_PAGE_DATA.exec(html)?.[1] ?? '{}'));
  const page = tikTokPageSchema.safeParse(pageData);
  if (!page.success) return '';

  const { poi } = page.data.__DEFAULT_SCOPE__['webapp.video-detail'].itemInfo.itemStruct;
  return [poi.name, poi.address, poi.city].filter(Boolean).join(', ');
}

/** Reads the files that a metadata run of yt-dlp wrote to `directory`. */
export async function readMetadata(directory: string, platform: Platform): Promise<VideoMetadata> {
  const fileNames = await readdir(directory);
  const readFiles = (pattern: RegExp): Promise<Buffer[]> =>
    Promise.all(
      fileNames.filter(name => pattern.test(name)).map(name => readFile(join(directory, name))),
    );

  const [infoFile] = [...(await readFiles(PLAYLIST_INFO_FILE)), ...(await readFiles(INFO_FILE))];
  if (!infoFile) throw new Error(`yt-dlp wrote no info JSON, only [${fileNames.join(', ')}]`);
  const info = infoSchema.parse(JSON.parse(infoFile.toString()));
  const [cover = null] = await readFiles(COVER_FILE);
  const pages = await readFiles(PAGE_FILE);
  const locations = [info.location, ...pages.map(page => parseTikTokLocation(page.toString()))];
  const [subtitleFile] = [
    ...(await readFiles(ORIGINAL_LANGUAGE_SUBTITLE_FILE)),
    ...(await readFiles(SUBTITLE_FILE)),
  ];

  return {
    // The other platforms' titles are a truncated caption or a placeholder.
    caption:
      platform === 'tube_like' ? `${info.title}\n${info.description}`.trim() : info.description,
    subtitles: subtitleFile ? parseSubtitles(subtitleFile.toString()) : '',
    locationHints: [...new Set(locations.filter(Boolean))],
    creatorHandle: info[HANDLE_FIELDS[platform]].replace('@', '') || undefined,
    cover,
  };
}

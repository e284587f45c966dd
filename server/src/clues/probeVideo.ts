import { z } from 'zod';
import { getInputArguments, runDecoder, type Size, type VideoFile } from './ffmpeg.js';
import { MediaError } from './mediaError.js';

const PROBE_TIMEOUT_MS = 20_000;
const PROBED_ENTRIES =
  'format=size,duration:stream=codec_type,codec_name,width,height:stream_side_data=rotation';

const streamSchema = z.object({
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
});

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ size: z.coerce.number(), duration: z.coerce.number().catch(0) }),
});

function getDisplayedSize({ width, height, side_data_list }: z.infer<typeof streamSchema>): Size {
  const isTransposed = side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return isTransposed ? { width: height, height: width } : { width, height };
}

export async function probeVideo(path: string): Promise<VideoFile> {
  const args = [...getInputArguments(path), '-of', 'json', '-show_entries', PROBED_ENTRIES];
  const stdout = await runDecoder('ffprobe', args, { timeoutMs: PROBE_TIMEOUT_MS });

  const { streams, format } = probeSchema.parse(JSON.parse(stdout.toString()));
  const videoStream = streams.find(stream => stream.codec_type === 'video' && stream.width > 0);
  const hasAudio = streams.some(stream => stream.codec_type === 'audio');
  if (!videoStream && !hasAudio) {
    throw new MediaError('unreadable_media', `${path} has neither a video nor an audio stream`);
  }
  return {
    path,
    sizeBytes: format.size,
    durationSeconds: format.duration,
    frameSize: videoStream ? getDisplayedSize(videoStream) : null,
    videoCodec: videoStream?.codec_name,
    hasAudio,
  };
}

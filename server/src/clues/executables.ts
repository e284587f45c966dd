import which from 'which';
import type { MediaSettings } from './mediaSettings.js';

export const POCKETSPHINX_EXECUTABLE = 'pocketsphinx_batch';

/** Returns the names of the executables that video analysis needs and cannot find. */
export function findMissingExecutables(settings: Pick<MediaSettings, 'YT_DLP_PATH'>): string[] {
  return [settings.YT_DLP_PATH, 'ffmpeg', 'ffprobe', POCKETSPHINX_EXECUTABLE].filter(
    executable => !which.sync(executable, { nothrow: true }),
  );
}

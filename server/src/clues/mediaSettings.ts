import { z } from 'zod';

/** The environment variables of clue extraction. */
export const mediaSettingsSchema = z.object({
  YT_DLP_PATH: z.string().min(1).default('yt-dlp'),
  OCR_LANGUAGES: z
    .string()
    .regex(/^\w+(\+\w+)*$/, 'Expected Tesseract language codes joined by "+", such as eng+jpn')
    .default('eng'),
  /** Holds `<code>.traineddata.gz` for each of OCR_LANGUAGES. The default holds English only. */
  OCR_DATA_DIRECTORY: z.string().min(1).optional(),
  POCKETSPHINX_MODEL_DIRECTORY: z.string().min(1).default('/usr/share/pocketsphinx/model/en-us'),
});

export type MediaSettings = z.infer<typeof mediaSettingsSchema>;

export const TRANSCRIPT_ORIGINS = ['subtitles', 'speech_recognition'] as const;

/** The text that a video or a screenshot yields. A channel with no text is empty. */
export interface Clues {
  caption: string;
  transcript: string;
  transcriptOrigin?: (typeof TRANSCRIPT_ORIGINS)[number];
  /** One line of on-screen text per line, each once. */
  ocrText: string;
  /** The platform's location tags. */
  locationHints: string[];
  /** The handle of the account that posted the video, without `@`. */
  creatorHandle?: string;
}

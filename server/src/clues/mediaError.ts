export type MediaErrorCode =
  /** The post is removed, private or restricted. */
  | 'video_unavailable'
  /** The platform blocks, throttles or does not answer this server; a retry may succeed. */
  | 'platform_blocked'
  /** A short link redirects to a host that is not the platform's. */
  | 'unsupported_link'
  /** The video or image file cannot be decoded. */
  | 'unreadable_media';

/** A failure to fetch or decode media whose cause the user can be told. */
export class MediaError extends Error {
  override name = 'MediaError';

  constructor(
    readonly code: MediaErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

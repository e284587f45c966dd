export interface VideoFetcher {}

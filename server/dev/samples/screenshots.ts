export const SAMPLE_SCREENSHOTS = {
  clearVenue: { label: 'Name in an overlay' },
  ambiguousVenue: { label: 'Chain named in the caption' },
  noVenue: { label: 'No restaurant' },
};

export type SampleScreenshotName = keyof typeof SAMPLE_SCREENSHOTS;

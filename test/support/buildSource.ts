import { randomUUID } from 'node:crypto';

export function buildCandidate(overrides = {}) {
  return {
    externalRef: `sample:${randomUUID()}`,
    name: 'Kumo Ramen',
    lat: 45.518,
    lon: -122.661,
    address: '418 SE Alder St',
    neighborhood: null,
    city: 'Portland',
    category: 'restaurant',
    cuisine: 'ramen',
    website: null,
    openingHours: null,
    confidence: 0.96,
    ...overrides,
  };
}

/** A TikTok link with one confident mention, unless `overrides` say otherwise. */
export function buildSource(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'video_link',
    url: 'https://www.tiktok.com/@chef/video/123',
    platform: 'tiktok_like',
    status: 'needs_review',
    step: null,
    errorCode: null,
    canRetry: false,
    countedInQuota: true,
    title: 'Kumo Ramen',
    thumbnailKey: null,
    imageKeys: [],
    clues: {
      caption: 'richest broth in Portland @kumoramen',
      transcript: '',
      ocrText: '',
      locationHints: [],
    },
    mentions: [{ isConfident: true, candidates: [buildCandidate()] }],
    matchedTexts: ['Portland', '@kumoramen'],
    suggestedName: 'Kumo Ramen',
    area: { name: 'Portland', lat: 45.52, lon: -122.68, isCovered: true },
    placeIds: [],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

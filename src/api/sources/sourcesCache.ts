import type { Source } from '../schema';
import type { WritableCache, Write } from '../writeTypes';
import { SOURCES_QUERY_KEY, type SourceList } from './sourceList';
import type { NewSourceWrite } from './sourceWrites';
import { findVideoPlatform } from './videoPlatform';

function createUnsentSource(write: NewSourceWrite): Source {
  const isLink = write.type === 'addLink';
  return {
    id: write.newId,
    kind: isLink ? 'video_link' : 'screenshot',
    platform: isLink ? findVideoPlatform(write.text) : null,
    createdAt: write.createdAt,
    status: 'queued',
    url: null,
    step: null,
    errorCode: null,
    canRetry: false,
    countedInQuota: false,
    title: null,
    thumbnailKey: null,
    imageKeys: [],
    clues: { caption: '', transcript: '', ocrText: '', locationHints: [] },
    mentions: [],
    matchedTexts: [],
    suggestedName: null,
    area: null,
    placeIds: [],
  };
}

function applyWriteToSources(sources: Source[], write: Write): Source[] {
  switch (write.type) {
    case 'addLink':
    case 'addScreenshot':
      return sources.some(({ id }) => id === write.newId)
        ? sources
        : [createUnsentSource(write), ...sources];
    case 'discardSource':
      return sources.map(source =>
        source.id === write.sourceId ? { ...source, status: 'no_place' } : source,
      );
    case 'deleteSource':
      return sources.filter(({ id }) => id !== write.sourceId);
    default:
      return sources;
  }
}

export const sourcesCache: WritableCache<SourceList> = {
  queryKey: SOURCES_QUERY_KEY,
  applyWrite(list, write) {
    const sources = applyWriteToSources(list.sources, write);
    return sources === list.sources ? list : { ...list, sources, etag: undefined };
  },
};

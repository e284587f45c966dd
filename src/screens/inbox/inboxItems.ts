import type { Source } from '../../api/schema';
import { isInProgress, isWaitingForUser } from '../../api/sources/sourceStatus';

const SECTION_NAMES = ['waiting', 'inProgress', 'earlier'] as const;

type SectionName = (typeof SECTION_NAMES)[number];

/** A section's heading, or a row. */
export type InboxItem = SectionName | Source;

function getSectionName(source: Source): SectionName {
  if (isWaitingForUser(source)) return 'waiting';
  return isInProgress(source) ? 'inProgress' : 'earlier';
}

export function listInboxItems(sources: Source[]): InboxItem[] {
  return SECTION_NAMES.flatMap(sectionName => {
    const sectionSources = sources.filter(source => getSectionName(source) === sectionName);
    return sectionSources.length > 0 ? [sectionName, ...sectionSources] : [];
  });
}

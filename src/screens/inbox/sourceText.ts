import { t } from 'i18next';
import type { Source } from '../../api/schema';

type SourceOrigin = Pick<Source, 'kind' | 'platform'>;

/** "TikTok", "Screenshot" and so on. */
export function getSourceOrigin({ kind, platform }: SourceOrigin): string {
  return t(`inbox.origins.${kind === 'screenshot' ? kind : (platform ?? 'other')}`);
}

export function getSourceTitle(source: SourceOrigin & Pick<Source, 'title'>): string {
  const origin = getSourceOrigin(source);
  return (
    source.title ?? (source.kind === 'screenshot' ? origin : t('inbox.untitledVideo', { origin }))
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchedArea } from '../../../api/schema';
import { Notice } from '../../../components/common/Notice';

/** Says so when the index has no venues in `area`. */
export function CoverageNotice({ area }: { area: MatchedArea | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!area || area.isCovered) return null;
  return <Notice tone="warning" message={t('venueSearch.notCovered', { area: area.name })} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { useOpenAddSource } from '../../addSource/hooks/useOpenAddSource';

export function NoPlacesState(): ReactElement {
  const { t } = useTranslation();
  const openAddSource = useOpenAddSource();
  return (
    <EmptyState
      art="ramen"
      title={t('map.empty.title')}
      message={t('map.empty.message')}
      action={{ label: t('map.empty.action'), onPress: openAddSource }}
    />
  );
}

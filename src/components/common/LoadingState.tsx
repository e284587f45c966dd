import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { Loadable } from '../../api/loadable';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

interface Props {
  query: Loadable<unknown>;
  skeleton?: ReactElement;
}

/** What a screen shows while `query` has no data: a skeleton, or the error with Retry. */
export function LoadingState({ query, skeleton = <SkeletonRows /> }: Props): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return skeleton;
  return (
    <EmptyState
      art="cloud"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/account';
import { getErrorMessage } from '../../../api/errors';
import type { Source } from '../../../api/schema';
import { useRetrySource } from '../../../api/sources/sourceQueries';
import { isInProgress } from '../../../api/sources/sourceStatus';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { Notice } from '../../../components/common/Notice';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSourceBlocker } from '../../inbox/hooks/useSourceBlocker';
import { useRemoveSource } from '../hooks/useRemoveSource';

/** The footer of a source that has nothing to confirm. */
export function SourceActions({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const removeSource = useRemoveSource(source.id);
  const retry = useRetrySource();
  const blocker = useSourceBlocker(source);
  const canUpgrade = useAccount().data?.planTier !== 'yearly';
  const isSaved = source.status === 'saved';

  function openSearch(): void {
    const query = isSaved ? '' : (source.suggestedName ?? '');
    navigation.navigate('ManualSearch', {
      sourceId: source.id,
      query,
      area: source.area?.name ?? '',
    });
  }

  return (
    <>
      {retry.error && <Notice tone="danger" message={getErrorMessage(retry.error)} />}
      {(blocker === 'plan_required' || (blocker === 'quota_exceeded' && canUpgrade)) && (
        <Button label={t('inbox.seePlans')} onPress={() => navigation.navigate('Paywall')} />
      )}
      {!isInProgress(source) && (
        <Button
          icon="search"
          label={t(isSaved ? 'review.addAnother' : 'review.searchByName')}
          onPress={openSearch}
        />
      )}
      <ButtonPair
        secondary={
          source.canRetry
            ? {
                icon: 'refresh',
                label: t('common.retry'),
                isLoading: retry.isPending,
                onPress: () => retry.mutate(source.id),
              }
            : undefined
        }
        danger={{ label: t('common.delete'), onPress: () => removeSource('deleteSource') }}
      />
    </>
  );
}

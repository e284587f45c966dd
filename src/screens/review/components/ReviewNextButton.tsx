import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaitingSources } from '../../../api/sources/sourceQueries';
import { Button } from '../../../components/common/Button';
import { hideToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** Replaces the current screen with the Review of the next waiting source, if there is one. */
export function ReviewNextButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const waitingSources = useWaitingSources();
  const [nextSource] = waitingSources;
  if (!nextSource) return null;
  return (
    <Button
      variant="secondary"
      icon="file-tray-outline"
      label={t('review.nextWithCount', { count: waitingSources.length })}
      onPress={() => {
        // The confirm's toast would otherwise appear to describe the next source.
        hideToast();
        navigation.replace('Review', { sourceId: nextSource.id });
      }}
    />
  );
}

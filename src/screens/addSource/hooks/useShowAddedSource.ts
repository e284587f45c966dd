import { t } from 'i18next';
import { showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRequirePlan } from '../../paywall/hooks/useRequirePlan';
import { closeAddSource } from '../addSourceStore';

/** Returns the function that opens the Inbox after a source was queued, and confirms with a toast. */
export function useShowAddedSource(): () => void {
  const navigation = useAppNavigation();
  const requirePlan = useRequirePlan();
  return () => {
    closeAddSource();
    navigation.popTo('Tabs', { screen: 'Inbox' });
    requirePlan(() => showToast({ message: t('addSource.added') }));
  };
}

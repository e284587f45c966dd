import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuides } from '../../api/guides';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { LockedGuide } from './components/LockedGuide';
import { UnlockedGuide } from './components/UnlockedGuide';

export function GuideScreen({ route }: StaticScreenProps<{ guideId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useGuides();
  const guide = query.data?.find(({ id }) => id === route.params.guideId);

  if (guide)
    return guide.isUnlocked ? <UnlockedGuide guide={guide} /> : <LockedGuide guide={guide} />;
  return (
    <Screen header={<Header />}>
      {query.data ? (
        <EmptyState art="books" message={t('errors.not_found')} />
      ) : (
        <LoadingState query={query} />
      )}
    </Screen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuides } from '../../api/guides';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { LockedGuide } from './components/LockedGuide';
import { UnlockedGuide } from './components/UnlockedGuide';

export function GuideScreen({ route }: StaticScreenProps<{ guideId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useGuides();
  const guide = query.data?.find(({ id }) => id === route.params.guideId);

  if (!guide) return <MissingRecordScreen query={query} deletedMessage={t('errors.not_found')} />;
  return guide.isUnlocked ? <UnlockedGuide guide={guide} /> : <LockedGuide guide={guide} />;
}

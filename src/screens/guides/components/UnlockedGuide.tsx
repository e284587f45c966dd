import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuidePlaces } from '../../../api/guides';
import type { Guide, GuidePlace } from '../../../api/schema';
import { Button } from '../../../components/common/Button';
import { LoadingState } from '../../../components/common/LoadingState';
import { Text } from '../../../components/common/Text';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { CopyPlacesSheet } from './CopyPlacesSheet';
import { GuidePlaces } from './GuidePlaces';

export function UnlockedGuide({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation();
  const query = useGuidePlaces(guide.id);
  const [placesToCopy, setPlacesToCopy] = useState<GuidePlace[] | null>(null);
  const header = <Header title={guide.title} />;
  const places = query.data;

  if (!places) {
    return (
      <Screen header={header}>
        <LoadingState query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button
          icon="bookmark"
          label={t('guides.saveAll', { count: places.length })}
          onPress={() => setPlacesToCopy(places)}
        />
      }
    >
      <GuidePlaces
        places={places}
        intro={
          <>
            <Text variant="rowTitle">
              {t('guides.byline', { creator: guide.creator, count: places.length })}
            </Text>
            <Text color="textMuted">{guide.description}</Text>
          </>
        }
        onSave={place => setPlacesToCopy([place])}
      />
      {placesToCopy && (
        <CopyPlacesSheet
          guide={guide}
          places={placesToCopy}
          onClose={() => setPlacesToCopy(null)}
        />
      )}
    </Screen>
  );
}

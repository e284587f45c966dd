import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuidePlaces } from '../../../api/guides';
import type { Guide, GuidePlace } from '../../../api/schema';
import { Button } from '../../../components/common/Button';
import { LoadingState } from '../../../components/common/LoadingState';
import { SkeletonBlock, SkeletonRows } from '../../../components/common/Skeleton';
import { Text } from '../../../components/common/Text';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useIsPlaceSaved } from '../hooks/useIsPlaceSaved';
import { CopyPlacesSheet } from './CopyPlacesSheet';
import { GuidePlaces } from './GuidePlaces';

export function UnlockedGuide({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation();
  const query = useGuidePlaces(guide.id);
  const isPlaceSaved = useIsPlaceSaved();
  const [placesToCopy, setPlacesToCopy] = useState<GuidePlace[] | null>(null);
  const header = <Header title={guide.title} />;
  const places = query.data;

  if (!places) {
    return (
      <Screen header={header}>
        <LoadingState query={query} skeleton={<GuideSkeleton />} />
      </Screen>
    );
  }

  const isGuideSaved = places.every(isPlaceSaved);
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button
          variant={isGuideSaved ? 'secondary' : 'primary'}
          icon={isGuideSaved ? 'add' : 'bookmark'}
          label={
            isGuideSaved ? t('guides.addToList') : t('guides.saveAll', { count: places.length })
          }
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
        isPlaceSaved={isPlaceSaved}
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

function GuideSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={220} />
      <SkeletonBlock height={16} width="55%" />
      <SkeletonRows rowCount={3} />
    </>
  );
}

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconTile } from '../../../components/common/IconTile';
import { LoadingState } from '../../../components/common/LoadingState';
import { Row } from '../../../components/common/Row';
import { SkeletonBlock } from '../../../components/common/Skeleton';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../styles/tokens';
import { useListsAndPlaces } from '../hooks/useListsAndPlaces';
import { formatPlaceCounts } from '../listText';
import { ListCard } from './ListCard';

const CELL_PADDING = spacing.md / 2;

export function ListGrid({ onCreateList }: { onCreateList(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListsAndPlaces();
  const refreshControl = useRefreshControl(query.refetch);
  if (!query.data) return <LoadingState query={query} skeleton={<GridSkeleton />} />;

  const { lists, places } = query.data;
  return (
    <FlashList
      data={lists}
      numColumns={2}
      keyExtractor={list => list.id}
      renderItem={({ item: list }) => (
        <View style={styles.cell}>
          <ListCard list={list} places={places} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.cell}>
          <Card style={styles.allPlaces}>
            <Row
              title={t('lists.allPlaces')}
              subtitle={formatPlaceCounts(places)}
              leading={<IconTile icon="bookmark" />}
              hasChevron
              onPress={() => navigation.navigate('AllPlaces')}
            />
          </Card>
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState
            art="bento"
            title={t('lists.empty.title')}
            message={t('lists.empty.message')}
            action={{ label: t('lists.empty.action'), onPress: onCreateList }}
          />
        </View>
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.grid}
    />
  );
}

function GridSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <SkeletonBlock height={74} />
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonBlock key={index} width="48%" height={160} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg },
  allPlaces: { paddingVertical: 6 },
  empty: { marginTop: spacing.xxl },
  skeleton: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.lg,
  },
});

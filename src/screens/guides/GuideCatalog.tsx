import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGuides } from '../../api/guides';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { SkeletonBlock } from '../../components/common/Skeleton';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useStyles, type Theme } from '../../styles/theme';
import { GuideCard } from './components/GuideCard';

/** The Guides segment of the Lists tab. It scrolls itself and sets its own margins. */
export function GuideCatalog(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const query = useGuides();
  const refreshControl = useRefreshControl(query.refetch);

  if (query.data?.length) {
    return (
      <FlashList
        data={query.data}
        keyExtractor={guide => guide.id}
        renderItem={({ item }) => <GuideCard guide={item} />}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {query.data ? (
        <EmptyState
          art="books"
          title={t('guides.empty.title')}
          message={t('guides.empty.message')}
          action={{ label: t('guides.empty.action'), onPress: query.refetch }}
        />
      ) : (
        <LoadingState query={query} skeleton={<CatalogSkeleton />} />
      )}
    </ScrollView>
  );
}

function CatalogSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {[0, 1].map(index => (
        <View key={index} style={styles.skeletonCard}>
          <SkeletonBlock height={168} />
          <SkeletonBlock height={16} width="55%" />
          <SkeletonBlock height={12} width="40%" />
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    placeholder: { flexGrow: 1, paddingHorizontal: spacing.lg },
    skeletonCard: { gap: spacing.sm, marginBottom: spacing.xl },
  });

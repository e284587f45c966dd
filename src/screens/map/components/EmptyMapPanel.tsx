import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Loadable } from '../../../api/loadable';
import type { Place } from '../../../api/schema';
import { useWaitingSources } from '../../../api/sources/sourceQueries';
import { ArtFan } from '../../../components/art/ArtFan';
import { Button } from '../../../components/common/Button';
import { LoadingState } from '../../../components/common/LoadingState';
import { SkeletonRows } from '../../../components/common/Skeleton';
import { Text } from '../../../components/common/Text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useStyles, type Theme } from '../../../styles/theme';
import { useOpenAddSource } from '../../addSource/hooks/useOpenAddSource';

/** Replaces the sheet while there is no place to list: loading, failed or none saved. */
export function EmptyMapPanel({ placesQuery }: { placesQuery: Loadable<Place[]> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const openAddSource = useOpenAddSource();
  const sourceId = useWaitingSources()[0]?.id;
  const action = sourceId
    ? { label: t('map.empty.review'), onPress: () => navigation.navigate('Review', { sourceId }) }
    : { label: t('map.empty.action'), onPress: openAddSource };
  return (
    <View style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {placesQuery.data ? (
          <>
            <ArtFan height={124} />
            <Text role="heading" variant="section" isCentered>
              {t('map.empty.title')}
            </Text>
            <Text color="textMuted" isCentered>
              {t(sourceId ? 'map.empty.reviewMessage' : 'map.empty.message')}
            </Text>
            <Button {...action} style={styles.action} />
          </>
        ) : (
          <LoadingState query={placesQuery} skeleton={<SkeletonRows rowCount={2} />} />
        )}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      marginTop: 'auto',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      boxShadow: shadows.floating,
      backgroundColor: colors.surface,
    },
    content: { padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.sm },
    action: { marginTop: spacing.sm },
  });

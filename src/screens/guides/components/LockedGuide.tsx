import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnlockGuide } from '../../../api/purchases';
import type { Guide } from '../../../api/schema';
import { formatPrice } from '../../../billing/prices';
import { Badge } from '../../../components/common/Badge';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { Screen } from '../../../components/layout/Screen';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { useFormatters } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useStyles, type Theme } from '../../../styles/theme';
import { PurchaseButton } from '../../paywall/components/PurchaseButton';
import { GuideCover } from './GuideCover';
import { HiddenPlaces } from './HiddenPlaces';

/** A longer title would take more than two lines in the title style. */
const MAX_LARGE_TITLE_LENGTH = 34;

export function LockedGuide({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const unlock = useUnlockGuide();
  return (
    <Screen
      isScrollable={false}
      footer={
        <PurchaseButton
          label={t('guides.unlockFor', { price: formatPrice(guide.price, locale) })}
          terms={t('guides.terms')}
          isLoading={unlock.isPending}
          error={unlock.error}
          onPress={() => unlock.mutate(guide.id)}
        />
      }
    >
      {/* The cover is light in both color schemes. */}
      <StatusBar barStyle="dark-content" />
      <GuideCover guide={guide} style={styles.cover} />
      <IconButton
        variant="floating"
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
        style={[styles.back, { top: insets.top }]}
      />
      <ScrollView style={styles.body} contentContainerStyle={styles.bodyContent}>
        <SyncBanner />
        <View style={styles.details}>
          <Badge
            tone="accent"
            icon="book"
            label={t('guides.guideBy', { creator: guide.creator })}
          />
          <Text
            role="heading"
            variant={guide.title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
          >
            {guide.title}
          </Text>
          <Text color="textMuted">{guide.description}</Text>
          <HiddenPlaces placeCount={guide.placeCount} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    cover: { height: '43%', borderRadius: 0 },
    back: { position: 'absolute', left: spacing.lg, marginTop: spacing.sm },
    body: {
      marginTop: -radii.sheet,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.background,
    },
    bodyContent: { paddingTop: 20, paddingBottom: spacing.lg },
    details: { paddingHorizontal: spacing.lg, gap: spacing.md },
  });

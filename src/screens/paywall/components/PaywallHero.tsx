import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ArtFan } from '../../../components/art/ArtFan';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { useStyles, type Theme } from '../../../styles/theme';

const BENEFITS = ['videos', 'screenshots', 'offline'] as const;

/** In a shorter window the art would push the plans out of view. */
const MIN_WINDOW_HEIGHT_FOR_ART = 780;

export function PaywallHero({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ART * fontScale && <ArtFan height={142} />}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <View style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="checkmark-circle" color="success" size={18} />
            <Text style={styles.benefitText}>{t(`paywall.benefits.${benefit}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    hero: { gap: spacing.sm, marginBottom: spacing.sm },
    benefits: { alignSelf: 'center', maxWidth: '100%', gap: 6 },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    benefitText: { flexShrink: 1 },
  });

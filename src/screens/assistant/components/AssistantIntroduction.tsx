import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Art } from '../../../components/art/Art';
import { Text } from '../../../components/common/Text';
import { radii, spacing } from '../../../styles/tokens';

export function AssistantIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.tiles}>
        <Art name="sparkles" style={[styles.tile, styles.leftTile]} />
        <Art name="ramen" style={styles.tile} />
        <Art name="luggage" style={[styles.tile, styles.rightTile]} />
      </View>
      <Text role="heading" variant="section" isCentered>
        {t('assistant.headline')}
      </Text>
      <Text color="textMuted" isCentered>
        {t('assistant.description')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  tiles: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.lg },
  tile: { width: 72, height: 72, borderRadius: radii.card },
  leftTile: { transform: [{ translateY: 6 }, { rotate: '-8deg' }] },
  rightTile: { transform: [{ translateY: 6 }, { rotate: '8deg' }] },
});

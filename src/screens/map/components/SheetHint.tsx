import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../../components/art/Thumbnail';
import { Chip } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import { spacing } from '../../../styles/tokens';

interface Props {
  reason: 'noMatches' | 'noneInView';
  onPress(): void;
}

/** An empty state that fits the collapsed sheet. */
export function SheetHint({ reason, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.hint}>
      <Thumbnail art={reason === 'noMatches' ? 'magnifier' : 'compass'} />
      <View style={styles.text}>
        <Text color="textMuted">{t(`map.${reason}.message`)}</Text>
        <Chip label={t(`map.${reason}.action`)} color="accentText" onPress={onPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.sm, flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});

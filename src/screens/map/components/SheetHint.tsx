import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../../components/art/Thumbnail';
import { Button } from '../../../components/common/Button';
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
      <View style={styles.row}>
        <Thumbnail art={reason === 'noMatches' ? 'magnifier' : 'compass'} />
        <Text color="textMuted" style={styles.message}>
          {t(`map.${reason}.message`)}
        </Text>
      </View>
      <Button variant="secondary" label={t(`map.${reason}.action`)} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.sm, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});

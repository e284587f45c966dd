import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { spacing } from '../../../styles/tokens';

type ButtonProps = ComponentProps<typeof Button>;

/** The secondary and the destructive action under Review's primary button. */
export function ButtonPair({
  secondary,
  danger,
}: {
  secondary?: ButtonProps;
  danger?: ButtonProps;
}): ReactElement {
  return (
    <View style={styles.pair}>
      {secondary && <Button variant="secondary" {...secondary} style={styles.secondary} />}
      {danger && <Button variant="danger" {...danger} style={styles.danger} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 2 },
  danger: { flexGrow: 1 },
});

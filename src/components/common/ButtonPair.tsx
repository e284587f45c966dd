import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { spacing } from '../../styles/tokens';

type ButtonProps = ComponentProps<typeof Button>;

/** A secondary and a destructive action, side by side while they fit. */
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

import { Children, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../styles/tokens';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Two fields side by side, or stacked when the text is large. */
export function FieldPair({ children }: { children: ReactElement[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return <>{children}</>;
  return (
    <View style={styles.pair}>
      {Children.map(children, field => (
        <View style={styles.column}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});

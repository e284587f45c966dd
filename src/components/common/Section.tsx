import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';
import { Text } from './Text';

interface Props {
  title: string;
  /** A text button beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.sm, marginTop: spacing.xs },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
    action: { marginVertical: -spacing.sm },
  });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';
import { Art } from '../art/Art';
import type { ArtName } from '../art/artCatalog';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  art: ArtName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ art, title, message, action }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <Art name={art} style={styles.art} />
      {title ? (
        <Text role="heading" variant="section" isCentered>
          {title}
        </Text>
      ) : null}
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
    },
    art: {
      width: 104,
      height: 104,
      borderRadius: radii.sheet,
      marginBottom: spacing.md,
      transform: [{ rotate: '-6deg' }],
    },
    action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
  });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Art } from '../../../components/art/Art';
import type { ArtName } from '../../../components/art/artCatalog';
import { Text } from '../../../components/common/Text';
import { useStyles, type Theme } from '../../../styles/theme';

/** In a shorter window the art would push the form's fields under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ART = 740;

interface Props {
  art: ArtName;
  title: string;
  children: ReactNode;
}

export function FormIntro({ art, title, children }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ART * fontScale && <Art name={art} style={styles.art} />}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    intro: { gap: spacing.sm, marginBottom: spacing.sm },
    art: {
      width: 80,
      height: 80,
      marginLeft: spacing.xs,
      marginVertical: spacing.md,
      borderRadius: radii.card,
      transform: [{ rotate: '-6deg' }],
    },
  });

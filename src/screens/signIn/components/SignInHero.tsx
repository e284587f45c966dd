import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArtFan } from '../../../components/art/ArtFan';
import { Text } from '../../../components/common/Text';
import { useStyles, type Theme } from '../../../styles/theme';

const MIN_ART_HEIGHT = 90;
const MAX_ART_HEIGHT = 230;

/** The art takes the height that the text, the form and the keyboard leave. */
export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [artHeight, setArtHeight] = useState(0);
  return (
    <View style={styles.hero}>
      <View
        onLayout={({ nativeEvent }) => setArtHeight(nativeEvent.layout.height)}
        style={styles.art}
      >
        <View style={StyleSheet.absoluteFill}>
          {artHeight >= MIN_ART_HEIGHT && <ArtFan height={artHeight} />}
        </View>
      </View>
      <Text variant="section" color="accentText" isCentered>
        {t('signIn.brand')}
      </Text>
      <Text role="heading" variant="title" isCentered>
        {t('signIn.headline')}
      </Text>
      <Text color="textMuted" isCentered>
        {t('signIn.tagline')}
      </Text>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
    art: { flexGrow: 1, maxHeight: MAX_ART_HEIGHT, marginBottom: spacing.lg },
  });

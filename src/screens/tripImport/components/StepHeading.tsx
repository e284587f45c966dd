import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Art } from '../../../components/art/Art';
import type { ArtName } from '../../../components/art/artCatalog';
import { Text } from '../../../components/common/Text';
import { radii, spacing } from '../../../styles/tokens';

interface Props {
  art: ArtName;
  title: string;
  description: string;
}

export function StepHeading({ art, title, description }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Art name={art} style={styles.art} />
      <View style={styles.text}>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  art: { width: 60, height: 60, borderRadius: radii.control },
  text: { flex: 1, gap: 1 },
});

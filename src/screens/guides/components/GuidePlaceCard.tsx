import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GuidePlace } from '../../../api/schema';
import { selectFoodArt } from '../../../components/art/selectFoodArt';
import { Thumbnail } from '../../../components/art/Thumbnail';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { formatCuisine, joinDetails } from '../../../places/describePlace';
import { useStyles, type Theme } from '../../../styles/theme';

interface Props {
  place: GuidePlace;
  /** The number on the place's marker. */
  number: number;
  isSelected: boolean;
  isSaved: boolean;
  onSelect(): void;
  onSave(): void;
}

export function GuidePlaceCard({
  place,
  number,
  isSelected,
  isSaved,
  onSelect,
  onSave,
}: Props): ReactElement {
  const { name, cuisine, address, tip } = place;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Row
        leading={<Thumbnail art={selectFoodArt(cuisine, name)} style={styles.thumbnail} />}
        title={joinDetails(String(number), name)}
        subtitle={joinDetails(formatCuisine({ cuisine, category: null }), address)}
        onPress={onSelect}
        actions={
          <IconButton
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            color="accentText"
            accessibilityLabel={t(isSaved ? 'guides.saveAgain' : 'guides.saveOne', { name })}
            onPress={onSave}
          />
        }
        style={styles.row}
      />
      <View style={styles.tip}>
        <Icon name="chatbubble-outline" size={18} color="textMuted" />
        <Text style={styles.tipText}>{tip}</Text>
      </View>
    </Card>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: { marginTop: spacing.md, paddingBottom: 14 },
    row: { gap: spacing.sm },
    thumbnail: { width: sizes.control, height: sizes.control },
    tip: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
    tipText: { flex: 1 },
  });

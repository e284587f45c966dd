import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { MapSnippet } from '../../../components/common/MapSnippet';
import { Row } from '../../../components/common/Row';
import { radii, spacing } from '../../../styles/tokens';
import { formatChoiceLocation } from '../../venueSearch/venueChoice';
import { listNumberedMarkers, type ReviewItem, type ReviewOption } from '../reviewItems';
import { ConfidenceBadge } from './ConfidenceBadge';

interface Props {
  item: ReviewItem;
  onSelect(option: ReviewOption): void;
}

/** The options of one Mention. The selected one shows its map; until then, one map shows all. */
export function OptionList({ item, onSelect }: Props): ReactElement {
  const isUndecided = item.selectedOption === null;
  return (
    <View role="radiogroup" style={styles.list}>
      {isUndecided && (
        <MapSnippet markers={listNumberedMarkers(item.options)} style={styles.overview} />
      )}
      {item.options.map((option, index) => {
        const { name, lat, lon } = option;
        const isSelected = option === item.selectedOption;
        return (
          <Card key={index} isSelected={isSelected}>
            {isSelected && (
              <MapSnippet
                markers={[
                  { id: name, lat, lon, appearance: { kind: 'want' }, accessibilityLabel: name },
                ]}
                style={styles.map}
              />
            )}
            <Row
              title={isUndecided ? `${index + 1} · ${name}` : name}
              subtitle={formatChoiceLocation(option)}
              selection={{ role: 'radio', isSelected }}
              trailing={<ConfidenceBadge item={item} option={option} isVerbose />}
              onPress={() => onSelect(option)}
            />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  overview: { height: 130 },
  map: { height: 120, marginTop: 10, borderRadius: radii.control },
});

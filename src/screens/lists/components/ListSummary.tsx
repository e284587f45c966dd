import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { List, Place } from '../../../api/schema';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { spacing } from '../../../styles/tokens';
import { LIST_KINDS } from '../listKinds';
import { formatPlaceCounts } from '../listText';
import { ListCover } from './ListCover';

/** A longer name would take more than two lines in the title style. */
const MAX_TITLE_LENGTH = 16;
/** A longer name needs the whole width. */
const MAX_LENGTH_BESIDE_COVER = 36;

export function ListSummary({ list, places }: { list: List; places: Place[] }): ReactElement {
  return (
    <View style={styles.summary}>
      {list.name.length <= MAX_LENGTH_BESIDE_COVER && (
        <ListCover list={list} places={places} style={styles.cover} />
      )}
      <View style={styles.text}>
        <Text role="heading" variant={list.name.length > MAX_TITLE_LENGTH ? 'section' : 'title'}>
          {list.name}
        </Text>
        <View style={styles.counts}>
          <Icon name={LIST_KINDS[list.kind].icon} size={14} color="textMuted" />
          <Text variant="secondary" color="textMuted" style={styles.text}>
            {formatPlaceCounts(places)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  cover: { width: 112, height: 88 },
  text: { flex: 1, gap: spacing.xs },
  counts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { List, Place } from '../../../api/schema';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { joinDetails } from '../../../places/describePlace';
import { spacing } from '../../../styles/tokens';
import { ListCover } from './ListCover';

export function ListCard({ list, places }: { list: List; places: Place[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const placeCount = t('lists.placeCount', { count: list.placeIds.length });
  const visibility = t(list.isShared ? 'lists.shared' : 'lists.private');
  return (
    <Touchable
      accessibilityLabel={joinDetails(list.name, placeCount, visibility)}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
    >
      <ListCover list={list} places={places} style={styles.cover} />
      <Text variant="rowTitle" numberOfLines={2}>
        {list.name}
      </Text>
      <View style={[styles.row, styles.details]}>
        <Text variant="secondary" color="textMuted">
          {placeCount}
        </Text>
        <View style={styles.row}>
          <Icon name={list.isShared ? 'link' : 'lock-closed'} size={13} color="textMuted" />
          <Text variant="secondary" color="textMuted">
            {visibility}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { height: 'auto', aspectRatio: 4 / 3, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  details: { flexWrap: 'wrap', columnGap: spacing.sm },
});

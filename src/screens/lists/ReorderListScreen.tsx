import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { List, Place } from '../../api/schema';
import { useEnqueueWrite } from '../../api/writeHooks';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { PlaceRow } from '../place/components/PlaceRow';
import { ListLoader } from './components/ListLoader';

export function ReorderListScreen({ route }: StaticScreenProps<{ listId: string }>): ReactElement {
  return (
    <ListLoader listId={route.params.listId}>
      {(list, places) => <ListOrder list={list} places={places} />}
    </ListLoader>
  );
}

function ListOrder({ list, places }: { list: List; places: Place[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const enqueueWrite = useEnqueueWrite();

  const renderMoveButton = (
    place: Place,
    direction: 'up' | 'down',
    index: number,
  ): ReactElement => (
    <IconButton
      icon={`arrow-${direction}`}
      accessibilityLabel={t(`lists.detail.move.${direction}`, { name: place.name })}
      isDisabled={index < 0 || index >= places.length}
      onPress={() =>
        enqueueWrite({
          type: 'movePlaceInList',
          listId: list.id,
          listName: list.name,
          placeId: place.id,
          index,
        })
      }
      style={styles.moveButton}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('lists.detail.reorder')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <FlashList
        data={places}
        keyExtractor={place => place.id}
        renderItem={({ item: place, index }) => (
          <PlaceRow
            place={place}
            hasBadge={false}
            actions={
              <>
                {renderMoveButton(place, 'up', index - 1)}
                {renderMoveButton(place, 'down', index + 1)}
              </>
            }
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  moveButton: { marginLeft: spacing.sm },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCreateList } from '../../api/lists/listQueries';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { GuideCatalog } from '../guides/GuideCatalog';
import { ListFormSheet } from './components/ListFormSheet';
import { ListGrid } from './components/ListGrid';

export function ListsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createList = useCreateList();
  const [segment, setSegment] = useState<'lists' | 'guides'>('lists');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const newListButton = (
    <IconButton
      icon="add"
      accessibilityLabel={t('lists.newList')}
      onPress={() => setIsFormOpen(true)}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('lists.title')} action={segment === 'lists' && newListButton} />}
    >
      <View style={styles.segments}>
        <SegmentedControl
          segments={[
            { value: 'lists', label: t('lists.myLists') },
            { value: 'guides', label: t('lists.guides') },
          ]}
          value={segment}
          onChange={value => setSegment(value)}
        />
      </View>
      {segment === 'lists' && <ListGrid onCreateList={() => setIsFormOpen(true)} />}
      {segment === 'guides' && <GuideCatalog />}
      {isFormOpen && (
        <ListFormSheet
          onSubmit={fields => navigation.navigate('ListDetail', { listId: createList(fields).id })}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});

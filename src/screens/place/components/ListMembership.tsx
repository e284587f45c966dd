import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLists, useSetListMembership } from '../../../api/lists/listQueries';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Section } from '../../../components/common/Section';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListPickerSheet } from '../../lists/components/ListPickerSheet';
import { LIST_KINDS } from '../../lists/listKinds';

export function ListMembership({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setListMembership = useSetListMembership();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const memberLists = useLists().data?.filter(list => list.placeIds.includes(placeId)) ?? [];
  const memberListIds = memberLists.map(list => list.id);
  return (
    <Section title={t('place.lists')}>
      <ChipGroup>
        {memberLists.map(({ id, name, kind }) => (
          <Chip
            key={id}
            label={name}
            icon={LIST_KINDS[kind].icon}
            onPress={() => navigation.navigate('ListDetail', { listId: id })}
          />
        ))}
        <Chip
          label={t('common.add')}
          accessibilityLabel={t('place.addToList')}
          icon="add"
          color="accentText"
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <ListPickerSheet
          title={t('place.addToList')}
          selectedListIds={memberListIds}
          onSelect={list => setListMembership(list, placeId, !memberListIds.includes(list.id))}
          onClose={() => setIsPickerOpen(false)}
        >
          <Button label={t('common.done')} onPress={() => setIsPickerOpen(false)} />
        </ListPickerSheet>
      )}
    </Section>
  );
}

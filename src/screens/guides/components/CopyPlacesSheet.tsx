import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { getErrorMessage } from '../../../api/errors';
import { useCopyGuidePlaces } from '../../../api/guides';
import { useLists, type NamedList } from '../../../api/lists/listQueries';
import type { Guide, GuidePlace } from '../../../api/schema';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListPickerSheet } from '../../lists/components/ListPickerSheet';

interface Props {
  guide: Guide;
  places: GuidePlace[];
  onClose(): void;
}

/** Offers the user's lists, a new list, and a new list that is named after the guide. */
export function CopyPlacesSheet({ guide, places, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const copy = useCopyGuidePlaces(guide.id);
  const [guideListId] = useState(() => createUuid());
  const hasGuideList = useLists().data?.some(list => list.name === guide.title);

  function copyToList({ id: listId, name }: NamedList): void {
    if (copy.isPending) return;
    const guidePlaceIds = places.map(place => place.id);
    const newListName = listId === guideListId ? name : undefined;
    const showResult = (): void => {
      onClose();
      showToast({
        message: t('guides.savedTo', { list: name }),
        action: {
          label: t('guides.viewList'),
          onPress: () => navigation.navigate('ListDetail', { listId }),
        },
      });
    };
    copy.mutate({ guidePlaceIds, listId, newListName }, { onSuccess: showResult });
  }

  return (
    <ListPickerSheet
      title={t('guides.sheetTitle', { count: places.length })}
      onSelect={copyToList}
      onClose={onClose}
    >
      {copy.error && <Notice tone="danger" message={getErrorMessage(copy.error)} />}
      {(!hasGuideList || copy.isPending) && (
        <Button
          label={
            copy.isPending ? t('guides.saving') : t('guides.saveAsList', { title: guide.title })
          }
          isLoading={copy.isPending}
          onPress={() => copyToList({ id: guideListId, name: guide.title })}
        />
      )}
    </ListPickerSheet>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripWrite } from '../../../api/trips/tripWrites';
import { IconButton } from '../../../components/common/IconButton';
import { ActionSheet, type SheetAction } from '../../../components/layout/ActionSheet';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';
import { showToast } from '../../../components/layout/Toast';
import { useEditor } from '../hooks/useEditor';

interface Props {
  name: string;
  actions: SheetAction[];
  deletion: { label: string; warning: string; successMessage: string; write: TripWrite };
}

/** The header menu of a trip or a document: `actions`, then Delete, which asks first. */
export function ItemMenu({ name, actions, deletion }: Props): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const [openSheet, setOpenSheet] = useState<'actions' | 'deletion' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function deleteItem(): void {
    editor.saveAndClose([deletion.write]);
    showToast({ message: deletion.successMessage });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.moreActions')}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={name}
          actions={[
            ...actions,
            {
              label: deletion.label,
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('deletion'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deletion' && (
        <ConfirmSheet
          title={t('trips.detail.deleteTitle', { name })}
          message={deletion.warning}
          confirmLabel={deletion.label}
          onConfirm={deleteItem}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

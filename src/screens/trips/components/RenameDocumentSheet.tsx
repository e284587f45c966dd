import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TripDocument } from '../../../api/schema';
import { TRIP_LIMITS } from '../../../api/trips/tripLimits';
import { useEnqueueWrite } from '../../../api/writeHooks';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { createTextRules } from '../formRules';

interface Props {
  tripId: string;
  document: TripDocument;
  onClose(): void;
}

export function RenameDocumentSheet({ tripId, document, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const { control, handleSubmit } = useForm({ defaultValues: { name: document.name } });

  const saveName = handleSubmit(({ name }) => {
    enqueueWrite({ type: 'renameDocument', tripId, documentId: document.id, name: name.trim() });
    onClose();
  });

  return (
    <Sheet title={t('trips.document.rename')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        rules={createTextRules(TRIP_LIMITS.nameLength, t('trips.document.nameRequired'))}
        label={t('trips.document.name')}
        selectTextOnFocus
        onSubmitEditing={saveName}
      />
      <Button label={t('common.save')} onPress={saveName} />
    </Sheet>
  );
}

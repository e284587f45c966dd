import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/common/FormTextField';
import type { NoteForm } from '../hooks/useNoteForm';

const MAX_NOTE_LENGTH = 500;
const COUNTER_THRESHOLD_LENGTH = 400;

export function NoteField({ control, saveNote }: NoteForm): ReactElement {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: 'note' });
  return (
    <FormTextField
      control={control}
      name="note"
      rules={{ onChange: () => saveNote(), onBlur: saveNote.flush }}
      label={t('place.note')}
      placeholder={t('place.notePlaceholder')}
      hint={length >= COUNTER_THRESHOLD_LENGTH ? `${length} / ${MAX_NOTE_LENGTH}` : undefined}
      maxLength={MAX_NOTE_LENGTH}
      multiline
    />
  );
}

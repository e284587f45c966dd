import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TRIP_LIMITS } from '../../../api/trips/tripLimits';
import { FormTextField } from '../../../components/common/FormTextField';
import { createTextRules } from '../formRules';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  placeholder: string;
}

export function NoteField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      rules={createTextRules(TRIP_LIMITS.noteLength)}
      label={t('trips.note')}
      multiline
    />
  );
}

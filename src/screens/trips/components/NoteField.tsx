import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TRIP_LIMITS } from '../../../api/trips/tripLimits';
import { FormField } from '../../../components/common/FormField';
import { createTextRules } from '../formRules';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  placeholder: string;
}

export function NoteField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...props}
      rules={createTextRules(TRIP_LIMITS.noteLength)}
      label={t('trips.note')}
      multiline
    />
  );
}

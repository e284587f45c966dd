import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseTime } from '../../dates/parseTime';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { TextField } from '../common/TextField';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/**
 * An optional time in a react-hook-form form. The form holds the text; `parseTime` converts it on
 * submit. On blur the text is rewritten in the locale's format, which shows how it was read.
 */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useCalendarFormatters();
  const validate = (text: string) =>
    text.trim() === '' || parseTime(text) !== null || t('trips.time.unreadable');
  const { field, fieldState } = useController({ control, name, rules: { validate } });

  function reformatText(): void {
    const time = parseTime(field.value);
    if (time) field.onChange(formatTime(time));
    field.onBlur();
  }

  return (
    <TextField
      ref={field.ref}
      label={label}
      placeholder={t('trips.optional')}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      value={field.value}
      onChangeText={field.onChange}
      onBlur={reformatText}
      error={fieldState.error?.message}
      hint={hint}
    />
  );
}

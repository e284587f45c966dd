import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/common/FormTextField';
import type { TextFieldProps } from '../../../components/common/TextField';

/** Catches typing mistakes. The server's check is the strict one. */
const EMAIL_PATTERN = /^[^\s@,]+@([^\s@,.]+\.)+[^\s@,.]{2,}$/;

interface Props<Values extends FieldValues> extends Omit<TextFieldProps, 'label'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('signIn.email.label')}
      placeholder={t('signIn.email.placeholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      rules={{ validate: email => EMAIL_PATTERN.test(email.trim()) || t('signIn.email.invalid') }}
      {...props}
    />
  );
}

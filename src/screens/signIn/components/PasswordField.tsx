import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/common/FormTextField';
import { IconButton } from '../../../components/common/IconButton';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values, FieldPathByValue<Values, string>>>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          color="textMuted"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isVisible ? 'signIn.password.hide' : 'signIn.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

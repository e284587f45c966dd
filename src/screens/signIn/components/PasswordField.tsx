import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/common/FormField';
import { IconButton } from '../../../components/common/IconButton';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormField<Values, FieldPathByValue<Values, string>>>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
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

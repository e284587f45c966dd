import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestPasswordCode, useSetPassword } from '../../api/account';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/layout/Toast';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CodeEntry } from '../signIn/components/CodeEntry';
import { FormIntro } from '../signIn/components/FormIntro';
import { PasswordField } from '../signIn/components/PasswordField';
import { useAuthFailure } from '../signIn/hooks/useAuthFailure';

const PASSWORD_LENGTH = { min: 8, max: 256 };

/** Asks for the new password, then for the emailed code that confirms it. */
export function PasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, getValues, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const codeRequest = useRequestPasswordCode();
  const passwordChange = useSetPassword();
  const { notice, retryLabel } = useAuthFailure(codeRequest.error);
  const [isCodeSent, setIsCodeSent] = useState(false);
  useBackHandler(() => setIsCodeSent(false), isCodeSent);

  const requestCode = handleSubmit(() => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(undefined, { onSuccess: () => setIsCodeSent(true) });
  });

  async function savePassword(code: string): Promise<void> {
    await passwordChange.mutateAsync(
      { code, password: getValues('password') },
      { onSuccess: () => navigation.goBack() },
    );
    showToast({ message: t('settings.password.saved') });
  }

  if (isCodeSent) {
    return (
      <CodeEntry
        email={route.params.email}
        submitLabel={t('settings.password.save')}
        isSubmitting={passwordChange.isPending}
        onSubmit={savePassword}
        onResend={() => codeRequest.mutateAsync()}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={retryLabel ?? t('signIn.requestCode')}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      }
    >
      <FormIntro art="lock" title={t('settings.password.title')}>
        {t('settings.password.intro')}
      </FormIntro>
      <PasswordField
        control={control}
        name="password"
        label={t('settings.password.label')}
        hint={t('settings.password.hint', PASSWORD_LENGTH)}
        autoComplete="new-password"
        autoFocus
        rules={{
          validate: password =>
            password.length >= PASSWORD_LENGTH.min ||
            t('settings.password.tooShort', PASSWORD_LENGTH),
          maxLength: {
            value: PASSWORD_LENGTH.max,
            message: t('settings.password.tooLong', PASSWORD_LENGTH),
          },
        }}
        onSubmitEditing={() => requestCode()}
      />
      {notice && <Notice {...notice} />}
    </Screen>
  );
}

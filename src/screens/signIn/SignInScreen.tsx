import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestSignInCode } from '../../api/auth';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useStyles, type Theme } from '../../styles/theme';
import { EmailField } from './components/EmailField';
import { SignInHero } from './components/SignInHero';
import { useAuthFailure } from './hooks/useAuthFailure';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { control, getValues, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const codeRequest = useRequestSignInCode();
  const { fieldError, notice, retryLabel } = useAuthFailure(codeRequest.error);

  const requestCode = handleSubmit(values => {
    // The keyboard's Send key stays enabled, and a second code would invalidate the first.
    if (codeRequest.isPending) return;
    const email = values.email.trim();
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  });

  return (
    <Screen
      header={<View />}
      footer={
        <>
          {notice && <Notice {...notice} />}
          <EmailField
            control={control}
            name="email"
            error={fieldError}
            returnKeyType="send"
            onSubmitEditing={() => requestCode()}
            style={styles.field}
          />
          <Button
            label={retryLabel ?? t('signIn.requestCode')}
            isLoading={codeRequest.isPending}
            onPress={requestCode}
          />
          <Button
            variant="text"
            label={t('signIn.usePassword')}
            onPress={() => navigation.navigate('PasswordSignIn', getValues())}
          />
        </>
      }
    >
      <SignInHero />
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ field: { marginVertical: spacing.xs } });

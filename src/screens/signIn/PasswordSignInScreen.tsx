import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequestSignInCode, useSignIn } from '../../api/auth';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { schedulePaywallUnlessSubscribed } from '../paywall/paywallStore';
import { EmailField } from './components/EmailField';
import { FormIntro } from './components/FormIntro';
import { PasswordField } from './components/PasswordField';
import { useAuthFailure } from './hooks/useAuthFailure';

export function PasswordSignInScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useForm({ defaultValues: { email: route.params.email, password: '' } });
  const signIn = useSignIn(schedulePaywallUnlessSubscribed);
  const codeRequest = useRequestSignInCode();
  const { fieldError, notice, retryLabel } = useAuthFailure(signIn.error ?? codeRequest.error);

  const submitPassword = form.handleSubmit(({ email, password }) => {
    // The keyboard's Go key stays enabled, and each wrong password counts toward the lockout.
    if (signIn.isPending) return;
    codeRequest.reset();
    signIn.mutate({ email: email.trim(), password });
  });

  async function requestCode(): Promise<void> {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    signIn.reset();
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  }

  return (
    <Screen
      header={<Header />}
      footer={
        <>
          {notice && <Notice {...notice} />}
          <Button
            label={signIn.error && retryLabel ? retryLabel : t('signIn.submit')}
            isLoading={signIn.isPending}
            onPress={submitPassword}
          />
        </>
      }
    >
      <FormIntro art="ramen" title={t('signIn.password.title')}>
        {t('signIn.password.intro')}
      </FormIntro>
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"

        error={codeRequest.isError ? fieldError : undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('signIn.password.label')}
        autoComplete="current-password"

        rules={{ required: t('signIn.password.required') }}
        error={signIn.isError ? fieldError : undefined}
        onSubmitEditing={() => submitPassword()}
      />
      <Button
        variant="text"
        label={t('signIn.password.forgot')}
        isLoading={codeRequest.isPending}
        onPress={requestCode}
        style={styles.forgot}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ forgot: { alignSelf: 'flex-start', maxWidth: '100%' } });

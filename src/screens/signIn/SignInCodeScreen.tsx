import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestSignInCode, useSignIn } from '../../api/auth';
import { schedulePaywallUnlessSubscribed } from '../paywall/paywallStore';
import { CodeEntry } from './components/CodeEntry';

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const signIn = useSignIn(schedulePaywallUnlessSubscribed);
  const codeRequest = useRequestSignInCode();
  return (
    <CodeEntry
      email={email}
      submitLabel={t('signIn.submit')}
      isSubmitting={signIn.isPending}
      onSubmit={code => signIn.mutateAsync({ email, code })}
      onResend={() => codeRequest.mutateAsync(email)}
    />
  );
}

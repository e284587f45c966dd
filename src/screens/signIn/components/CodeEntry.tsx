import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorCode } from '../../../api/errors';
import { Button } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/FieldError';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useAuthFailure } from '../hooks/useAuthFailure';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { FormIntro } from './FormIntro';
import { ResendButton } from './ResendButton';

interface Props {
  email: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
  onBack?(): void;
}

/** The whole screen for a code that has just been sent to `email`. The last digit submits it. */
export function CodeEntry({
  email,
  submitLabel,
  isSubmitting,
  onSubmit,
  onResend,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<Error | null>(null);
  const { fieldError, notice, retryLabel } = useAuthFailure(error);
  const isComplete = code.length === CODE_LENGTH;

  function submitCode(completeCode: string): void {
    setError(null);
    onSubmit(completeCode).catch((failure: Error) => {
      setError(failure);
      if (getErrorCode(failure) === 'invalid_code') setCode('');
    });
  }

  function changeCode(newCode: string): void {
    if (isSubmitting || newCode === code) return;
    setCode(newCode);
    if (fieldError) setError(null);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  async function resendCode(): Promise<void> {
    setError(null);
    await onResend();
    setCode('');
  }

  return (
    <Screen
      header={<Header onBack={onBack} />}
      footer={
        <Button
          label={isComplete && retryLabel ? retryLabel : submitLabel}
          isLoading={isSubmitting}
          isDisabled={!isComplete}
          onPress={() => submitCode(code)}
        />
      }
    >
      <FormIntro art="envelope" title={t('signIn.code.title')}>
        {`${t('signIn.code.sentTo')}\n`}
        <Text style={styles.email}>{email}</Text>
      </FormIntro>
      <CodeInput code={code} isInvalid={Boolean(fieldError)} onChange={changeCode} />
      {fieldError ? <FieldError message={fieldError} /> : null}
      {notice && <Notice {...notice} />}
      <ResendButton onResend={resendCode} onError={setError} />
    </Screen>
  );
}

const styles = StyleSheet.create({ email: { fontWeight: '700' } });

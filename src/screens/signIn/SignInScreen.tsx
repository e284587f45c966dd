import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRequestSignInCode } from '../../api/auth';
import { ArtFan } from '../../components/art/ArtFan';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useStyles, type Theme } from '../../styles/theme';
import { EmailField } from './components/EmailField';
import { useAuthFailure } from './hooks/useAuthFailure';

/** The height that the headline, the form and the system bars need. The art takes the rest. */
const RESERVED_HEIGHT = 480;
const MAX_ART_HEIGHT = 230;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const navigation = useAppNavigation();
  const { control, getValues, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const codeRequest = useRequestSignInCode();
  const { fieldError, notice, retryLabel } = useAuthFailure(codeRequest.error);

  const requestCode = handleSubmit(values => {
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
      <View style={styles.hero}>
        <ArtFan height={Math.min(height - RESERVED_HEIGHT, MAX_ART_HEIGHT)} />
        <Text variant="section" color="accentText" isCentered style={styles.brand}>
          {t('signIn.brand')}
        </Text>
        <Text role="heading" variant="title" isCentered>
          {t('signIn.headline')}
        </Text>
        <Text color="textMuted" isCentered>
          {t('signIn.tagline')}
        </Text>
      </View>
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
    brand: { marginTop: spacing.lg },
    field: { marginBottom: spacing.xs },
  });

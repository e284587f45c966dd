import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { useStyles, type Theme } from '../../../styles/theme';
import { useSecondsUntil } from '../hooks/useSecondsUntil';

const RESEND_DELAY_MS = 30_000;

interface Props {
  onResend(): Promise<unknown>;
  onError(error: Error): void;
}

/** Counts down from its mount and from each resend, then offers to send a new code. */
export function ResendButton({ onResend, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const seconds = useSecondsUntil(sentAtMs + RESEND_DELAY_MS);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => setSentAtMs(Date.now()),
    onError,
  });
  return (
    <View style={styles.row}>
      <Text color="textMuted">
        {t(resend.isSuccess && seconds > 0 ? 'signIn.code.resent' : 'signIn.code.missing')}
      </Text>
      {seconds > 0 ? (
        <Text color="textMuted">{t('signIn.code.resendIn', { seconds })}</Text>
      ) : (
        <Button
          variant="text"
          label={t('signIn.code.resend')}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      )}
    </View>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: spacing.xs,
    },
  });

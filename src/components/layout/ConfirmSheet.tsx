import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useStyles, type Theme } from '../../styles/theme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to Cancel. */
  cancelLabel?: string;
  isLoading?: boolean;
  error?: unknown;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  error,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
        style={styles.confirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({ confirm: { marginTop: spacing.xs, backgroundColor: colors.dangerMuted } });

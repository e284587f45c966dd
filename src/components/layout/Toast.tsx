import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { getErrorMessage } from '../../api/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles, type Theme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const TOAST_DURATION_MS = 3_500;
export const ACTION_TOAST_DURATION_MS = 6_000;
const TAB_BAR_CLEARANCE = 68;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

const useToastStore = create<{ toast: Toast | null; footerHeight: number }>(() => ({
  toast: null,
  footerHeight: 0,
}));

/** Keeps toasts above the focused screen's footer, so that they cover none of its buttons. */
export function setToastClearance(footerHeight: number): void {
  useToastStore.setState({ footerHeight });
}

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { toast, footerHeight } = useToastStore();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const isLong = toast.action || toast.isError;
    const timer = setTimeout(hideToast, isLong ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  const marginBottom = Math.max(footerHeight, insets.bottom + TAB_BAR_CLEARANCE);
  return (
    // Always mounted, because it learns of an open keyboard only from events.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, styles.host]}
    >
      {toast && <ToastCard {...toast} marginBottom={marginBottom} />}
    </KeyboardAvoidingView>
  );
}

function ToastCard({
  message,
  isError,
  action,
  marginBottom,
}: Toast & { marginBottom: number }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="status" style={[styles.toast, { marginBottom }]}>
      <View style={styles.content}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="accent" />
        <Text variant="chip" color="onNavy" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="rowTitle" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, sizes, spacing }: Theme) =>
  StyleSheet.create({
    host: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
    toast: {
      marginHorizontal: spacing.lg,
      minHeight: sizes.control,
      flexDirection: 'row',
      borderRadius: radii.control,
      backgroundColor: colors.navy,
      boxShadow: shadows.floating,
      pointerEvents: 'box-none',
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      pointerEvents: 'none',
    },
    message: { flex: 1 },
    action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  });

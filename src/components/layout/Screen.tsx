import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme, type Theme } from '../../styles/theme';
import { InsideTabsContext } from './InsideTabsContext';
import { ScreenFooter } from './ScreenFooter';
import { SyncBanner } from './SyncBanner';
import { useRefreshControl } from './useRefreshControl';

interface Props {
  /** A `Header` or a `TabHeader`. Without one, the content starts under the status bar. */
  header?: ReactNode;
  /** The primary action, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the content scrolls itself (a FlashList, a map). It then sets its own margins. */
  isScrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, scrolling and the offline banner. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: Props): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(InsideTabsContext) ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    // Android does not resize an edge-to-edge window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header ? (
        <View style={{ paddingTop: insets.top }}>
          {header}
          <SyncBanner />
        </View>
      ) : null}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            !footer && { paddingBottom: bottomInset + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer ? <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
    scrollContent: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  });

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useStyles, useTheme, type Theme } from '../../styles/theme';
import { Text } from '../common/Text';
import { InsideSheetContext, useSheetRegistration } from './SheetHost';
import { SheetBackground, SheetHandle } from './SheetParts';
import { hideToast } from './Toast';

const BACKDROP_OPACITY = 0.5;
const SLIDE_ANIMATION = { duration: 240 };

interface Props {
  title: string;
  /** Called when the user has dismissed the sheet. The caller then stops rendering it. */
  onClose(): void;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. It fits its content and scrolls beyond that. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // The portal renders outside the navigator, so the screen's navigation is passed along.
  const navigation = useContext(NavigationContext);
  const backdropOpacity = useSharedValue(0);
  const backdropFade = useAnimatedStyle(
    () => ({ opacity: backdropOpacity.value }),
    [backdropOpacity],
  );
  const fadeBackdrop = useCallback(
    (isVisible: boolean) =>
      backdropOpacity.set(withTiming(isVisible ? BACKDROP_OPACITY : 0, SLIDE_ANIMATION)),
    [backdropOpacity],
  );
  useEffect(() => fadeBackdrop(true), [fadeBackdrop]);

  const dismissSheet = (): void => {
    Keyboard.dismiss();
    sheetRef.current?.close();
  };
  useBackHandler(dismissSheet);
  useSheetRegistration();
  useEffect(() => {
    // The keyboard or the toast of the screen underneath would cover the sheet.
    Keyboard.dismiss();
    hideToast();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropFade]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={dismissSheet}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onAnimate={(_fromIndex, toIndex) => fadeBackdrop(toIndex >= 0)}
          animationConfigs={SLIDE_ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.sm}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
              <Text role="heading" variant="section">
                {title}
              </Text>
              <NavigationContext value={navigation}>
                <InsideSheetContext value>{children}</InsideSheetContext>
              </NavigationContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
  });

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useStyles, useTheme, type Theme } from '../../styles/theme';
import { InsideSheetContext } from '../layout/SheetHost';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

const MAX_MULTILINE_HEIGHT = 220;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isAtMaxHeight, setIsAtMaxHeight] = useState(false);
  // A sheet rises above the keyboard only for the library's own input.
  const Input = useContext(InsideSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <Input
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS moves a multiline input above the keyboard only while it does not scroll itself.
          scrollEnabled={isAtMaxHeight || !inputProps.multiline}
          onLayout={({ nativeEvent }) =>
            setIsAtMaxHeight(Math.round(nativeEvent.layout.height) >= MAX_MULTILINE_HEIGHT)
          }
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing, typography }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    field: {
      minHeight: sizes.control,
      paddingLeft: 14,
      paddingRight: spacing.sm,
      borderRadius: radii.control,
      borderWidth: 1.5,
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.text,
      fontSize: typography.body.fontSize,
    },
    multilineInput: { minHeight: 88, maxHeight: MAX_MULTILINE_HEIGHT, textAlignVertical: 'top' },
  });

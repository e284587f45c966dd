import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Text } from '../../../components/common/Text';
import { useStyles, useTheme, type Theme } from '../../../styles/theme';

export const CODE_LENGTH = 6;
const NON_DIGIT_PATTERN = /\D/g;

interface Props {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

export function CodeInput({ code, isInvalid, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <CodeField
      autoFocus
      aria-label={t('signIn.code.label')}
      value={code}
      cellCount={CODE_LENGTH}
      // The library's default would truncate a pasted "123 456" before its space is removed.
      maxLength={undefined}
      onChangeText={text => onChange(text.replace(NON_DIGIT_PATTERN, '').slice(0, CODE_LENGTH))}
      inputMode="numeric"
      autoComplete="one-time-code"
      keyboardAppearance={scheme}
      rootStyle={styles.cells}
      textInputStyle={styles.hiddenInput}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[styles.cell, isFocused && styles.focused, isInvalid && styles.invalid]}
        >
          <Text variant="section">{symbol}</Text>
        </View>
      )}
    />
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    cells: { gap: spacing.sm },
    // The library's input is only nearly transparent.
    hiddenInput: { color: colors.background },
    cell: {
      flex: 1,
      minHeight: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.small,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
  });

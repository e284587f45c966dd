import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { MAX_FONT_SCALE } from '../../../components/common/Text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useStyles, useTheme, type Theme } from '../../../styles/theme';

const MAX_QUERY_LENGTH = 100;
const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 375;

interface Props {
  query: string;
  onChangeQuery(query: string): void;
  onSubmit(): void;
}

export function MapSearchBar({ query, onChangeQuery, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LONG_PLACEHOLDER;
  return (
    <View style={styles.bar}>
      <Icon name="search" />
      <TextInput
        aria-label={t('map.search')}
        placeholder={t(isNarrow ? 'lists.detail.searchAll' : 'map.search')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {query ? (
        <IconButton
          icon="close"
          accessibilityLabel={t('map.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      ) : (
        <IconButton
          icon="person-outline"
          accessibilityLabel={t('map.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, sizes, spacing, typography }: Theme) =>
  StyleSheet.create({
    bar: {
      minHeight: sizes.control,
      marginHorizontal: spacing.lg,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.control,
      padding: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });

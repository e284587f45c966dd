import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../../api/schema';
import { IconButton } from '../../../components/common/IconButton';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useStyles, useTheme, type Theme } from '../../../styles/theme';

interface Props {
  place: Place;
  /** True once the map has scrolled away and text passes under the toolbar. */
  isOpaque: boolean;
  onDelete(): void;
}

export function PlaceToolbar({ place, isOpaque, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const variant = isOpaque ? 'muted' : 'floating';
  return (
    <View
      style={[styles.toolbar, isOpaque && styles.opaque, { paddingTop: insets.top + spacing.sm }]}
    >
      <IconButton
        variant={variant}
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
        style={styles.backButton}
      />
      <IconButton
        variant={variant}
        icon="create-outline"
        accessibilityLabel={t('place.edit.title')}
        onPress={() => navigation.navigate('EditPlace', { placeId: place.id })}
      />
      <IconButton
        variant={variant}
        icon="trash-outline"
        accessibilityLabel={t('place.delete')}
        onPress={onDelete}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    toolbar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
      flexDirection: 'row',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    opaque: { backgroundColor: colors.background, pointerEvents: 'auto' },
    backButton: { marginRight: 'auto' },
  });

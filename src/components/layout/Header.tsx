import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface HeaderProps {
  title?: string;
  /** `close` is for a screen that slides up from the bottom. */
  backIcon?: 'back' | 'close';
  /** Defaults to going back in the stack. */
  onBack?(): void;
  action?: ReactNode;
}

/** The header of a stack screen. */
export function Header({ title, backIcon = 'back', onBack, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={t(`common.${backIcon}`)}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="rowTitle" isCentered numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    title: { flex: 1 },
    action: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
  });

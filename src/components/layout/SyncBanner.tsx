import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQueuedWrites } from '../../api/writeHooks';
import { useIsSignedIn } from '../../auth/SessionContext';
import { useIsOnline } from '../../offline/connectivity';
import { useStyles, type Theme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RefusedWritesSheet } from './RefusedWritesSheet';

/** The slim banners over cached content: offline, and writes that the server refused. */
export function SyncBanner(): ReactElement | null {
  return useIsSignedIn() ? (
    <>
      <OfflineBanner />
      <RefusedWritesBanner />
    </>
  ) : null;
}

function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const count = useQueuedWrites().filter(entry => entry.state === 'pending').length;
  if (isOnline) return null;
  return (
    <View role="status" style={[styles.banner, styles.offline]}>
      <Icon name="cloud-offline-outline" size={15} color="warning" />
      <Text variant="badge" color="warning" style={styles.label}>
        {count > 0 ? t('sync.offlineWithChanges', { count }) : t('sync.offline')}
      </Text>
    </View>
  );
}

function RefusedWritesBanner(): ReactElement | null {
  const refusedWrites = useQueuedWrites().filter(entry => entry.state === 'refused');
  return refusedWrites.length > 0 ? <RefusedWritesButton count={refusedWrites.length} /> : null;
}

function RefusedWritesButton({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('sync.refused', { count });
  return (
    <>
      <Touchable
        accessibilityLabel={label}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.banner, styles.refused]}
      >
        <Icon name="alert-circle" size={15} color="danger" />
        <Text variant="badge" color="danger" style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-forward" size={14} color="danger" />
      </Touchable>
      {isSheetOpen && <RefusedWritesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    banner: {
      marginHorizontal: spacing.lg,
      marginBottom: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radii.small,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    offline: { backgroundColor: colors.warningMuted },
    refused: { minHeight: sizes.touchTarget, backgroundColor: colors.dangerMuted },
    label: { flexShrink: 1 },
  });

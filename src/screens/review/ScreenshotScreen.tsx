import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFileRequest } from '../../api/files';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../styles/tokens';

export function ScreenshotScreen({ route }: StaticScreenProps<{ fileKey: string }>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { RemoteImage } = useServices();
  const getFileRequest = useFileRequest();
  const [hasFailed, setHasFailed] = useState(false);
  const title = t('inbox.origins.screenshot');
  return (
    <Screen header={<Header title={title} />} isScrollable={false}>
      <View style={[styles.frame, { marginBottom: insets.bottom }]}>
        {hasFailed ? (
          <EmptyState
            art="cloud"
            message={t('review.screenshotFailed')}
            action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
          />
        ) : (
          <RemoteImage
            {...getFileRequest(route.params.fileKey)}
            resizeMode="contain"
            accessibilityLabel={title}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, marginTop: spacing.sm } });

import { ImageZoom } from '@likashefqet/react-native-image-zoom';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UNPERSISTED_QUERY_OPTIONS } from '../../../api/queryClient';
import type { TripDocument } from '../../../api/schema';
import { EmptyState } from '../../../components/common/EmptyState';
import { isPdf } from '../../../offline/documents/documentFiles';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, type Theme } from '../../../styles/theme';

interface Props {
  document: TripDocument;
  localPath: string;
}

export function DocumentFileView({ document, localPath }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { fileStorage, PdfView } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const { data: uri, isError } = useQuery({
    ...UNPERSISTED_QUERY_OPTIONS,
    queryKey: ['fileUri', localPath],
    queryFn: () => fileStorage.getUri(localPath),
    staleTime: 'static',
  });

  if (isUnreadable || isError) {
    return (
      <EmptyState
        art="ticket"
        title={t('trips.document.unreadableTitle')}
        message={t('trips.document.unreadableMessage')}
      />
    );
  }
  if (!uri) return null;
  return (
    <View style={[styles.viewer, { paddingBottom: insets.bottom }]}>
      {isPdf(document) ? (
        <PdfView uri={uri} onError={() => setIsUnreadable(true)} style={styles.viewer} />
      ) : (
        <ImageZoom
          isDoubleTapEnabled
          accessible
          accessibilityLabel={document.name}
          uri={uri}
          resizeMode="contain"
          onError={() => setIsUnreadable(true)}
          style={styles.viewer}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUploadProgress } from '../../../api/writeHooks';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Row } from '../../../components/common/Row';
import { useFormatters } from '../../../i18n/formatters';
import { isPdf } from '../../../offline/documents/documentFiles';
import type { DocumentState } from '../../../offline/documents/useDocumentStates';
import { joinDetails } from '../../../places/describePlace';
import { useTheme } from '../../../styles/theme';

const ICONS_BY_STATUS = {
  stored: { name: 'checkmark-circle', color: 'success' },
  upload_pending: { name: 'cloud-upload-outline', color: 'textMuted' },
  download_failed: { name: 'alert-circle', color: 'danger' },
  missing: { name: 'cloud-download-outline', color: 'textMuted' },
} as const;

interface Props {
  state: DocumentState;
  onPress(): void;
}

export function DocumentRow({ state: { document, status }, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFileSize } = useFormatters();
  const uploadFraction = useUploadProgress(document.id);
  const isUploading = uploadFraction !== null;
  const isBusy = status === 'verifying' || status === 'downloading';

  return (
    <Row
      title={document.name}
      subtitle={joinDetails(
        formatFileSize(document.sizeBytes),
        t(`trips.document.status.${isUploading ? 'uploading' : status}`),
      )}
      leading={<IconTile icon={isPdf(document) ? 'document-text-outline' : 'image-outline'} />}
      trailing={
        isBusy ? (
          <ActivityIndicator color={colors.textMuted} aria-hidden />
        ) : (
          <Icon {...ICONS_BY_STATUS[status]} />
        )
      }
      onPress={onPress}
    >
      {isUploading && (
        <ProgressBar
          fraction={uploadFraction}
          accessibilityLabel={t('trips.document.uploading', { name: document.name })}
        />
      )}
    </Row>
  );
}

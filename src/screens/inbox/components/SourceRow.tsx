import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Source } from '../../../api/schema';
import { useRetrySource } from '../../../api/sources/sourceQueries';
import { isWaitingForUser } from '../../../api/sources/sourceStatus';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Row';
import { showErrorToast } from '../../../components/layout/Toast';
import { useFormatters } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { joinDetails } from '../../../places/describePlace';
import { spacing } from '../../../styles/tokens';
import { useSourceBadge } from '../hooks/useSourceBadge';
import { getSourceOrigin, getSourceTitle } from '../sourceText';
import { SourceThumbnail } from './SourceThumbnail';

export function SourceRow({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useAppNavigation();
  const retry = useRetrySource();
  const badge = useSourceBadge(source);
  const title = getSourceTitle(source);
  const age = formatAge(source.createdAt);
  // The fallback title already names the origin.
  const subtitle = source.title ? joinDetails(getSourceOrigin(source), age) : upperFirst(age);

  const retrySource = (): void =>
    retry.mutate(source.id, {
      onError: showErrorToast,
    });

  return (
    <Row
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${badge.label}, ${subtitle}`}
      leading={<SourceThumbnail source={source} style={styles.thumbnail} />}
      hasChevron={isWaitingForUser(source)}
      onPress={() => navigation.navigate('Review', { sourceId: source.id })}
      actions={
        source.canRetry && (
          <Button
            variant="text"
            label={t('common.retry')}
            accessibilityLabel={t('inbox.retryLabel', { title })}
            isDisabled={retry.isPending}
            onPress={retrySource}
            style={styles.retry}
          />
        )
      }
    >
      <Badge {...badge} />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 72 },
  retry: { marginLeft: spacing.sm },
});

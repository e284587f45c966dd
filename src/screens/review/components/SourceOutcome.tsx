import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Source } from '../../../api/schema';
import { isInProgress } from '../../../api/sources/sourceStatus';
import { Thumbnail } from '../../../components/art/Thumbnail';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { Screen } from '../../../components/layout/Screen';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { radii, spacing } from '../../../styles/tokens';
import { useSourceBadge } from '../../inbox/hooks/useSourceBadge';
import { useSourceBlocker } from '../../inbox/hooks/useSourceBlocker';
import { getSourceOrigin, getSourceTitle } from '../../inbox/sourceText';
import { CoverageNotice } from '../../venueSearch/components/CoverageNotice';
import { AddScreenshotButton } from './AddScreenshotButton';
import { ClueList } from './ClueList';
import { ReviewHeader } from './ReviewHeader';
import { SavedPlaces } from './SavedPlaces';
import { SourceActions } from './SourceActions';

function useExplanation(source: Source): string {
  const { t } = useTranslation();
  const blocker = useSourceBlocker(source);
  const { status, step, errorCode, mentions, suggestedName } = source;
  if (step === 'waiting_to_retry') return t('review.explanations.waitingToRetry');
  if (isInProgress(source)) return t(`review.explanations.${blocker ?? 'inProgress'}`);
  if (status === 'failed') return t(`review.explanations.${errorCode ?? 'processing_failed'}`);
  if (status === 'saved') return t('review.explanations.saved');
  if (mentions.length > 0) return t('review.explanations.discarded');
  return suggestedName
    ? t('review.explanations.notListed', { name: suggestedName })
    : t('review.explanations.noPlace');
}

/** Review when there is nothing to confirm: in progress, failed, no place, or already saved. */
export function SourceOutcome({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const badge = useSourceBadge(source);
  const explanation = useExplanation(source);
  useAnnouncement(badge.label);
  const { caption, transcript, ocrText } = source.clues;
  return (
    <Screen
      header={<ReviewHeader source={source} title={getSourceOrigin(source)} />}
      footer={<SourceActions source={source} />}
    >
      <View style={styles.summary}>
        <Thumbnail
          fileKey={source.thumbnailKey}
          art={source.status === 'failed' ? 'cloud' : 'magnifier'}
          style={styles.thumbnail}
        />
        <Text role="heading" variant="section" isCentered numberOfLines={3}>
          {getSourceTitle(source)}
        </Text>
        <Badge {...badge} />
        <Text color="textMuted" isCentered>
          {explanation}
        </Text>
        {(source.status === 'failed' || source.step === 'waiting_to_retry') && (
          <AddScreenshotButton />
        )}
      </View>
      {source.status === 'no_place' && <CoverageNotice area={source.area} />}
      <SavedPlaces placeIds={source.placeIds} />
      {caption || transcript || ocrText ? (
        <Section title={t('review.clues')}>
          <Card style={styles.clues}>
            <ClueList source={source} isExcerpt={false} />
          </Card>
        </Section>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  thumbnail: { width: 112, height: 160, marginBottom: spacing.sm, borderRadius: radii.card },
  clues: { paddingVertical: spacing.md },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Source } from '../../../api/schema';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Row';
import { Touchable } from '../../../components/common/Touchable';
import { Sheet } from '../../../components/layout/Sheet';
import { joinDetails } from '../../../places/describePlace';
import { radii, spacing } from '../../../styles/tokens';
import { SourceThumbnail } from '../../inbox/components/SourceThumbnail';
import { getSourceOrigin, getSourceTitle } from '../../inbox/sourceText';
import { ClueList } from './ClueList';

interface Props {
  source: Source;
  /** One row with the title, instead of the large thumbnail with excerpts. */
  isCompact?: boolean;
}

/** The top of Review: what the user shared. It opens the whole clues in a sheet. */
export function SourceSummary({ source, isCompact = false }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      {isCompact ? (
        <Row
          title={getSourceTitle(source)}
          subtitle={joinDetails(getSourceOrigin(source), source.area?.name)}
          leading={<SourceThumbnail source={source} style={styles.smallThumbnail} />}
          actions={<Button variant="text" label={t('review.clues')} onPress={openSheet} />}
          style={styles.compactRow}
        />
      ) : (
        <Touchable
          accessibilityLabel={t('review.showClues')}
          onPress={openSheet}
          style={styles.summary}
        >
          <SourceThumbnail source={source} style={styles.largeThumbnail} />
          <View style={styles.clues}>
            <ClueList source={source} isExcerpt />
          </View>
        </Touchable>
      )}
      {isSheetOpen && (
        <Sheet title={t('review.clues')} onClose={closeSheet}>
          <ClueList source={source} isExcerpt={false} />
          <Button variant="secondary" label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactRow: { gap: spacing.md, marginVertical: -spacing.sm },
  smallThumbnail: { width: 48, height: 62, borderRadius: radii.small },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  largeThumbnail: { width: '31%', height: 'auto', aspectRatio: 0.66, borderRadius: radii.card },
  clues: { flex: 1 },
});

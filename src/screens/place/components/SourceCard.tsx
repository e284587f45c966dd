import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LinkedSource, Place } from '../../../api/schema';
import { Thumbnail } from '../../../components/art/Thumbnail';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { getPlaceThumbnail } from '../../../places/describePlace';
import { getSourceTitle } from '../../inbox/sourceText';
import { useOpenOriginal } from '../../review/hooks/useOpenOriginal';

export function SourceCard({
  place,
  source,
}: {
  place: Place;
  source: LinkedSource;
}): ReactElement {
  const { t } = useTranslation();
  const openOriginal = useOpenOriginal();
  const isVideo = source.kind === 'video_link';
  return (
    <Card style={styles.card}>
      <Row
        title={t(isVideo ? 'place.watchOriginal' : 'place.viewScreenshot')}
        subtitle={getSourceTitle(source)}
        leading={
          <Thumbnail
            {...getPlaceThumbnail({ ...place, sources: [source] })}
            style={styles.thumbnail}
          />
        }
        trailing={
          isVideo ? <Icon name="play-circle" size={34} /> : <Icon name="expand-outline" size={22} />
        }
        onPress={() => openOriginal(source)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 10, paddingVertical: 2 },
  thumbnail: { width: 56, height: 74 },
});

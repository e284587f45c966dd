import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../api/schema';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/common/Row';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatOpeningHours } from '../../../places/describePlace';

const URL_DECORATION_PATTERN = /^https?:\/\/(www\.)?|\/$/g;

/** The opening hours and the website, where the index has them. */
export function VenueFacts({
  place: { openingHours, website },
}: {
  place: Place;
}): ReactElement | null {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  if (!openingHours && !website) return null;
  return (
    <Section title={t('place.about')}>
      <Card>
        {openingHours ? (
          <Row
            title={t('place.openingHours')}
            leading={<IconTile icon="time-outline" tone="neutral" />}
          >
            <Text variant="secondary" color="textMuted">
              {formatOpeningHours(openingHours)}
            </Text>
          </Row>
        ) : null}
        {website ? (
          <Row
            title={t('place.website')}
            subtitle={website.replace(URL_DECORATION_PATTERN, '')}
            leading={<IconTile icon="globe-outline" tone="neutral" />}
            trailing={<Icon name="open-outline" size={18} color="textMuted" />}
            onPress={() => openUrl(website)}
          />
        ) : null}
      </Card>
    </Section>
  );
}

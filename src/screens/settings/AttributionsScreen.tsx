import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttributions } from '../../api/attributions';
import type { Attribution } from '../../api/schema';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { SectionLoadingState } from '../../components/common/SectionLoadingState';
import { SkeletonRows } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useOpenUrl } from '../../hooks/useOpenUrl';

const ART_ATTRIBUTIONS: Attribution[] = [
  { text: 'Fluent Emoji © Microsoft (MIT)', url: 'https://github.com/microsoft/fluentui-emoji' },
  { text: 'Ionicons © Ionic (MIT)', url: 'https://ionic.io/ionicons' },
];

export function AttributionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAttributions();
  return (
    <Screen header={<Header title={t('settings.attributions.title')} />}>
      <Text color="textMuted">{t('settings.attributions.intro')}</Text>
      <Section title={t('settings.attributions.places')}>
        {query.data ? (
          <AttributionList attributions={query.data} />
        ) : (
          <SectionLoadingState query={query} skeleton={<SkeletonRows rowCount={2} />} />
        )}
      </Section>
      <Section title={t('settings.attributions.art')}>
        <AttributionList attributions={ART_ATTRIBUTIONS} />
      </Section>
    </Screen>
  );
}

function AttributionList({ attributions }: { attributions: Attribution[] }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Card>
      {attributions.map(({ text, url }) =>
        url ? (
          <Row
            key={text}
            title={text}
            trailing={<Icon name="open-outline" size={18} color="textMuted" />}
            onPress={() => openUrl(url)}
          />
        ) : (
          <Row key={text} title={text} />
        ),
      )}
    </Card>
  );
}

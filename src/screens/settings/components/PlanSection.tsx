import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../../api/schema';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/common/Row';
import { Section } from '../../../components/common/Section';
import { useFormatters } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { QuotaCard } from '../../inbox/components/QuotaCard';
import { RestoreButton } from '../../paywall/components/RestoreButton';

export function PlanSection({ account }: { account: Account }): ReactElement {
  const { planTier, planExpiresAt, hasActivePlan } = account;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();

  function describeStatus(): string {
    if (!planExpiresAt) return t('settings.plan.noneHint');
    const date = formatDate(planExpiresAt, { year: 'numeric', month: 'short', day: 'numeric' });
    return t(hasActivePlan ? 'settings.plan.activeUntil' : 'settings.plan.endedOn', { date });
  }

  return (
    <Section title={t('settings.plan.title')} action={<RestoreButton />}>
      <Card>
        <Row
          leading={<IconTile icon="sparkles" tone={hasActivePlan ? 'accent' : 'neutral'} />}
          title={t(`settings.plan.names.${planTier}`)}
          subtitle={describeStatus()}
          hasChevron
          onPress={() => navigation.navigate('Paywall')}
        />
      </Card>
      {planTier !== 'none' && <QuotaCard />}
    </Section>
  );
}

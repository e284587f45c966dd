import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { LoadingState } from '../../components/common/LoadingState';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { SkeletonRows } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useLanguagePreference } from '../../i18n/language';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import { AccountSummary } from './components/AccountSummary';
import { PlanSection } from './components/PlanSection';
import { SignOutSheet } from './components/SignOutSheet';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const navigation = useAppNavigation();
  const accountQuery = useAccount();
  const languagePreference = useLanguagePreference();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const account = accountQuery.data;
  return (
    <Screen header={<Header title={t('settings.title')} />} onRefresh={accountQuery.refetch}>
      {account ? (
        <>
          <AccountSummary email={account.email} />
          <PlanSection account={account} />
        </>
      ) : (
        <LoadingState query={accountQuery} skeleton={<SkeletonRows rowCount={3} />} />
      )}
      <Section title={t('settings.sections.app')}>
        <Card>
          <Row
            leading={<IconTile icon="language-outline" />}
            title={t('settings.language.title')}
            subtitle={t(`settings.language.names.${languagePreference}`)}
            hasChevron
            onPress={() => navigation.navigate('Language')}
          />
          <Row
            leading={<IconTile icon="chatbubbles-outline" />}
            title={t('settings.assistant.title')}
            subtitle={t('settings.assistant.subtitle')}
            hasChevron
            onPress={() => navigation.navigate('ConnectAssistant')}
          />
          <Row
            leading={<IconTile icon="ribbon-outline" />}
            title={t('settings.attributions.title')}
            subtitle={t('settings.attributions.subtitle')}
            hasChevron
            onPress={() => navigation.navigate('Attributions')}
          />
        </Card>
      </Section>
      <Section title={t('settings.sections.account')}>
        <Card>
          {account && (
            <Row
              leading={<IconTile icon="key-outline" tone="neutral" />}
              title={t(account.hasPassword ? 'settings.password.change' : 'settings.password.set')}
              hasChevron
              onPress={() => navigation.navigate('Password', { email: account.email })}
            />
          )}
          <Row
            leading={<IconTile icon="log-out-outline" tone="neutral" />}
            title={t('settings.signOut.label')}
            onPress={() => setIsSigningOut(true)}
          />
          <Row
            leading={<IconTile icon="trash-outline" tone="danger" />}
            title={t('settings.deleteAccount.label')}
            titleColor="danger"
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </Section>
      <Text variant="secondary" color="textMuted" isCentered>
        {t('settings.version', { version: appVersion })}
      </Text>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

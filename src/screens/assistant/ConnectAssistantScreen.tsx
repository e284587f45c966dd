import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssistantConnections } from '../../api/assistantConnections';
import { Button } from '../../components/common/Button';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/layout/Toast';
import { useServices } from '../../services/ServicesContext';
import { AssistantIntroduction } from './components/AssistantIntroduction';
import { ConnectionAddress } from './components/ConnectionAddress';
import { ConnectionList } from './components/ConnectionList';
import { ConnectionSteps } from './components/ConnectionSteps';

export function ConnectAssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const query = useAssistantConnections();
  const header = <Header title={t('assistant.title')} />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <LoadingState query={query} />
      </Screen>
    );
  }

  const { mcpUrl, connections } = query.data;

  async function copyAddress(): Promise<void> {
    await clipboard.writeText(mcpUrl);
    showToast({ message: t('assistant.copied') });
  }

  return (
    <Screen
      header={header}
      footer={<Button icon="copy-outline" label={t('assistant.copy')} onPress={copyAddress} />}
      onRefresh={query.refetch}
    >
      {connections.length > 0 ? (
        <ConnectionList connections={connections} />
      ) : (
        <AssistantIntroduction />
      )}
      <ConnectionAddress url={mcpUrl} />
      <ConnectionSteps />
      <Notice icon="lock-closed-outline" message={t('assistant.privacy')} />
    </Screen>
  );
}

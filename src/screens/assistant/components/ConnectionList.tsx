import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDisconnectAssistant } from '../../../api/assistantConnections';
import type { AssistantConnection } from '../../../api/schema';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Row';
import { Section } from '../../../components/common/Section';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';
import { showToast } from '../../../components/layout/Toast';
import { useFormatters } from '../../../i18n/formatters';
import { spacing } from '../../../styles/tokens';

export function ConnectionList({
  connections,
}: {
  connections: AssistantConnection[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('assistant.connections.title')}>
      {connections.map(connection => (
        <ConnectionCard key={connection.id} connection={connection} />
      ))}
    </Section>
  );
}

function ConnectionCard({ connection }: { connection: AssistantConnection }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, clientName: name, redirectHost, lastUsedAt } = connection;
  const disconnection = useDisconnectAssistant(() =>
    showToast({ message: t('assistant.connections.disconnected', { name }) }),
  );

  function closeSheet(): void {
    setIsConfirming(false);
    disconnection.reset();
  }

  return (
    <Card>
      <Row
        title={name}
        subtitle={redirectHost}
        style={styles.row}
        actions={
          <Chip
            label={t('assistant.connections.disconnect')}
            accessibilityLabel={t('assistant.connections.disconnectLabel', { name })}
            color="danger"
            onPress={() => setIsConfirming(true)}
          />
        }
      >
        {lastUsedAt ? (
          <Badge
            tone="success"
            label={t('assistant.connections.lastUsed', { age: formatAge(lastUsedAt) })}
          />
        ) : (
          <Badge tone="neutral" label={t('assistant.connections.neverUsed')} />
        )}
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title={t('assistant.connections.confirmTitle', { name })}
          message={t('assistant.connections.confirmMessage')}
          confirmLabel={t('assistant.connections.disconnect')}
          isLoading={disconnection.isPending}
          error={disconnection.error}
          onConfirm={() => disconnection.mutate(id)}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm } });

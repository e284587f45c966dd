import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Text } from '../../../components/common/Text';
import { spacing } from '../../../styles/tokens';
import { StopNumber } from '../../trips/components/StopNumber';

const CLIENTS = ['claude', 'chatGpt', 'other'] as const;

type Client = (typeof CLIENTS)[number];

export function ConnectionSteps(): ReactElement {
  const { t } = useTranslation();
  const [client, setClient] = useState<Client>('claude');
  const steps = [
    t(`assistant.steps.${client}.open`),
    t(`assistant.steps.${client}.add`),
    t('assistant.steps.signIn'),
    t('assistant.steps.ask'),
  ];

  return (
    <Section title={t('assistant.stepsTitle')}>
      <SegmentedControl<Client>
        segments={CLIENTS.map(value => ({ value, label: t(`assistant.clients.${value}`) }))}
        value={client}
        onChange={setClient}
      />
      <Card style={styles.card}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <StopNumber number={index + 1} />
            <Text style={styles.text}>{step}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

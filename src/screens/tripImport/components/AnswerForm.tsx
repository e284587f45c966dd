import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getErrorBody, getErrorMessage } from '../../../api/errors';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/common/Row';
import { Section } from '../../../components/common/Section';
import { TextField } from '../../../components/common/TextField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import type { tripImport } from '../../../i18n/en/tripImport';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useServices } from '../../../services/ServicesContext';
import { PromptStep } from './PromptStep';
import { StepHeading } from './StepHeading';

interface Props {
  text: string;
  isLoading: boolean;
  error: Error | null;
  onChangeText(text: string): void;
  onSubmit(): void;
}

function describePreviewError(error: Error, t: TFunction): string {
  const body = getErrorBody(error);
  if (body?.code !== 'unreadable_itinerary') return getErrorMessage(error);
  const reason = body.reason as keyof typeof tripImport.unreadable;
  return t([`tripImport.unreadable.${reason}`, 'errors.unreadable_itinerary']);
}

export function AnswerForm({
  text,
  isLoading,
  error,
  onChangeText,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const navigation = useAppNavigation();
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const isEmpty = text.trim() === '';

  function submitAnswer(): void {
    Keyboard.dismiss();
    setWasSubmittedEmpty(isEmpty);
    if (!isEmpty) onSubmit();
  }

  const fieldAction = isEmpty ? (
    <Button
      variant="text"
      label={t('tripImport.answer.paste')}
      onPress={() => clipboard.readText().then(onChangeText)}
    />
  ) : (
    <Button variant="text" label={t('tripImport.answer.clear')} onPress={() => onChangeText('')} />
  );
  // The error is in the footer because a long answer pushes the field's end out of view.
  const footer = (
    <>
      {error && <Notice tone="danger" message={describePreviewError(error, t)} />}
      <Button label={t('tripImport.answer.submit')} isLoading={isLoading} onPress={submitAnswer} />
    </>
  );

  return (
    <Screen header={<Header title={t('tripImport.title')} />} footer={footer}>
      <PromptStep />
      <StepHeading
        art="luggage"
        title={t('tripImport.answer.title')}
        description={t('tripImport.answer.description')}
      />
      <Section title={t('tripImport.answer.label')} action={fieldAction}>
        <TextField
          label={t('tripImport.answer.label')}
          isLabelHidden
          placeholder={t('tripImport.answer.placeholder')}
          value={text}
          onChangeText={onChangeText}
          error={wasSubmittedEmpty && isEmpty ? t('tripImport.answer.required') : undefined}
          multiline
          numberOfLines={6}
          autoCorrect={false}
          spellCheck={false}
        />
      </Section>
      <Card>
        <Row
          title={t('tripImport.connect.title')}
          subtitle={t('tripImport.connect.description')}
          leading={<IconTile icon="link-outline" />}
          hasChevron
          onPress={() => navigation.navigate('ConnectAssistant')}
        />
      </Card>
    </Screen>
  );
}

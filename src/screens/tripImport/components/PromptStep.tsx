import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFetchPrompt } from '../../../api/itineraries';
import { Button } from '../../../components/common/Button';
import { showErrorToast, showToast } from '../../../components/layout/Toast';
import { useServices } from '../../../services/ServicesContext';
import { PromptListRow } from './PromptListRow';
import { StepHeading } from './StepHeading';

export function PromptStep(): ReactElement {
  const { t, i18n } = useTranslation();
  const { clipboard } = useServices();
  const fetchPrompt = useFetchPrompt();
  const [listId, setListId] = useState<string>();
  const { mutate: copyPrompt, isPending } = useMutation({
    mutationFn: async () =>
      clipboard.writeText(await fetchPrompt({ language: i18n.language, listId })),
    onSuccess: () => showToast({ message: t('tripImport.prompt.copied') }),
    onError: showErrorToast,
  });

  return (
    <>
      <StepHeading
        art="sparkles"
        title={t('tripImport.prompt.title')}
        description={t('tripImport.prompt.description')}
      />
      <PromptListRow listId={listId} onChange={setListId} />
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('tripImport.prompt.copy')}
        isLoading={isPending}
        onPress={copyPrompt}
      />
    </>
  );
}

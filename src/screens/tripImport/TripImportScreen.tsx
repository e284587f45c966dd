import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewItinerary } from '../../api/itineraries';
import { DiscardChangesGuard } from '../../components/layout/DiscardChangesGuard';
import { showToast } from '../../components/layout/Toast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AnswerForm } from './components/AnswerForm';
import { TripPreview } from './components/TripPreview';

/** `text` is an answer from the share sheet, which is previewed at once. */
export function TripImportScreen({
  route,
}: StaticScreenProps<{ text?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sharedText = route.params?.text;
  const [text, setText] = useState(sharedText ?? '');
  const {
    mutate: requestPreview,
    reset: clearPreview,
    data: preview,
    isPending,
    error,
  } = usePreviewItinerary();
  const isSavedRef = useRef(false);

  useEffect(() => {
    if (sharedText) requestPreview(sharedText);
  }, [requestPreview, sharedText]);

  function changeText(newText: string): void {
    setText(newText);
    clearPreview();
  }

  function openSavedTrip(tripId: string): void {
    isSavedRef.current = true;
    showToast({ message: t('tripImport.preview.saved') });
    navigation.replace('TripDetail', { tripId });
  }

  return (
    <>
      {preview ? (
        <TripPreview preview={preview} onBack={clearPreview} onSaved={openSavedTrip} />
      ) : (
        <AnswerForm
          text={text}
          isLoading={isPending}
          error={error}
          onChangeText={changeText}
          onSubmit={() => requestPreview(text)}
        />
      )}
      <DiscardChangesGuard hasChanges={text.trim() !== ''} isSaved={() => isSavedRef.current} />
    </>
  );
}

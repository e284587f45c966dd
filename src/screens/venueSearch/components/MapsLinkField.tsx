import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { getErrorMessage } from '../../../api/errors';
import type { MapsLocation } from '../../../api/schema';
import { useParseMapsLink } from '../../../api/venues';
import { Chip } from '../../../components/common/Chip';
import { TextField } from '../../../components/common/TextField';
import { useServices } from '../../../services/ServicesContext';

const DEBOUNCE_DELAY_MS = 300;

/** Reports the location of a maps link as soon as one is pasted or typed. */
export function MapsLinkField({
  onLocated,
}: {
  onLocated(location: MapsLocation): void;
}): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const { mutate, reset, error } = useParseMapsLink();
  const parseText = useDebouncedCallback(() => {
    if (text.trim()) mutate(text, { onSuccess: location => onLocated(location) });
  }, DEBOUNCE_DELAY_MS);

  function changeText(newText: string): void {
    setText(newText);
    reset();
    parseText();
  }

  return (
    <TextField
      isLabelHidden
      label={t('venueSearch.pin.mapsLink')}
      placeholder={t('venueSearch.pin.mapsLink')}
      icon="link-outline"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChangeText={changeText}
      error={error ? getErrorMessage(error) : undefined}
      trailing={
        <Chip
          label={t('venueSearch.pin.paste')}
          onPress={() => clipboard.readText().then(changeText)}
        />
      }
    />
  );
}

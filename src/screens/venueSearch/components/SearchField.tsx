import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { TextField, type TextFieldProps } from '../../../components/common/TextField';
import { MAX_VENUE_NAME_LENGTH } from '../venueChoice';

/** A field that shows its label as the placeholder, with a button that clears it. */
export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      placeholder={label}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_VENUE_NAME_LENGTH}
      trailing={
        value ? (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="textMuted"
            accessibilityLabel={t('venueSearch.clear', { label })}
            onPress={() => onChangeText?.('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

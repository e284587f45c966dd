import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/layout/Toast';
import {
  LANGUAGES,
  setLanguagePreference,
  useLanguagePreference,
  type LanguagePreference,
} from '../../i18n/language';

const PREFERENCES: LanguagePreference[] = ['device', ...LANGUAGES];

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedPreference = useLanguagePreference();

  function selectPreference(preference: LanguagePreference): void {
    setLanguagePreference(preference).catch(() =>
      showToast({ message: t('sync.storageFailed'), isError: true }),
    );
  }

  return (
    <Screen header={<Header title={t('settings.language.title')} />}>
      <Card role="radiogroup" aria-label={t('settings.language.title')}>
        {PREFERENCES.map(preference => (
          <Row
            key={preference}
            title={t(`settings.language.names.${preference}`)}
            selection={{ role: 'radio', isSelected: preference === selectedPreference }}
            onPress={() => selectPreference(preference)}
          />
        ))}
      </Card>
      <Text variant="secondary" color="textMuted">
        {t('settings.language.note')}
      </Text>
    </Screen>
  );
}

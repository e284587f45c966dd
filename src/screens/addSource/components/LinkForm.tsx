import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { findVideoPlatform } from '../../../api/sources/videoPlatform';
import { useEnqueueWrite } from '../../../api/writeHooks';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { TextField } from '../../../components/common/TextField';
import { useServices } from '../../../services/ServicesContext';
import { useAddSourceStore } from '../addSourceStore';
import { useShowAddedSource } from '../hooks/useShowAddedSource';

function setLinkText(linkText: string): void {
  useAddSourceStore.setState({ linkText, isLinkRejected: false });
}

export function LinkForm(): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const showAddedSource = useShowAddedSource();
  const { linkText, isLinkRejected } = useAddSourceStore();
  const text = linkText.trim();
  const errorMessage = text ? t('errors.unsupported_link') : t('addSource.linkRequired');

  function submitLink(): void {
    if (!findVideoPlatform(text)) return useAddSourceStore.setState({ isLinkRejected: true });
    enqueueWrite({
      type: 'addLink',
      newId: createUuid(),
      text,
      createdAt: new Date().toISOString(),
    });
    setLinkText('');
    showAddedSource();
  }

  return (
    <>
      <TextField
        label={t('addSource.linkLabel')}
        placeholder={t('addSource.linkPlaceholder')}
        icon="link-outline"
        value={linkText}
        onChangeText={setLinkText}
        onSubmitEditing={submitLink}
        error={isLinkRejected ? errorMessage : undefined}
        inputMode="url"
        returnKeyType="go"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          linkText ? (
            <IconButton
              variant="plain"
              icon="close-circle"
              color="textMuted"
              accessibilityLabel={t('addSource.clear')}
              onPress={() => setLinkText('')}
            />
          ) : (
            <Chip
              label={t('addSource.paste')}
              onPress={() => clipboard.readText().then(setLinkText)}
            />
          )
        }
      />
      <Button label={t('addSource.submit')} onPress={submitLink} />
    </>
  );
}

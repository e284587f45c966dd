import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { DiscardChangesGuard } from '../../../components/layout/DiscardChangesGuard';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import type { Editor } from '../hooks/useEditor';

interface Props {
  editor: Editor;
  title: string;
  hasChanges: boolean;
  /** Defaults to Save. */
  saveLabel?: string;
  isSaving?: boolean;
  onSave(): void;
  removal?: { label: string; onPress(): void };
  children: ReactNode;
}

/** The layout of a form: Save in the footer, Remove in the header, and the discard confirmation. */
export function EditorScreen({
  editor,
  title,
  hasChanges,
  saveLabel,
  isSaving,
  onSave,
  removal,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const removeButton = removal && (
    <IconButton
      icon="trash-outline"
      color="danger"
      accessibilityLabel={removal.label}
      onPress={removal.onPress}
    />
  );
  return (
    <Screen
      header={<Header title={title} action={removeButton} />}
      footer={
        <Button label={saveLabel ?? t('common.save')} isLoading={isSaving} onPress={onSave} />
      }
    >
      {children}
      <DiscardChangesGuard hasChanges={hasChanges} isSaved={editor.isSaved} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { Loadable } from '../../api/loadable';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  query: Loadable<unknown>;
  skeleton: ReactElement;
}

/** `LoadingState` for one section of a screen: the error is an inline notice. */
export function SectionLoadingState({ query, skeleton }: Props): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return skeleton;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={<Button variant="text" label={t('common.retry')} onPress={query.refetch} />}
    />
  );
}

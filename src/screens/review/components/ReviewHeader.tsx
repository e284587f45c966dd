import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Source } from '../../../api/schema';
import { IconButton } from '../../../components/common/IconButton';
import { Header } from '../../../components/layout/Header';
import { useOpenOriginal } from '../hooks/useOpenOriginal';

export function ReviewHeader({ source, title }: { source: Source; title: string }): ReactElement {
  const { t } = useTranslation();
  const openOriginal = useOpenOriginal();
  const hasOriginal = source.url !== null || source.imageKeys.length > 0;
  return (
    <Header
      title={title}
      action={
        hasOriginal && (
          <IconButton
            icon={source.kind === 'screenshot' ? 'expand-outline' : 'open-outline'}
            accessibilityLabel={t(`review.openOriginal.${source.kind}`)}
            onPress={() => openOriginal(source)}
          />
        )
      }
    />
  );
}

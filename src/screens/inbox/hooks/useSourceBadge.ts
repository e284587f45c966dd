import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Source } from '../../../api/schema';
import type { BadgeProps } from '../../../components/common/Badge';
import { useSourceBlocker } from './useSourceBlocker';

function getStatusBadge({ status, step, errorCode, mentions }: Source, t: TFunction): BadgeProps {
  switch (status) {
    case 'queued':
    case 'processing':
      return {
        label: t(step ? `inbox.steps.${step}` : 'inbox.status.queued'),
        tone: 'neutral',
        icon: 'time-outline',
      };
    case 'needs_review':
      return {
        label: t('inbox.status.found', { count: mentions.length }),
        tone: 'success',
        icon: 'sparkles',
      };
    case 'needs_correction':
      return { label: t('inbox.status.needsCorrection'), tone: 'warning', icon: 'help-circle' };
    case 'saved':
      return { label: t('inbox.status.saved'), tone: 'accent', icon: 'bookmark' };
    case 'no_place':
      return { label: t('inbox.status.noPlace'), tone: 'neutral', icon: 'remove-circle-outline' };
    case 'failed':
      return {
        label: t(`inbox.failures.${errorCode ?? 'processing_failed'}`),
        tone: 'danger',
        icon: 'alert-circle',
      };
  }
}

export function useSourceBadge(source: Source): BadgeProps {
  const { t } = useTranslation();
  switch (useSourceBlocker(source)) {
    case 'offline':
      return { label: t('inbox.status.offline'), tone: 'neutral', icon: 'cloud-offline-outline' };
    case 'plan_required':
      return { label: t('inbox.status.needsPlan'), tone: 'warning', icon: 'lock-closed' };
    case 'quota_exceeded':
      return { label: t('inbox.failures.quota_exceeded'), tone: 'warning', icon: 'pause-circle' };
    case null:
      return getStatusBadge(source, t);
  }
}

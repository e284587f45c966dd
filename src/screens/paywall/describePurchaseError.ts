import { t } from 'i18next';
import { getErrorMessage } from '../../api/errors';
import { BillingError } from '../../billing/billing';
import type { Tone } from '../../styles/tokens';

export function describePurchaseError(error: Error): {
  tone: Tone;
  title?: string;
  message: string;
} {
  if (!(error instanceof BillingError)) return { tone: 'danger', message: getErrorMessage(error) };
  return {
    tone: error.reason === 'cancelled' ? 'neutral' : 'danger',
    title: t(`paywall.failures.${error.reason}.title`),
    message: t(`paywall.failures.${error.reason}.message`),
  };
}

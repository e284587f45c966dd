import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorBody, getErrorMessage } from '../../../api/errors';
import type { Notice } from '../../../components/common/Notice';
import { useFormatters } from '../../../i18n/formatters';
import { useSecondsUntil } from './useSecondsUntil';

interface AuthFailure {
  /** Belongs under the field that the server refused. */
  fieldError?: string;
  notice?: ComponentProps<typeof Notice>;
  /** Replaces the primary button's label when the same request may succeed now. */
  retryLabel?: string;
}

/** Describes the failure of a request that sends or checks a code or a password. */
export function useAuthFailure(error: Error | null): AuthFailure {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { code, reason, retryAt } = getErrorBody(error) ?? {};
  const secondsLeft = useSecondsUntil(retryAt ? Date.parse(retryAt) : 0);

  if (!error) return {};
  if (retryAt) {
    if (secondsLeft === 0) return { notice: { message: t('signIn.blocked.ended') } };
    const retryTime = roundToNearestMinutes(retryAt, { roundingMethod: 'ceil' });
    return {
      notice: {
        tone: 'danger',
        icon: 'time-outline',
        title: t(code === 'rate_limited' ? 'signIn.blocked.rateLimited' : 'signIn.blocked.locked'),
        message: t('signIn.blocked.until', {
          count: Math.ceil(secondsLeft / 60),
          time: formatDate(retryTime, { hour: 'numeric', minute: '2-digit' }),
        }),
      },
    };
  }
  switch (code) {
    case 'invalid_code':
      return { fieldError: t(reason === 'expired' ? 'signIn.code.expired' : 'signIn.code.wrong') };
    case 'invalid_credentials':
    case 'validation_failed':
      return { fieldError: getErrorMessage(error) };
    default:
      return {
        notice: { tone: 'danger', message: getErrorMessage(error) },
        retryLabel: t('common.retry'),
      };
  }
}

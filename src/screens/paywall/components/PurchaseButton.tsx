import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceiptReport } from '../../../api/purchases';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { describePurchaseError } from '../describePurchaseError';

interface Props {
  label: string;
  /** The purchase terms, shown under the button. */
  terms: string;
  isLoading: boolean;
  isDisabled?: boolean;
  error: Error | null;
  onPress(): void;
}

/** The footer of a purchase screen. While a receipt is unsent, it only offers to resend it. */
export function PurchaseButton({ terms, error, ...buttonProps }: Props): ReactElement {
  const { t } = useTranslation();
  const report = useReceiptReport();
  if (report.data?.includes('unsent')) {
    return (
      <>
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('paywall.unsent.title')}
          message={t('paywall.unsent.message')}
        />
        <Button
          variant="secondary"
          label={t('paywall.unsent.retry')}
          isLoading={report.isFetching}
          onPress={report.refetch}
        />
      </>
    );
  }
  return (
    <>
      {error && <Notice {...describePurchaseError(error)} />}
      <Button {...buttonProps} />
      <Text variant="secondary" color="textMuted" isCentered>
        {terms}
      </Text>
    </>
  );
}

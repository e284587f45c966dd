import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/FieldError';
import { useAddScreenshots } from '../../addSource/hooks/useAddScreenshots';
import { useRequirePlan } from '../../paywall/hooks/useRequirePlan';

/** Opens the image picker, by way of the Paywall without a plan. */
export function AddScreenshotButton(): ReactElement {
  const { t } = useTranslation();
  const requirePlan = useRequirePlan();
  const { addScreenshots, errorMessage } = useAddScreenshots();
  return (
    <>
      <Button
        variant="text"
        icon="images-outline"
        label={t('review.addScreenshot')}
        onPress={() => requirePlan(addScreenshots)}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </>
  );
}

import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { DirectionsSheet } from '../../../directions/DirectionsSheet';

type Props = Pick<ComponentProps<typeof DirectionsSheet>, 'destination'>;

export function DirectionsIconButton({ destination }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="navigate-outline"
        accessibilityLabel={t('trips.directionsTo', { name: destination.name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DirectionsSheet destination={destination} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

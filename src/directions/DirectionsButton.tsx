import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../components/common/Button';
import type { Destination } from './directionsLinks';
import { DirectionsSheet } from './DirectionsSheet';

interface Props {
  destination: Destination;
  style?: StyleProp<ViewStyle>;
}

export function DirectionsButton({ destination, style }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('directions.button')}
        icon="navigate"
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && (
        <DirectionsSheet destination={destination} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

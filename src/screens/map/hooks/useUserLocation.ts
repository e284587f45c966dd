import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/layout/Toast';
import type { Coordinates } from '../../../services/map';
import { useServices } from '../../../services/ServicesContext';

interface UserLocation {
  /** Null before the first request, and after one that failed. */
  position: Coordinates | null;
  isLocating: boolean;
  /** Asks for the permission if needed. Resolves to null after telling the user why it failed. */
  requestPosition(): Promise<Coordinates | null>;
}

export function useUserLocation(): UserLocation {
  const { t } = useTranslation();
  const { location, externalApps } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition(): Promise<Coordinates | null> {
    setIsLocating(true);
    const result = await location.requestPosition().finally(() => setIsLocating(false));
    if (result.status === 'granted') {
      setPosition(result.coordinates);
      return result.coordinates;
    }
    setPosition(null);
    if (result.status === 'denied') {
      const action = { label: t('map.turnOnLocation'), onPress: externalApps.openSystemSettings };
      showToast({ message: t('map.locationDenied'), isError: true, action });
    } else {
      showToast({ message: t('map.locationUnavailable'), isError: true });
    }
    return null;
  }

  return { position, isLocating, requestPosition };
}

import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UNPERSISTED_QUERY_OPTIONS } from '../api/queryClient';
import type { IconName } from '../components/common/Icon';
import { ActionSheet } from '../components/layout/ActionSheet';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { useServices } from '../services/ServicesContext';
import { listDirectionsLinks, type Destination } from './directionsLinks';
import type { MapsApp } from './mapsApps';

const APP_ICONS: Record<MapsApp['id'], IconName> = {
  apple: 'logo-apple',
  google: 'logo-google',
  waze: 'car-outline',
  citymapper: 'subway-outline',
  organic: 'leaf-outline',
  naver: 'location-outline',
  kakao: 'navigate-outline',
  system: 'map-outline',
  browser: 'globe-outline',
};

interface Props {
  destination: Destination;
  onClose(): void;
}

/** The chooser of the installed maps apps. */
export function DirectionsSheet({ destination, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const openUrl = useOpenUrl();
  const { data: links } = useQuery({
    ...UNPERSISTED_QUERY_OPTIONS,
    queryKey: ['directions', destination],
    queryFn: () => listDirectionsLinks(externalApps, destination),
    staleTime: 0,
  });

  if (!links) return null;
  return (
    <ActionSheet
      title={t('directions.title', { name: destination.name })}
      actions={links.map(({ appId, url }) => ({
        label: t(`directions.apps.${appId}`),
        icon: APP_ICONS[appId],
        onPress: () => openUrl(url),
      }))}
      onClose={onClose}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';

interface Props {
  isMapView: boolean;
  onChange(isMapView: boolean): void;
}

export function ViewModeButton({ isMapView, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isMapView ? 'list' : 'map-outline'}
      accessibilityLabel={t(isMapView ? 'lists.detail.showRows' : 'lists.detail.showMap')}
      onPress={() => onChange(!isMapView)}
    />
  );
}

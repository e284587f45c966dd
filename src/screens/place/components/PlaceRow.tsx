import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Place } from '../../../api/schema';
import { Thumbnail } from '../../../components/art/Thumbnail';
import { Badge } from '../../../components/common/Badge';
import { Row } from '../../../components/common/Row';
import { formatCuisine, getPlaceThumbnail, joinDetails } from '../../../places/describePlace';

/** In points at a font scale of 1. A narrower row has its badge under the name, not beside it. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 360;

interface Props extends Pick<ComponentProps<typeof Row>, 'onPress' | 'actions' | 'selection'> {
  place: Place;
  /** Follows the cuisine. Defaults to the neighborhood or the city. */
  detail?: string | null;
  hasBadge?: boolean;
}

export function PlaceRow({ place, detail, hasBadge = true, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isBadgeTrailing = !rowProps.actions && width / fontScale >= MIN_WIDTH_FOR_TRAILING_BADGE;
  const subtitle = joinDetails(formatCuisine(place), detail ?? place.neighborhood ?? place.city);
  const stateLabel = t(`place.visitStates.${place.visitState}`);
  const badge = hasBadge && (
    <Badge label={stateLabel} tone={place.visitState === 'want' ? 'accent' : 'success'} />
  );
  return (
    <Row
      {...rowProps}
      title={place.name}
      subtitle={subtitle}
      accessibilityLabel={joinDetails(place.name, subtitle, stateLabel)}
      leading={<Thumbnail {...getPlaceThumbnail(place)} />}
      trailing={isBadgeTrailing && badge}
    >
      {!isBadgeTrailing && badge}
    </Row>
  );
}

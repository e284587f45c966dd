import type { ListKind } from '../../api/schema';
import type { ArtName } from '../../components/art/artCatalog';
import type { IconName } from '../../components/common/Icon';

/** `art` is the cover of an empty list. */
export const LIST_KINDS: Record<ListKind, { icon: IconName; art: ArtName }> = {
  city: { icon: 'business-outline', art: 'map' },
  trip: { icon: 'airplane-outline', art: 'luggage' },
  date_night: { icon: 'heart-outline', art: 'wine' },
  weekend: { icon: 'sunny-outline', art: 'pancakes' },
  custom: { icon: 'albums-outline', art: 'sparkles' },
};

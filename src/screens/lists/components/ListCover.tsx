import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { List, Place } from '../../../api/schema';
import { CoverMosaic } from '../../../components/art/CoverMosaic';
import { getPlaceThumbnail } from '../../../places/describePlace';
import { selectPlaces } from '../../../places/filterPlaces';
import { LIST_KINDS } from '../listKinds';

const TILE_COUNT = 3;

interface Props {
  list: List;
  /** Holds at least the list's first places. */
  places: Place[];
  style?: StyleProp<ViewStyle>;
}

export function ListCover({ list, places, style }: Props): ReactElement {
  const tiles = selectPlaces(places, list.placeIds.slice(0, TILE_COUNT)).map(getPlaceThumbnail);
  return (
    <CoverMosaic
      tiles={tiles.length > 0 ? tiles : [{ art: LIST_KINDS[list.kind].art }]}
      style={style}
    />
  );
}

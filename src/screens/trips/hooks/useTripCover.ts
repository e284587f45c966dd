import { useMemo } from 'react';
import { usePlaces } from '../../../api/places/placeQueries';
import type { Place, Trip } from '../../../api/schema';
import { listStops } from '../../../api/trips/tripDays';
import { ART_CATALOG } from '../../../components/art/artCatalog';
import { selectFoodArt } from '../../../components/art/selectFoodArt';
import type { ThumbnailContent } from '../../../components/art/Thumbnail';
import { getPlaceThumbnail } from '../../../places/describePlace';
import { findSavedPlace } from '../stops';

const COVER_TILE_COUNT = 3;
const GENERIC_FOOD_ART = selectFoodArt();
const TRAVEL_TILES: ThumbnailContent[] = [{ art: 'airplane' }, { art: 'luggage' }, { art: 'map' }];

/** Thumbnails of the trip's stops with distinct gradients, padded with `TRAVEL_TILES`. */
function selectCoverTiles(trip: Trip, places?: Place[]): ThumbnailContent[] {
  const tiles: ThumbnailContent[] = [];
  for (const stop of listStops(trip)) {
    if (tiles.length === COVER_TILE_COUNT) break;
    const place = findSavedPlace(stop, places);
    const tile: ThumbnailContent = place
      ? getPlaceThumbnail(place)
      : { art: selectFoodArt(stop.name) };
    const isNewColor = tiles.every(
      ({ art }) => ART_CATALOG[art].gradient !== ART_CATALOG[tile.art].gradient,
    );
    if (tile.fileKey || (tile.art !== GENERIC_FOOD_ART && isNewColor)) tiles.push(tile);
  }
  return [...tiles, ...TRAVEL_TILES].slice(0, COVER_TILE_COUNT);
}

export function useTripCover(trip: Trip): ThumbnailContent[] {
  const { data: places } = usePlaces();
  return useMemo(() => selectCoverTiles(trip, places), [places, trip]);
}

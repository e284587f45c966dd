import { t } from 'i18next';
import type { Place, PlaceChangesInput } from '../schema';
import type { WriteHandlers } from '../writeHandler';
import { storePlaces } from './placesCache';

export type PlaceWrite =
  | { type: 'updatePlace'; placeId: string; placeName: string; changes: PlaceChangesInput }
  | { type: 'deletePlace'; placeId: string; placeName: string };

export const placeWriteHandlers: WriteHandlers<PlaceWrite> = {
  updatePlace: {
    describe: ({ placeName }) => t('place.writes.update', { name: placeName }),
    async send({ placeId, changes }, { client, queryClient }) {
      const { data: place } = await client.patch<Place>(`/places/${placeId}`, changes);
      storePlaces(queryClient, [place]);
    },
  },
  deletePlace: {
    isRemoval: true,
    describe: ({ placeName }) => t('place.writes.delete', { name: placeName }),
    async send({ placeId }, { client }) {
      await client.delete(`/places/${placeId}`);
    },
  },
};

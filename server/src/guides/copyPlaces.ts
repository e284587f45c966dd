import { randomUUID } from 'node:crypto';
import { runWithUserLock } from '../account/users.js';
import type { Queryable } from '../db/client.js';
import { createNotFoundError } from '../http/errors.js';
import { addPlacesToList } from '../lists/listEntries.js';
import { createList } from '../lists/lists.js';
import { savePlaces } from '../places/savePlaces.js';
import type { NewPlace, Place } from '../places/schemas.js';
import { getVenuesByExternalRefs } from '../venues/lookup.js';
import { listGuidePlaces } from './catalog.js';
import type { GuideCopy, GuidePlace } from './schemas.js';

function selectGuidePlaces(guidePlaces: GuidePlace[], ids: string[]): GuidePlace[] {
  const unknownId = ids.find(id => !guidePlaces.some(place => place.id === id));
  if (unknownId) throw createNotFoundError('guide place', unknownId);
  return guidePlaces.filter(place => ids.includes(place.id));
}

/** Refers to the venue while the index has it, and otherwise uses the guide's copy of its fields. */
async function convertToNewPlaces(db: Queryable, guidePlaces: GuidePlace[]): Promise<NewPlace[]> {
  const venues = await getVenuesByExternalRefs(
    db,
    guidePlaces.flatMap(place => place.externalRef ?? []),
  );
  return guidePlaces.map(({ externalRef, name, lat, lon, address, cuisine, tip }) => {
    const isIndexed = externalRef && venues.some(venue => venue.externalRef === externalRef);
    const fields = isIndexed ? { externalRef } : { name, lat, lon, address, cuisine };
    return { ...fields, id: randomUUID(), note: tip };
  });
}

/** Saves places of an unlocked guide into a list. A place that is already saved is merged. */
export function copyGuidePlaces(
  db: Queryable,
  userId: string,
  guideId: string,
  { guidePlaceIds, listId, newListName }: GuideCopy,
): Promise<Place[]> {
  return runWithUserLock(db, userId, async tx => {
    const guidePlaces = selectGuidePlaces(
      await listGuidePlaces(tx, userId, guideId),
      guidePlaceIds,
    );
    const places = await savePlaces(tx, userId, await convertToNewPlaces(tx, guidePlaces));

    if (newListName) {
      await createList(tx, userId, { id: listId, name: newListName, kind: 'custom' });
    }
    const placeIds = places.map(place => place.id);
    await addPlacesToList(tx, userId, listId, placeIds);
    return places;
  });
}

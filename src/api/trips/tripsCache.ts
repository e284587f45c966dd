import type { Trip, TripDay, TripStop } from '../schema';
import type { WritableCache, Write } from '../writeTypes';
import { arrangeDays, listStops } from './tripDays';
import type { TripCollection, TripFields } from './tripWrites';

type TripEdit = Exclude<Extract<Write, { tripId: string }>, { type: 'deleteTrip' }>;

function hasId(items: { id: string }[], id: string): boolean {
  return items.some(item => item.id === id);
}

function upsertItem<Item extends { id: string }>(items: Item[], savedItem: Item): Item[] {
  if (!hasId(items, savedItem.id)) return [...items, savedItem];
  return items.map(item => (item.id === savedItem.id ? savedItem : item));
}

function replaceStops(trip: Trip, getStops: (day: TripDay) => TripStop[]): Trip {
  return { ...trip, days: trip.days.map(day => ({ ...day, stops: getStops(day) })) };
}

function removeItem(trip: Trip, collection: TripCollection, itemId: string): Trip {
  const isKept = (item: { id: string }) => item.id !== itemId;
  if (collection === 'stops') return replaceStops(trip, day => day.stops.filter(isKept));
  return { ...trip, [collection]: trip[collection].filter(isKept) };
}

function createEmptyTrip(id: string, fields: TripFields): Trip {
  const days = arrangeDays([], fields, []);
  return { id, ...fields, importedFrom: 'manual', days, flights: [], hotels: [], documents: [] };
}

function applyEdit(trip: Trip, write: TripEdit): Trip {
  switch (write.type) {
    case 'updateTrip':
      return {
        ...trip,
        ...write.fields,
        days: arrangeDays(trip.days, write.fields, write.dayOrders),
      };
    case 'orderStops':
      return { ...trip, days: arrangeDays(trip.days, trip, write.dayOrders) };
    case 'addStops': {
      const newStops = write.stops.filter(stop => !hasId(listStops(trip), stop.id));
      return replaceStops(trip, ({ date, stops }) =>
        date === write.date ? [...stops, ...newStops] : stops,
      );
    }
    case 'updateStop': {
      const { location, ...fields } = write.changes;
      return replaceStops(trip, ({ stops }) =>
        stops.map(stop => (stop.id === write.stopId ? { ...stop, ...fields, ...location } : stop)),
      );
    }
    case 'saveFlight':
      return { ...trip, flights: upsertItem(trip.flights, write.flight) };
    case 'saveHotel':
      return { ...trip, hotels: upsertItem(trip.hotels, write.hotel) };
    case 'attachDocument': {
      const { newId, name, file } = write;
      const document = {
        id: newId,
        fileKey: newId,
        name,
        mime: file.mime,
        sizeBytes: file.sizeBytes,
      };
      return { ...trip, documents: upsertItem(trip.documents, document) };
    }
    case 'renameDocument': {
      const documents = trip.documents.map(document =>
        document.id === write.documentId ? { ...document, name: write.name } : document,
      );
      return { ...trip, documents };
    }
    case 'deleteTripItem':
      return removeItem(trip, write.collection, write.itemId);
  }
}

export const tripsCache: WritableCache<Trip[]> = {
  queryKey: ['trips'],
  applyWrite(trips, write) {
    if (write.type === 'createTrip') {
      return hasId(trips, write.newId)
        ? trips
        : [...trips, createEmptyTrip(write.newId, write.fields)];
    }
    if (write.type === 'deleteTrip') return trips.filter(trip => trip.id !== write.tripId);
    if (!('tripId' in write)) return trips;
    return trips.map(trip => (trip.id === write.tripId ? applyEdit(trip, write) : trip));
  },
};

import { t } from 'i18next';
import { getDocumentPath } from '../../offline/documents/documentFiles';
import type { StoredFile } from '../../services/files';
import type {
  DayOrderInput,
  StopChangesInput,
  Trip,
  TripFlight,
  TripHotel,
  TripStop,
} from '../schema';
import { uploadFile } from '../uploadFile';
import type { WriteHandlers } from '../writeHandler';

export type TripFields = Pick<Trip, 'title' | 'destination' | 'startDate' | 'endDate'>;
export type TripCollection = 'stops' | 'flights' | 'hotels' | 'documents';

export type TripWrite =
  | { type: 'createTrip'; newId: string; fields: TripFields }
  | { type: 'updateTrip'; tripId: string; fields: TripFields; dayOrders: DayOrderInput[] }
  | { type: 'deleteTrip'; tripId: string; name: string }
  | { type: 'addStops'; tripId: string; date: string; stops: TripStop[] }
  | { type: 'updateStop'; tripId: string; stopId: string; name: string; changes: StopChangesInput }
  | { type: 'orderStops'; tripId: string; dayOrders: DayOrderInput[] }
  | { type: 'saveFlight'; tripId: string; flight: TripFlight }
  | { type: 'saveHotel'; tripId: string; hotel: TripHotel }
  | { type: 'attachDocument'; tripId: string; newId: string; name: string; file: StoredFile }
  | { type: 'renameDocument'; tripId: string; documentId: string; name: string }
  | {
      type: 'deleteTripItem';
      tripId: string;
      collection: TripCollection;
      itemId: string;
      name: string;
    };

export const tripWriteHandlers: WriteHandlers<TripWrite> = {
  createTrip: {
    describe: ({ fields }) => t('trips.writes.add', { name: fields.title }),
    async send({ newId, fields }, { client }) {
      await client.post('/trips', { id: newId, ...fields });
    },
  },
  updateTrip: {
    describe: ({ fields }) => t('trips.writes.save', { name: fields.title }),
    async send({ tripId, fields, dayOrders }, { client }) {
      await client.patch(`/trips/${tripId}`, { ...fields, dayOrders });
    },
  },
  deleteTrip: {
    isRemoval: true,
    describe: ({ name }) => t('trips.writes.delete', { name }),
    async send({ tripId }, { client }) {
      await client.delete(`/trips/${tripId}`);
    },
  },
  addStops: {
    describe: ({ stops }) =>
      t('trips.writes.add', { name: stops.map(stop => stop.name).join(', ') }),
    async send({ tripId, date, stops }, { client }) {
      await client.post(`/trips/${tripId}/stops`, { date, stops });
    },
  },
  updateStop: {
    describe: ({ name }) => t('trips.writes.save', { name }),
    async send({ tripId, stopId, changes }, { client }) {
      await client.patch(`/trips/${tripId}/stops/${stopId}`, changes);
    },
  },
  orderStops: {
    describe: () => t('trips.writes.orderStops'),
    async send({ tripId, dayOrders }, { client }) {
      await client.put(`/trips/${tripId}/stop-order`, { dayOrders });
    },
  },
  saveFlight: {
    describe: () => t('trips.writes.saveFlight'),
    async send({ tripId, flight }, { client }) {
      await client.put(`/trips/${tripId}/flights/${flight.id}`, flight);
    },
  },
  saveHotel: {
    describe: ({ hotel }) => t('trips.writes.save', { name: hotel.hotelName }),
    async send({ tripId, hotel }, { client }) {
      await client.put(`/trips/${tripId}/hotels/${hotel.id}`, hotel);
    },
  },
  attachDocument: {
    describe: ({ name }) => t('trips.writes.add', { name }),
    async send({ tripId, newId, name, file }, context) {
      context.reportProgress(0);
      await uploadFile(newId, file, context);
      await context.client.post(`/trips/${tripId}/documents`, { id: newId, fileKey: newId, name });
      // The queue removes `file` next; the copy saves downloading it again.
      await context.fileStorage.copy(
        file.path,
        getDocumentPath({ fileKey: newId, mime: file.mime }),
      );
    },
  },
  renameDocument: {
    describe: ({ name }) => t('trips.writes.save', { name }),
    async send({ tripId, documentId, name }, { client }) {
      await client.patch(`/trips/${tripId}/documents/${documentId}`, { name });
    },
  },
  deleteTripItem: {
    isRemoval: true,
    describe: ({ name }) => t('trips.writes.delete', { name }),
    async send({ tripId, collection, itemId }, { client }) {
      await client.delete(`/trips/${tripId}/${collection}/${itemId}`);
    },
  },
};

import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { files } from './files.js';
import { places } from './places.js';
import { users } from './users.js';

// Dates (`YYYY-MM-DD`) and times (`HH:mm`) are local values and are read as strings, so that no
// time zone of a server or a phone can shift them.

export const tripOrigin = pgEnum('trip_origin', ['assistant', 'manual']);

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    destination: text(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    importedFrom: tripOrigin().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [index().on(table.userId)],
);

/** The client generates `id`, so it is unique within its trip only. */
const createChildKeyColumns = () => ({
  tripId: uuid()
    .notNull()
    .references(() => trips.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
});

export const tripStops = pgTable(
  'trip_stops',
  {
    ...createChildKeyColumns(),
    date: date().notNull(),
    position: integer().notNull(),
    name: text().notNull(),
    address: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    isApproximate: boolean().notNull(),
    externalRef: text(),
    placeId: uuid().references(() => places.id, { onDelete: 'set null' }),
    time: text(),
    note: text().notNull(),
  },
  table => [primaryKey({ columns: [table.tripId, table.id] }), index().on(table.placeId)],
);

export const tripFlights = pgTable(
  'trip_flights',
  {
    ...createChildKeyColumns(),
    carrier: text().notNull(),
    flightNo: text().notNull(),
    departAirportCode: text(),
    departDate: date(),
    departTime: text(),
    arriveAirportCode: text(),
    arriveDate: date(),
    arriveTime: text(),
    note: text().notNull(),
  },
  table => [primaryKey({ columns: [table.tripId, table.id] })],
);

export const tripHotels = pgTable(
  'trip_hotels',
  {
    ...createChildKeyColumns(),
    hotelName: text().notNull(),
    address: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    checkInDate: date(),
    checkInTime: text(),
    checkOutDate: date(),
    checkOutTime: text(),
    note: text().notNull(),
  },
  table => [primaryKey({ columns: [table.tripId, table.id] })],
);

export const tripDocuments = pgTable(
  'trip_documents',
  {
    ...createChildKeyColumns(),
    fileKey: uuid()
      .notNull()
      .references(() => files.key, { onDelete: 'cascade' }),
    name: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [primaryKey({ columns: [table.tripId, table.id] }), index().on(table.fileKey)],
);

export type TripRow = typeof trips.$inferSelect;
export type TripFlightRow = typeof tripFlights.$inferSelect;
export type TripHotelRow = typeof tripHotels.$inferSelect;

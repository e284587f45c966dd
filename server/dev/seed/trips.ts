import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../src/db/client.js';
import type { AppDependencies } from '../../src/dependencies.js';
import { saveFile } from '../../src/files/files.js';
import { findPlaceRows } from '../../src/places/findPlaces.js';
import { attachDocument } from '../../src/trips/documents.js';
import type { StopFields, TripPlan } from '../../src/trips/schemas.js';
import { editTrip, saveTripPlan } from '../../src/trips/writeTrips.js';
import { getVenuesByExternalRefs } from '../../src/venues/lookup.js';
import { renderBoardingPassPdf, renderQrCodePng } from './ticketFiles.js';
import { buildPortlandPlan, buildTokyoPlan } from './tripPlans.js';

/** Completes the stops that name a sample venue, and links those that the user has saved. */
async function locateStops(db: Queryable, userId: string, plan: TripPlan): Promise<TripPlan> {
  const externalRefs = plan.days.flatMap(day => day.stops.flatMap(stop => stop.externalRef ?? []));
  const venues = await getVenuesByExternalRefs(db, externalRefs);
  const places = await findPlaceRows(db, userId, { externalRefs });

  function locateStop(stop: StopFields): StopFields {
    if (!stop.externalRef) return stop;
    const venue = venues.find(({ externalRef }) => externalRef === stop.externalRef);
    if (!venue) throw new Error(`No sample venue with externalRef=${stop.externalRef}`);
    const place = places.find(({ externalRef }) => externalRef === stop.externalRef);
    const { name, address, lat, lon } = venue;
    return { ...stop, name, address, lat, lon, placeId: place?.id ?? null };
  }

  return { ...plan, days: plan.days.map(day => ({ ...day, stops: day.stops.map(locateStop) })) };
}

/** Adds a past trip, and next April's trip with two documents. Runs after `seedPlaces`. */
export async function seedTrips(
  { db, fileStore }: Pick<AppDependencies, 'db' | 'fileStore'>,
  userId: string,
): Promise<void> {
  const currentYear = new Date().getUTCFullYear();
  const springYear = new Date() < new Date(`${currentYear}-04-01`) ? currentYear : currentYear + 1;
  const tokyoPlan = buildTokyoPlan(springYear);
  for (const plan of [buildPortlandPlan(currentYear - 1), tokyoPlan]) {
    await db.transaction(async tx => saveTripPlan(tx, userId, await locateStops(tx, userId, plan)));
  }

  const documents = [
    {
      name: 'Boarding pass.pdf',
      mime: 'application/pdf',
      content: await renderBoardingPassPdf(tokyoPlan.startDate),
    },
    {
      name: 'Museum tickets.png',
      mime: 'image/png',
      content: await renderQrCodePng('Sample: museum admission for two'),
    },
  ] as const;
  for (const { name, mime, content } of documents) {
    const file = await saveFile(db, fileStore, { userId, key: randomUUID(), mime, content });
    await editTrip(db, userId, tokyoPlan.id, (tx, trip) =>
      attachDocument(tx, trip, { id: randomUUID(), fileKey: file.key, name }),
    );
  }
}

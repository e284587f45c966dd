import { z } from 'zod';
import { calendarDateSchema, tripPlanSchema } from '../trips/schemas.js';
import { TRIP_LIMITS } from '../trips/limits.js';
import { DATE_STATUSES } from './schedule.js';

const { id, days } = tripPlanSchema.shape;

const draftDaySchema = z
  .object({
    dayOffset: z.int().min(0).lt(TRIP_LIMITS.daysPerTrip).describe('Days since the start date.'),
    stops: days.element.shape.stops,
  })
  .meta({ id: 'DraftDay' });

/** A trip whose stops are located and whose start date can still change. */
const tripDraftSchema = tripPlanSchema
  .pick({ destination: true, flights: true, hotels: true })
  .extend({ days: z.array(draftDaySchema).min(1).max(TRIP_LIMITS.daysPerTrip) })
  .meta({ id: 'TripDraft' });

export const itineraryPreviewSchema = z
  .object({
    title: z.string().nullable(),
    startDate: calendarDateSchema.nullable().describe('Null when the user has to choose it.'),
    dateStatus: z.enum(DATE_STATUSES),
    suggestedStartDates: z.array(calendarDateSchema),
    draft: tripDraftSchema,
    skippedTexts: z.array(z.string()).describe('The parts of the text that the draft omits.'),
  })
  .meta({ id: 'ItineraryPreview' });

export const tripImportSchema = z
  .object({
    id,
    title: tripPlanSchema.shape.title,
    startDate: calendarDateSchema,
    draft: tripDraftSchema,
  })
  .meta({ id: 'TripImport' });

export type ItineraryPreview = z.infer<typeof itineraryPreviewSchema>;
export type TripImport = z.infer<typeof tripImportSchema>;

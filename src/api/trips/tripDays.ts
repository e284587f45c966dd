import {
  addCalendarDays,
  clampDate,
  countDates,
  countDaysBetween,
  listDates,
  type DateRange,
} from '../../dates/calendarDates';
import type { DayOrderInput, Trip, TripDay, TripStop } from '../schema';

interface Reschedule {
  dayOrders: DayOrderInput[];
  /** True when every day moves with the start date. */
  isShifted: boolean;
  /** The number of stops whose day is removed. They join the nearest remaining day. */
  displacedStopCount: number;
}

export function listStops({ days }: Pick<Trip, 'days'>): TripStop[] {
  return days.flatMap(day => day.stops);
}

export function listStopsOn({ days }: Pick<Trip, 'days'>, date: string): TripStop[] {
  return days.find(day => day.date === date)?.stops ?? [];
}

export function findStop(trip: Trip, stopId: string): { stop: TripStop; date: string } | undefined {
  return trip.days
    .flatMap(({ date, stops }) => stops.map(stop => ({ stop, date })))
    .find(({ stop }) => stop.id === stopId);
}

export function createDayOrder(date: string, stops: TripStop[]): DayOrderInput {
  return { date, stopIds: stops.map(stop => stop.id) };
}

/** The days of `range` as the server arranges them: the listed stops first, then the others. */
export function arrangeDays(
  days: TripDay[],
  range: DateRange,
  dayOrders: DayOrderInput[],
): TripDay[] {
  const stopsById = new Map(listStops({ days }).map(stop => [stop.id, stop]));
  const listedIds = new Set(dayOrders.flatMap(order => order.stopIds));
  return listDates(range).map(date => {
    const stopIds = dayOrders.find(order => order.date === date)?.stopIds ?? [];
    const listedStops = stopIds.flatMap(id => stopsById.get(id) ?? []);
    const currentStops = listStopsOn({ days }, date);
    return {
      date,
      stops: [...listedStops, ...currentStops.filter(({ id }) => !listedIds.has(id))],
    };
  });
}

/**
 * Assigns every stop a date in `range`. If `range` has the trip's length or no date in common with
 * it, stops keep their day number; otherwise they keep their date.
 */
export function rescheduleStops(trip: Trip, range: DateRange): Reschedule {
  const isDisjoint = range.startDate > trip.endDate || range.endDate < trip.startDate;
  const isMoved = isDisjoint || countDates(range) === countDates(trip);
  const offsetDays = isMoved ? countDaysBetween(trip.startDate, range.startDate) : 0;
  const stopsByDate = new Map<string, TripStop[]>();
  let displacedStopCount = 0;
  for (const day of trip.days) {
    const shiftedDate = addCalendarDays(day.date, offsetDays);
    const date = clampDate(shiftedDate, range);
    if (date !== shiftedDate) displacedStopCount += day.stops.length;
    stopsByDate.set(date, [...(stopsByDate.get(date) ?? []), ...day.stops]);
  }
  const isShifted = offsetDays !== 0;
  const dayOrders =
    isShifted || displacedStopCount > 0
      ? [...stopsByDate].map(([date, stops]) => createDayOrder(date, stops))
      : [];
  return { dayOrders, isShifted, displacedStopCount };
}

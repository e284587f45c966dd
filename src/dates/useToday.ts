import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getToday } from './calendarDates';

/** The device's calendar date, read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, getToday);
}

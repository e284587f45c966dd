import { add } from 'date-fns';
import { onTestFinished, vi } from 'vitest';

/** Sets `Date` to `duration` from now, and stops it there until the test ends. */
export function advanceClock(duration) {
  vi.setSystemTime(add(new Date(), duration));
  onTestFinished(() => void vi.useRealTimers());
}

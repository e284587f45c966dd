import { useEffect, useReducer } from 'react';

const MS_PER_SECOND = 1_000;

/** The seconds left until `timestampMs`. The caller renders again each second until it is 0. */
export function useSecondsUntil(timestampMs: number): number {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const secondsLeft = Math.max(0, Math.ceil((timestampMs - Date.now()) / MS_PER_SECOND));
  const isCounting = secondsLeft > 0;

  useEffect(() => {
    if (!isCounting) return;
    const timer = setInterval(forceRender, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isCounting]);

  return secondsLeft;
}

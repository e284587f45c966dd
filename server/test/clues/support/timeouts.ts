import { onTestFinished, vi } from 'vitest';

/** Calls `action`, and fires the timeout of its subprocess as soon as that has started. */
export async function runUntilTimeout(action) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const result = action();
  await vi.waitUntil(() => vi.getTimerCount() > 0, { timeout: 10_000 });
  vi.runOnlyPendingTimers();
  return result;
}

import { useSyncExternalStore } from 'react';

import { getElapsedMs, type Stopwatch } from '@/deck/stopwatch';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the whole seconds on `stopwatch`, and renders again only when they change. */
export function useElapsedSeconds(stopwatch: Stopwatch): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.floor(getElapsedMs(stopwatch, Date.now()) / 1000)
  );
}

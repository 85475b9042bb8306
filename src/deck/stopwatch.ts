/** Derived from wall-clock timestamps, because timers do not run while the app is suspended. */
export interface Stopwatch {
  /** The elapsed time at the last pause. */
  accumulatedMs: number;
  /** Epoch milliseconds of the last start. Null while paused. */
  startedAtMs: number | null;
}

export function startStopwatch(nowMs: number): Stopwatch {
  return { accumulatedMs: 0, startedAtMs: nowMs };
}

export function getElapsedMs({ accumulatedMs, startedAtMs }: Stopwatch, nowMs: number): number {
  return accumulatedMs + (startedAtMs === null ? 0 : Math.max(0, nowMs - startedAtMs));
}

/** Pauses a running stopwatch, or resumes a paused one. */
export function toggleStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return {
    accumulatedMs: getElapsedMs(stopwatch, nowMs),
    startedAtMs: stopwatch.startedAtMs === null ? nowMs : null,
  };
}

/** Returns to zero. A paused stopwatch stays paused. */
export function resetStopwatch({ startedAtMs }: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: 0, startedAtMs: startedAtMs === null ? null : nowMs };
}

/** Formats as `mm:ss`, or as `h:mm:ss` from one hour. */
export function formatElapsedTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

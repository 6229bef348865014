import { useEffect, useRef } from 'react';

/** How long a code must be out of view before it counts as another package. */
export const REPEAT_INTERVAL_MS = 1_000;

/**
 * Returns a predicate that accepts a code once, although the camera reports it in every frame.
 * The interval starts again when a form closes, because its package is usually still in view.
 */
export function useRepeatFilter(isFormOpen: boolean): (code: string) => boolean {
  const lastSeenTimes = useRef(new Map<string, number>());

  useEffect(() => {
    for (const code of lastSeenTimes.current.keys()) lastSeenTimes.current.set(code, Date.now());
  }, [isFormOpen]);

  return function isNewCode(code) {
    const now = Date.now();
    for (const [seenCode, time] of lastSeenTimes.current) {
      if (now - time >= REPEAT_INTERVAL_MS) lastSeenTimes.current.delete(seenCode);
    }
    const isRepeat = lastSeenTimes.current.has(code);
    lastSeenTimes.current.set(code, now);
    return !isRepeat;
  };
}

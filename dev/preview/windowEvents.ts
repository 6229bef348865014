import type { Unsubscribe } from '@/services/device/types';

/** Passes the `detail` of each `CustomEvent` named `type` to `listener`. */
export function subscribeToWindowEvent<Detail>(
  type: string,
  listener: (detail: Detail) => void,
): Unsubscribe {
  const handleEvent = (event: Event) => listener((event as CustomEvent<Detail>).detail);
  window.addEventListener(type, handleEvent);
  return () => window.removeEventListener(type, handleEvent);
}

import { useEffect } from 'react';

let openFormCount = 0;

/** Counts the calling component as an open form while `isOpen` is true. */
export function useOpenFormRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    openFormCount += 1;
    return () => {
      openFormCount -= 1;
    };
  }, [isOpen]);
}

/** True if closing every screen could lose input: a sheet is open, or a screen has changes. */
export function hasOpenForm(): boolean {
  return openFormCount > 0;
}

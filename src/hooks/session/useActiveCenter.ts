import type { Center } from '@/models/session';
import { useAppSelector } from '@/store/hooks';
import { selectActiveCenter } from '@/store/sessionSlice';

/** The center that every request addresses. Its screens close when another is selected. */
export function useActiveCenter(): Center {
  const center = useAppSelector(selectActiveCenter);
  if (!center) throw new Error('useActiveCenter requires a selected center');
  return center;
}

import type { Center } from '@/models/session';
import { useAppSelector } from '@/store/hooks';
import { selectAccount } from '@/store/sessionSlice';

const NO_CENTERS: Center[] = [];

/** The centers that the user belongs to. */
export function useCenters(): Center[] {
  return useAppSelector((state) => selectAccount(state)?.centers ?? NO_CENTERS);
}

import { selectIsOnline } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';

/** False if the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

import type { Profile } from '@/models/session';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/sessionSlice';

export function useProfile(): Profile {
  const profile = useAppSelector(selectProfile);
  if (!profile) throw new Error('useProfile requires a signed-in user');
  return profile;
}

import { useEffect } from 'react';

import { hideToast } from '@/components/dialogs/toast';
import { useLiveUpdates } from '@/hooks/live/useLiveUpdates';
import { usePushRegistration } from '@/hooks/push/usePushRegistration';
import { useOfflinePrefetch } from '@/hooks/session/useOfflinePrefetch';
import { useGetCentersQuery } from '@/services/entities/centers';
import { useGetProfileQuery } from '@/services/entities/profile';

/** Background work of one user in one center. It is remounted when either changes. */
export function SessionEffects() {
  // The session slice copies both results, so roles and settings follow the server.
  useGetCentersQuery();
  useGetProfileQuery();

  useLiveUpdates();
  usePushRegistration();
  useOfflinePrefetch();

  // A toast's Undo or Retry belongs to the center in which it was shown.
  useEffect(() => hideToast, []);

  return null;
}

import { useEffect } from 'react';

import { hideToast } from '@/components/dialogs/toast';
import { useLiveUpdates } from '@/hooks/live/useLiveUpdates';
import { usePushRegistration } from '@/hooks/push/usePushRegistration';
import { useGetCentersQuery } from '@/services/entities/centers';
import { useGetProductsQuery } from '@/services/entities/products';
import { useGetProfileQuery } from '@/services/entities/profile';
import { useAppSelector } from '@/store/hooks';
import { selectActiveCenter } from '@/store/sessionSlice';

/** Background work of one user in one center. It is remounted when either changes. */
export function SessionEffects() {
  // The session slice copies both results, so roles and settings follow the server.
  useGetCentersQuery();
  useGetProfileQuery();

  useLiveUpdates();
  usePushRegistration();

  // Keeps the whole product list cached, so that it is searchable offline.
  const hasCenter = useAppSelector((state) => selectActiveCenter(state) !== undefined);
  useGetProductsQuery(undefined, { skip: !hasCenter, selectFromResult: () => ({}) });

  // A toast's Undo or Retry belongs to the center in which it was shown.
  useEffect(() => hideToast, []);

  return null;
}

import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useCenters } from '@/hooks/session/useCenters';
import { useDevice } from '@/services/dependencies';
import type { PushData } from '@/services/device/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { centerSelected, selectActiveCenter } from '@/store/sessionSlice';

import { navigationRef } from './navigationRef';
import { getPushRoute } from './pushRoutes';

function openPushScreen(data: PushData) {
  const { name, params } = getPushRoute(data);
  navigationRef.dispatch(StackActions.push(name, params));
}

function hasOpenScreens(): boolean {
  return (navigationRef.getRootState()?.routes.length ?? 0) > 1;
}

/** Returns false if a form with unsaved changes stayed open to ask the user. */
function closeOpenScreens(): boolean {
  if (hasOpenScreens()) navigationRef.dispatch(StackActions.popToTop());
  return !hasOpenScreens();
}

/** Opens the screen of a tapped push, in its center. It stays mounted across a center switch. */
export function PushTapHandler() {
  const { t } = useTranslation('alerts');
  const { push } = useDevice();
  const dispatch = useAppDispatch();
  const centers = useCenters();
  const activeCenterId = useAppSelector((state) => selectActiveCenter(state)?.id);
  const pendingTap = useRef<PushData | null>(null);

  const handleTap = useEffectEvent((data: PushData) => {
    const center = centers.find(({ id }) => id === data.center_id);
    if (!center) {
      showToast({ message: t('push.unknownCenter'), tone: 'info' });
    } else if (center.id === activeCenterId) {
      openPushScreen(data);
    } else if (closeOpenScreens()) {
      pendingTap.current = data;
      dispatch(centerSelected(center.id));
    }
  });

  useEffect(() => push.subscribeToTaps(handleTap), [push]);

  useEffect(() => {
    const data = pendingTap.current;
    if (!data || data.center_id !== activeCenterId) return;
    pendingTap.current = null;
    openPushScreen(data);
  }, [activeCenterId]);

  return null;
}

import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasOpenForm } from '@/components/dialogs/openForms';
import { showToast } from '@/components/dialogs/toast';
import { UnsavedChangesModal } from '@/components/dialogs/UnsavedChangesModal';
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

/**
 * Opens the screen of a tapped push, in its center. It stays mounted across a center switch, and
 * asks before a switch that would close a form.
 */
export function PushTapHandler() {
  const { t } = useTranslation('alerts');
  const { push } = useDevice();
  const dispatch = useAppDispatch();
  const centers = useCenters();
  const activeCenterId = useAppSelector((state) => selectActiveCenter(state)?.id);
  const [unconfirmedTap, setUnconfirmedTap] = useState<PushData | null>(null);
  const tapAwaitingCenter = useRef<PushData | null>(null);

  function switchCenter(data: PushData) {
    setUnconfirmedTap(null);
    tapAwaitingCenter.current = data;
    dispatch(centerSelected(String(data.center_id)));
  }

  const handleTap = useEffectEvent((data: PushData) => {
    if (!centers.some(({ id }) => id === data.center_id)) {
      showToast({ message: t('push.unknownCenter'), tone: 'info' });
    } else if (data.center_id === activeCenterId) {
      openPushScreen(data);
    } else if (hasOpenForm()) {
      setUnconfirmedTap(data);
    } else {
      switchCenter(data);
    }
  });

  useEffect(() => push.subscribeToTaps(handleTap), [push]);

  useEffect(() => {
    const data = tapAwaitingCenter.current;
    if (!data || data.center_id !== activeCenterId) return;
    tapAwaitingCenter.current = null;
    openPushScreen(data);
  }, [activeCenterId]);

  return (
    unconfirmedTap && (
      <UnsavedChangesModal
        onLeave={() => switchCenter(unconfirmedTap)}
        onStay={() => setUnconfirmedTap(null)}
      />
    )
  );
}

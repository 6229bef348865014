import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from '@/hooks/core/useIsForeground';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useDevice } from '@/services/dependencies';

import { usePushStatus } from './usePushStatus';

/** The `channelId` of every push that the server sends. */
const ANDROID_CHANNEL_ID = 'alerts';

/** Registers the push token once the user has granted permission. It never prompts. */
export function usePushRegistration(): void {
  const { t } = useTranslation('alerts');
  const { push } = useDevice();
  const { isPermitted, refreshPermission, registerDevice } = usePushStatus();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const channelName = t('push.channelName');

  // Android shows its permission prompt only to an app that has a channel.
  useEffect(() => {
    if (!push.isAvailable) return;
    push
      .configureChannel({ id: ANDROID_CHANNEL_ID, name: channelName })
      .catch((error) => console.warn('Could not create the notification channel', error));
  }, [channelName, push]);

  // The permission and the token can both change while the app is in the background.
  useEffect(() => {
    if (isForeground) refreshPermission();
  }, [isForeground, refreshPermission]);

  useEffect(() => {
    if (isPermitted && isOnline && isForeground) registerDevice();
  }, [isForeground, isOnline, isPermitted, registerDevice]);
}

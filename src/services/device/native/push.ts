import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushService } from '../types';
import { toPromptableStatus } from './permissions';

const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
const isAndroid = Platform.OS === 'android';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const push: PushService = {
  isAvailable: projectId !== undefined && !(isAndroid && isRunningInExpoGo()),

  async configureChannel({ id, name }) {
    if (!isAndroid) return;
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  getPermission: () => Notifications.getPermissionsAsync().then(toPromptableStatus),
  requestPermission: () => Notifications.requestPermissionsAsync().then(toPromptableStatus),
  getToken: async () => (await Notifications.getExpoPushTokenAsync({ projectId })).data,

  async clearToken() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};

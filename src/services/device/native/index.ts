import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { DeviceServices } from '../types';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { push } from './push';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const nativeDevice: DeviceServices = {
  camera,
  connectivity,
  DatePicker,
  files,
  push,
  sharing,
  tokenStorage,
  haptics: {
    vibrate: (feedback) => void notificationAsync(FEEDBACK_TYPES[feedback]),
  },
  system: {
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    getLanguageCode: () => getLocales()[0].languageCode,
    createUuid: randomUUID,
    hideSplashScreen: SplashScreen.hide,
  },
};

import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { DeviceServices } from '../types';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { push } from './push';
import { sharing } from './sharing';

const TOKEN_KEY = 'session_token';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const nativeDevice: DeviceServices = {
  camera,
  push,
  DatePicker,
  files,
  sharing,
  tokenStorage: {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  },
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
  connectivity: {
    // `isConnected` is null until the first measurement.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  },
};

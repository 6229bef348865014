import type { DeviceServices, PickedFile, SharedFile } from '@/services/device/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { FakeBarcodeCamera } from './FakeBarcodeCamera';
import { createFakePermission } from './fakePermission';
import { subscribeToWindowEvent } from './windowEvents';

// AsyncStorage is localStorage in a browser, so the token goes to sessionStorage.
const TOKEN_KEY = 'session_token';

function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(),
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { name: file.name, mimeType: file.type, byteCount: file.size, formPart: file }
          : null,
      );
    };
    input.click();
  });
}

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

const pushToken = `ExponentPushToken[${crypto.randomUUID()}]`;

export const browserDevice: DeviceServices = {
  camera: { ...createFakePermission('camera'), BarcodeCamera: FakeBarcodeCamera },
  tokenStorage: {
    getToken: async () => sessionStorage.getItem(TOKEN_KEY),
    setToken: async (token) => sessionStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => sessionStorage.removeItem(TOKEN_KEY),
  },
  push: {
    ...createFakePermission('push'),
    isAvailable: true,
    configureChannel: async () => {},
    getToken: async () => pushToken,
    clearToken: async () => {},
    subscribeToTaps: (listener) => subscribeToWindowEvent('fake-push-tap', listener),
  },
  DatePicker: BrowserDatePicker,
  files: {
    takePhoto: () => pickFile(['image/*']),
    pickPhoto: () => pickFile(['image/*']),
    pickDocument: pickFile,
  },
  sharing: { shareFile: downloadFile, deleteSharedFiles: () => {} },
  haptics: { vibrate: () => {} },
  system: {
    openSettings: async () => alert('On a phone, this opens the system settings.'),
    openUrl: async (url) => void open(url),
    getLanguageCode: () => new Intl.Locale(navigator.language).language,
    createUuid: () => crypto.randomUUID(),
    hideSplashScreen: () => {},
  },
  connectivity: {
    subscribe(listener) {
      const reportState = () => listener(navigator.onLine);
      const unsubscribers = ['online', 'offline'].map((type) =>
        subscribeToWindowEvent(type, reportState),
      );
      reportState();
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  },
};

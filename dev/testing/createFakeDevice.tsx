import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

function createPermission(status, statusAfterRequest) {
  const permission = {
    status,
    statusAfterRequest,
    getPermission: async () => permission.status,
    requestPermission: jest.fn(async () => {
      if (permission.status === 'undetermined') permission.status = permission.statusAfterRequest;
      return permission.status;
    }),
  };
  return permission;
}

function createCamera() {
  return Object.assign(createPermission('granted', 'granted'), {
    BarcodeCamera: (props) => <View testID="camera" {...props} />,

    /** Reports `code` to the open camera in `frameCount` consecutive callbacks. */
    async scan(code, frameCount = 1) {
      const { isPaused, onScan } = (await screen.findByTestId('camera')).props;
      await act(async () => {
        for (let frame = 0; frame < frameCount && !isPaused; frame += 1) onScan(code);
      });
    },
  });
}

function createPush() {
  const listeners = new Set();
  const push = Object.assign(createPermission('granted', 'granted'), {
    isAvailable: true,
    /** The data of the notification that launches the app. */
    launchData: null,
    configureChannel: jest.fn(async () => {}),
    getToken: async () => 'ExponentPushToken[test-device]',
    clearToken: jest.fn(async () => {}),
    subscribeToTaps(listener) {
      if (push.launchData) listener(push.launchData);
      push.launchData = null;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tap: (data) => act(async () => listeners.forEach((listener) => listener(data))),
  });
  return push;
}

function createConnectivity() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async setConnected(value) {
      isConnected = value;
      await act(async () => listeners.forEach((listener) => listener(value)));
    },
  };
}

function createTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** Device services with controls for a test. Calls without a result are recorded by `jest.fn`. */
export function createFakeDevice() {
  return {
    camera: createCamera(),
    push: createPush(),
    connectivity: createConnectivity(),
    tokenStorage: createTokenStorage(),
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    pickDate: (date) => fireEvent(screen.getByTestId('date-picker'), 'select', date),
    files: {
      takePhoto: jest.fn(async () => null),
      pickPhoto: jest.fn(async () => null),
      pickDocument: jest.fn(async () => null),
    },
    sharing: { shareFile: jest.fn(async () => {}), deleteSharedFiles: jest.fn() },
    haptics: { vibrate: jest.fn() },
    system: {
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      getLanguageCode: () => 'en',
      createUuid: randomUUID,
      hideSplashScreen: jest.fn(),
    },
  };
}

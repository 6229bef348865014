import { nativeDevice } from '.';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('loads without an Expo project id, with push unavailable', () => {
  expect(nativeDevice.push.isAvailable).toBe(false);
});

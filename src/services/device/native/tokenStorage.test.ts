import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

beforeEach(() => tokenStorage.setToken('token'));

it('returns the stored token', async () => {
  expect(await tokenStorage.getToken()).toBe('token');
});

it('returns null after the token is deleted', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('keeps the token out of a backup that another phone could restore', () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'this device only',
  });
});

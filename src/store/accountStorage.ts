import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Account } from './sessionSlice';

const ACCOUNT_KEY = 'account';

export async function loadAccount(): Promise<Account | null> {
  const json = await AsyncStorage.getItem(ACCOUNT_KEY);
  return json === null ? null : JSON.parse(json);
}

export function saveAccount(account: Account): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function deleteAccount(): Promise<void> {
  return AsyncStorage.removeItem(ACCOUNT_KEY);
}

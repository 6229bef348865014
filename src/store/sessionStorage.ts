import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Account } from './sessionSlice';
import type { OpenWrite } from './writesSlice';

const ACCOUNT_KEY = 'account';
const WRITES_KEY = 'writes';

export async function loadAccount(): Promise<Account | null> {
  return JSON.parse((await AsyncStorage.getItem(ACCOUNT_KEY)) ?? 'null');
}

export function saveAccount(account: Account): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function deleteAccount(): Promise<void> {
  return AsyncStorage.removeItem(ACCOUNT_KEY);
}

export async function loadOpenWrites(): Promise<OpenWrite[]> {
  return JSON.parse((await AsyncStorage.getItem(WRITES_KEY)) ?? '[]');
}

export function saveOpenWrites(writes: OpenWrite[]): Promise<void> {
  if (writes.length === 0) return AsyncStorage.removeItem(WRITES_KEY);
  return AsyncStorage.setItem(WRITES_KEY, JSON.stringify(writes));
}

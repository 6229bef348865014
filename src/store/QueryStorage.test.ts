import AsyncStorage from '@react-native-async-storage/async-storage';

import { QueryStorage } from './QueryStorage';

const MEGABYTE = 1024 * 1024;

async function getStoredValues() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, value]) => value);
}

async function store(results) {
  const storage = new QueryStorage();
  await storage.load();
  for (const [key, data] of Object.entries(results)) {
    jest.advanceTimersByTime(1);
    storage.set(key, data);
  }
  await storage.flush();
  return storage;
}

async function readAfterRestart(key) {
  const storage = new QueryStorage();
  await storage.load();
  return storage.get(key)?.data;
}

it('returns a result after a restart', async () => {
  await store({ orders: [{ number: 'PO-0001' }] });

  expect(await readAfterRestart('orders')).toEqual([{ number: 'PO-0001' }]);
});

it('keeps each value under the 2 MB that Android allows', async () => {
  const text = '€'.repeat(1_200_000);

  await store({ products: text });

  const byteCounts = (await getStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(2 * MEGABYTE);
  expect((await readAfterRestart('products')) === text).toBe(true);
});

it('does not split a surrogate pair between two values', async () => {
  await store({ products: '💉'.repeat(300_000) });

  const values = await getStoredValues();
  expect(values.every((value) => Buffer.from(value).toString() === value)).toBe(true);
});

it('evicts the oldest result to stay under the 6 MB that Android allows', async () => {
  const text = 'x'.repeat(2 * MEGABYTE);

  await store({ first: text, second: text, third: text });

  expect(Buffer.byteLength((await getStoredValues()).join(''))).toBeLessThan(6 * MEGABYTE);
  expect(await readAfterRestart('first')).toBeUndefined();
  expect(await readAfterRestart('third')).toHaveLength(text.length);
});

it('keeps the pinned result however many newer ones follow', async () => {
  const storage = await store({ products: ['Nitrile gloves'] });
  storage.pin('products');

  jest.advanceTimersByTime(1);
  for (let index = 0; index < 400; index += 1) storage.set(`detail-${index}`, {});
  await storage.flush();

  expect(await readAfterRestart('products')).toEqual(['Nitrile gloves']);
});

it('removes the surplus values of a result that shrank', async () => {
  await store({ products: 'x'.repeat(MEGABYTE) });

  await store({ products: 'short' });

  expect((await getStoredValues()).join('').length).toBeLessThan(100);
});

it('leaves nothing when cleared during a write', async () => {
  const storage = await store({ orders: [] });
  storage.set('products', []);
  void storage.flush();

  await storage.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

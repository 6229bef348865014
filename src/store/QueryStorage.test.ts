import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { QueryStorage } from './QueryStorage';

const MEGABYTE = 1024 * 1024;

function createProduct() {
  return {
    id: randomUUID(),
    center_id: randomUUID(),
    name: 'Catéter intravenoso de seguridad 22 G × 25 mm, estéril, sin látex',
    sku: 'CAT-22G-0025',
    unit: 'syringe',
    barcode: '08437719296288',
    barcodes: [
      { code: '08437719296288', unit_count: '1' },
      { code: '18437719296285', unit_count: '50' },
    ],
    min_level: '100',
    max_level: '1000',
    pack_size: '50',
    supplier_id: randomUUID(),
    supplier_name: 'Suministros Médicos del Mediterráneo, S.L.',
    supplier_sku: 'SMM-381423',
    total_quantity: '850',
    expired_quantity: '0',
    on_order_quantity: '200',
    next_expiry_date: '2029-04-30',
    is_below_min: false,
    is_above_max: false,
    is_expiring: false,
    has_movements: true,
    updated_at: '2027-01-11T09:41:00.123456Z',
  };
}

function createLot() {
  return {
    lot: 'B2701-1148',
    expiry_date: '2029-04-30',
    quantity: '250',
    is_expired: false,
    is_expiring: false,
  };
}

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

it('returns a list whose records have different fields', async () => {
  const alerts = [{ kind: 'below_min' }, { kind: 'expiring', lot: 'L1' }];

  await store({ alerts });

  expect(await readAfterRestart('alerts')).toEqual(alerts);
});

it('keeps 5,000 products with every field filled, and their 15,000 lots', async () => {
  const products = Array.from({ length: 5_000 }, createProduct);
  const lots = Object.fromEntries(products.map(({ id }) => [id, [1, 2, 3].map(createLot)]));

  await store({ products, lots });

  expect(await readAfterRestart('products')).toHaveLength(5_000);
  expect(Object.values(await readAfterRestart('lots')).flat()).toHaveLength(15_000);
  expect(Buffer.byteLength((await getStoredValues()).join(''))).toBeLessThan(5 * MEGABYTE);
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

import { readFile } from 'node:fs/promises';

import type { ApiClient } from './support/ApiClient';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { pickFile } from './support/pickFile';

const MAX_RECEIVING_TAP_COUNT = 15;
const GTINS = [
  '08437719100004',
  '08437719107010',
  '08437719114025',
  '08437719121030',
  '08437719128046',
  '08437719135051',
  '08437719142066',
  '08437719149072',
  '08437719156087',
  '08437719163092',
];

/** Creates a product without stock, so that its suggested quantity is 10. */
function createLowProduct(api: ApiClient, name: string, barcode: string, supplierId: string) {
  return api.post('/products', {
    name,
    barcode,
    unit: 'box',
    min_level: 2,
    max_level: 10,
    supplier_id: supplierId,
  });
}

function scanPackage(app: AppDriver, gtin: string, lot: string) {
  return app.scan(`]d201${gtin}1735043010${lot}`);
}

async function checkScannedPackage(app: AppDriver, gtin: string, lot: string) {
  await scanPackage(app, gtin, lot);
  await expect(app.getField('Lot')).toHaveValue(lot);
  await app.tap('OK');
  await expect(app.getField('Lot')).toBeHidden();
}

async function startExpectedDelivery(app: AppDriver, noteNumber: string) {
  await app.tap(/^Receive order/);
  await expect(app.getField('Note number')).toBeFocused();
  await app.page.keyboard.type(noteNumber);
  await app.tap('Save and scan');
}

async function confirmNote(app: AppDriver) {
  await app.tap('Confirm into stock');
  await app.tap('Add to stock');
  await expect(app.getText('Verified and added to stock')).toBeVisible();
}

test('goes from low stock to a received order through two notes', async ({
  api,
  app,
  signInAs,
}) => {
  const supplier = await api.post('/suppliers', { name: 'Norte', email: 'orders@norte.example' });
  await createLowProduct(api, 'Gauze', GTINS[0], supplier.id);
  await createLowProduct(api, 'Gloves', GTINS[1], supplier.id);
  await signInAs('manager');

  await test.step('send the order', async () => {
    await app.tap(/Below minimum/);
    await app.tap('Draft orders by supplier');
    await app.tap(/^Review and send/);
    await app.tap('Send by email');
    await expect(app.getText('No drafts to send')).toBeVisible();
    await app.tap('Back');
    await app.openTab('Home');
    await app.tap(/Delivery notes/);
  });

  await test.step('receive two lots of gauze and 7 of 10 gloves', async () => {
    await startExpectedDelivery(app, 'A-1');
    await scanPackage(app, GTINS[0], 'GA1');
    await app.getField('Received quantity').fill('6');
    await app.tap('Add another lot');
    await expect(app.getText('Expected 6 boxes')).toBeVisible();
    await app.tap('OK');
    await expect(app.getField('Lot')).toBeHidden();
    await checkScannedPackage(app, GTINS[0], 'GA2');
    await scanPackage(app, GTINS[1], 'GL1');
    await app.getField('Received quantity').fill('7');
    await app.tap('Discrepancy');
    await app.getField('Comment').fill('3 on back order');
    await app.tap('Save discrepancy');
    await confirmNote(app);
    expect((await api.get('/orders')).items).toMatchObject([{ status: 'partially_received' }]);
  });

  await test.step('receive the remaining gloves', async () => {
    await app.tap('Back');
    await startExpectedDelivery(app, 'A-2');
    await checkScannedPackage(app, GTINS[1], 'GL2');
    await confirmNote(app);
  });

  await app.tap(/Order PO-0001/);
  await expect(app.getText('Received').first()).toBeVisible();
  const { items: lots } = await api.get('/lots');
  expect(Object.fromEntries(lots.map(({ lot, quantity }) => [lot, quantity]))).toEqual({
    GA1: '6',
    GA2: '4',
    GL1: '7',
    GL2: '3',
  });
});

test('receives 10 lines as ordered within 15 taps from Home', async ({ api, app, signInAs }) => {
  const supplier = await api.post('/suppliers', { name: 'Norte' });
  const products = await Promise.all(
    GTINS.map((gtin, index) => createLowProduct(api, `Product ${index}`, gtin, supplier.id)),
  );
  const lines = products.map(({ id }) => ({ product_id: id, quantity: 10 }));
  const order = await api.post('/orders', { supplier_id: supplier.id, lines });
  await api.post(`/orders/${order.id}/send`);
  await signInAs('manager');

  await app.tap(/Delivery notes/);
  await startExpectedDelivery(app, 'A-1');
  for (const [index, gtin] of [...GTINS].reverse().entries()) {
    await checkScannedPackage(app, gtin, `L${index}`);
  }
  await confirmNote(app);

  expect(app.tapCount).toBeLessThanOrEqual(MAX_RECEIVING_TAP_COUNT);
  expect((await api.get(`/orders/${order.id}`)).status).toBe('received');
});

test('downloads an attached PDF unchanged', async ({ api, app, page, signInAs }) => {
  const supplier = await api.post('/suppliers', { name: 'Norte' });
  await api.post('/delivery-notes', { supplier_id: supplier.id, note_number: 'A-1' });
  const content = Buffer.from('%PDF-1.7 albarán');
  await signInAs('staff');
  await app.openTab('Delivery notes');
  await app.tap(/A-1/);
  await app.tap('Attachments');

  await pickFile(app, 'PDF', 'albarán.pdf', content);
  const download = page.waitForEvent('download');
  await app.tap(app.getText('albarán.pdf'));

  expect(await readFile(await (await download).path())).toEqual(content);
});

test('scrolls to the first unchecked line of a long note', async ({ api, app, signInAs }) => {
  const supplier = await api.post('/suppliers', { name: 'Norte' });
  const { id } = await api.post('/products', { name: 'Gauze', unit: 'pack' });
  const lines = Array.from({ length: 200 }, (_, index) => ({
    product_id: id,
    expected_quantity: 1,
    check: index === 150 ? 'unchecked' : 'ok',
  }));
  await api.post('/delivery-notes', { supplier_id: supplier.id, note_number: 'A-1', lines });
  await signInAs('staff');
  await app.openTab('Delivery notes');

  await app.tap(/A-1/);

  await expect(app.getButton('OK')).toBeInViewport();
});

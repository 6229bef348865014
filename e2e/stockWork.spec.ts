import { expect, test } from './support/fixtures';

const GTIN = '08437719042656';
const PACKAGE = `(01)${GTIN}(17)490430(10)LD4471`;

test('staff create and receive an unknown product in 4 taps from Home', async ({
  app,
  api,
  signInAs,
}) => {
  await signInAs('staff');

  await app.tap('Record entry');
  await app.scan(PACKAGE);
  await app.tap('Create product with this code');
  await app.getField('Name').fill('Articaine');
  await app.tap('Save');
  await app.tap('Add 1 unit');

  await expect(app.getText('Added 1 unit · 1 in stock')).toBeVisible();
  expect((await api.get('/lots')).items).toMatchObject([
    { lot: 'LD4471', expiry_date: '2049-04-30' },
  ]);
  expect(app.tapCount).toBe(4);
});

test('staff scan the lot of a product that they chose by name', async ({ app, api, signInAs }) => {
  await api.post('/products', { name: 'Sutures' });
  await signInAs('staff');

  await app.tap('Record entry');
  await app.tap('Search by name');
  await app.tap(/^Sutures/);
  await app.tap('Scan the lot');
  await app.scan('(17)490228(10)S7730');

  await expect(app.getField('Lot')).toHaveValue('S7730');
  await expect(app.getField('Expiry')).toHaveValue('28 Feb 2049');
});

test('staff take an item in 2 taps from Home after recording entries', async ({
  app,
  api,
  signInAs,
}) => {
  const { id } = await api.post('/products', { name: 'Gauze', barcode: GTIN });
  await api.post('/movements/entry', { product_id: id, quantity: 5 });
  await signInAs('staff');
  await app.tap('Record entry');
  await app.openTab('Home');
  app.resetTapCount();

  await app.tap('Record exit');
  await app.scan(GTIN);
  await app.tap('Take 1 unit');

  await expect(app.getText('Took 1 unit · 4 left')).toBeVisible();
  expect(app.tapCount).toBe(2);
});

test('staff discard an expired lot in 3 taps from Home', async ({ app, api, signInAs }) => {
  const { id } = await api.post('/products', { name: 'Lidocaine gel', unit: 'tube' });
  await api.post('/movements/entry', {
    product_id: id,
    quantity: 2,
    expiry_date: '2020-01-31',
    confirm_expired: true,
  });
  await signInAs('staff');

  await app.tap(/^Batches expiring/);
  await app.tap('Discard Lidocaine gel');
  await app.tap('Discard 2 tubes');

  await expect(app.getText('Discarded 2 tubes · 0 left')).toBeVisible();
  expect(app.tapCount).toBe(3);
});

test('staff read the batches of a product that they never opened, offline', async ({
  app,
  api,
  page,
  signInAs,
}) => {
  const { id } = await api.post('/products', { name: 'Gauze' });
  await api.post('/movements/entry', { product_id: id, quantity: 5, lot: 'G1' });
  const lotsResponse = page.waitForResponse(/\/lots\?/);
  await signInAs('staff');
  await (await lotsResponse).finished();
  await app.openTab('Stock');
  await app.getButton(/^Gauze/).waitFor();

  await page.context().setOffline(true);
  await app.tap(/^Gauze/);

  await expect(app.getText('Lot G1')).toBeVisible();
});

test('an admin stocks the first product of a new center in 4 taps from Home', async ({
  app,
  signInAs,
}) => {
  await signInAs('admin');

  await app.tap(/^Add a product/);
  await app.getField('Name').fill('Cotton rolls');
  await app.getField('Minimum').fill('5');
  await app.getField('Maximum').fill('20');
  await app.tap('Save');
  await app.tap('Record entry');
  await app.getField('Quantity').fill('12');
  await app.tap('Add 12 units');

  await expect(app.getText('In stock')).toBeVisible();
  expect(app.tapCount).toBe(4);
});

test("an admin posts a colleague's count in 3 taps from Home", async ({
  app,
  api,
  page,
  createApiClient,
  signInAs,
}) => {
  const { id } = await api.post('/products', { name: 'Gauze' });
  await api.post('/movements/entry', { product_id: id, quantity: 10 });
  const staffApi = await createApiClient('staff');
  const count = await staffApi.post('/stock-counts', {});
  const lines = [{ product_id: id, lot: '', expiry_date: null, counted_quantity: 9 }];
  await staffApi.post(`/stock-counts/${count.id}/lines`, { lines });
  await signInAs('admin');

  await app.tap(/^Count SC-0001/);
  await app.tap('Post count');
  await app.tap(page.getByRole('dialog').getByRole('button', { name: 'Post count' }));

  await expect(app.getText('Count SC-0001 posted')).toBeVisible();
  expect(app.tapCount).toBe(3);
});

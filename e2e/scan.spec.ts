import { expect, test } from './support/fixtures';

const GTIN = '08437719042656';
const LATER_PACKAGE = `]d201${GTIN}1749053110LATE\u001d21SN1`;
const EARLIER_PACKAGE = `]d201${GTIN}1749033110EARLY`;
const PRODUCT = { name: 'Composite A2', sku: 'CMP', unit: 'syringe', barcode: GTIN };

test('scans a DataMatrix into an entry, exits across two batches and shows the history', async ({
  app,
  api,
  page,
  signInAs,
}) => {
  const { id } = await api.post('/products', PRODUCT);
  await api.post('/movements/entry', {
    product_id: id,
    quantity: 2,
    lot: 'EARLY',
    expiry_date: '2049-03-31',
  });
  await signInAs('manager');

  await app.openTab('Scan');
  await app.tap(page.getByRole('radio', { name: 'Entry' }));
  await app.scan(LATER_PACKAGE);
  await expect(app.getField('Lot')).toHaveValue('LATE');
  await expect(app.getField('Expiry')).toHaveValue('31 May 2049');
  await app.getField('Quantity').fill('5');
  await app.tap('Add 5 syringes');
  await expect(app.getText('Added 5 syringes · 7 in stock')).toBeVisible();

  await app.tap(page.getByRole('radio', { name: 'Exit' }));
  await app.scan(EARLIER_PACKAGE);
  await app.getField('Quantity').fill('3');
  await app.tap('Take 3 syringes');
  await expect(app.getText('Took 3 syringes · 4 left')).toBeVisible();

  await app.openTab('Stock');
  await app.tap(page.getByRole('button', { name: /Composite A2/ }));
  for (const quantity of ['+5', '−2', '−1']) await expect(app.getText(quantity)).toBeVisible();
  const { items } = await api.get(`/movements?product_id=${id}&type=entry`);
  expect(items[0]).toMatchObject({
    lot: 'LATE',
    serial_number: 'SN1',
    scanned_code: LATER_PACKAGE,
  });
});

test('takes a scanned item in 2 taps, and each further item in 1', async ({
  app,
  api,
  signInAs,
}) => {
  for (const name of ['Gauze', 'Masks']) {
    const { id } = await api.post('/products', { name, barcode: name });
    await api.post('/movements/entry', { product_id: id, quantity: name === 'Gauze' ? 5 : 9 });
  }
  await signInAs('staff');

  await app.openTab('Scan');
  await app.scan('Gauze');
  await app.tap('Take 1 unit');
  await expect(app.getText('Took 1 unit · 4 left')).toBeVisible();
  expect(app.tapCount).toBe(2);

  await app.scan('Masks');
  await app.tap('Take 1 unit');
  await expect(app.getText('Took 1 unit · 8 left')).toBeVisible();
  expect(app.tapCount).toBe(3);
});

test('shows the stock and expiry of a scanned product in 1 tap', async ({ app, api, signInAs }) => {
  const { id } = await api.post('/products', PRODUCT);
  await api.post('/movements/entry', { product_id: id, quantity: 12, expiry_date: '2049-03-31' });
  await signInAs('staff');

  await app.openTab('Scan');
  await app.scan('8437719042656');

  await expect(app.getText('CMP · 12 syringes in stock')).toBeVisible();
  await expect(app.getText('31 Mar 2049 · leaves 11')).toBeVisible();
  expect(app.tapCount).toBe(1);
});

const LABELS = [
  {
    name: 'a split HIBC label',
    barcode: 'E742GZ10451',
    codes: ['+E742GZ104511', '+$$3290615W2041C'],
    lot: 'W204',
  },
  {
    name: 'a HIBC code that ends in a space',
    barcode: 'E742GZ10451',
    codes: ['+E742GZ10451/$$3281031K189Z '],
    lot: 'K189Z',
  },
  {
    name: 'a percent-encoded Digital Link',
    barcode: GTIN,
    codes: [`https://id.gs1.org/01/${GTIN}/10/A%2F17?17=300930`],
    lot: 'A/17',
  },
];

for (const { name, barcode, codes, lot } of LABELS) {
  test(`fills the lot from ${name}`, async ({ app, api, page, signInAs }) => {
    await api.post('/products', { ...PRODUCT, barcode });
    await signInAs('staff');
    await app.openTab('Scan');
    await app.tap(page.getByRole('radio', { name: 'Entry' }));

    for (const code of codes) await app.scan(code);

    await expect(app.getField('Lot')).toHaveValue(lot);
  });
}

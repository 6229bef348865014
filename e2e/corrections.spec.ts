import { expect, test } from './support/fixtures';

let product;

async function listLots(api) {
  const { items } = await api.get(`/lots?product_id=${product.id}`);
  return items.map(({ lot, expiry_date, quantity }) => [lot, expiry_date, quantity]);
}

test.beforeEach(async ({ api, app, signInAs }) => {
  product = await api.post('/products', { name: 'Lidocaine 2% gel', unit: 'tube' });
  const entry = { product_id: product.id, confirm_expired: true };
  await api.post('/movements/entry', {
    ...entry,
    lot: 'OLD',
    expiry_date: '2020-01-31',
    quantity: 2,
  });
  await api.post('/movements/entry', {
    ...entry,
    lot: 'NEW',
    expiry_date: '2099-01-31',
    quantity: 10,
  });
  await signInAs('manager');
  await app.openTab('Stock');
  await app.tap(/^Lidocaine 2% gel/);
});

test('discards an expired lot', async ({ app, api }) => {
  await app.tap(app.getText('Lot OLD'));
  await app.tap('Discard');
  await app.tap('Discard 2 tubes');

  await expect(app.getText('Discarded, expired · lot OLD')).toBeVisible();
  expect(await listLots(api)).toEqual([['NEW', '2099-01-31', '10']]);
});

test('undoes an exit from its toast', async ({ app, api }) => {
  await app.tap(app.getText('Lot OLD'));
  await app.tap('Discard');
  await app.tap('Discard 2 tubes');
  await expect(app.getText('10 tubes')).toBeVisible();
  await app.tap('Record exit');
  await app.tap('Take 1 tube');
  await expect(app.getText('9 tubes')).toBeVisible();

  await app.tap('Undo');

  await expect(app.getText('Undone · 10 tubes in stock')).toBeVisible();
  expect(await listLots(api)).toEqual([['NEW', '2099-01-31', '10']]);
});

test('undoes an entry from the history, and the Stock list follows', async ({ app }) => {
  await app.tap(app.getText('Entry · lot OLD'));
  await app.tap('Undo');
  await expect(app.getText('Reversal · lot OLD')).toBeVisible();

  await app.tap('Back');

  await expect(app.getButton(/^Lidocaine 2% gel/)).toContainText('10 tubes');
});

test('corrects a mistyped lot and expiry', async ({ app, api }) => {
  await app.tap(app.getText('Lot OLD'));
  await app.tap('Correct lot or expiry');
  await app.getField('Lot').fill('K2207');
  await app.getField('Expiry').fill('04/98');
  await app.tap('Save correction');

  await expect(app.getText('Lot correction · lot K2207')).toBeVisible();
  expect(await listLots(api)).toEqual([
    ['K2207', '2098-04-30', '2'],
    ['NEW', '2099-01-31', '10'],
  ]);
});

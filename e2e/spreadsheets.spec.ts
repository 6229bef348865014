import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { pickFile } from './support/pickFile';

const CLINIC_FILE = Buffer.from(
  [
    'Inventario de enero',
    '',
    'Artículo;Ref.;Contado;Lote;Caducidad',
    'Gasa estéril;00123;4;L1;03/04/2039',
    'Gasa estéril;00123;2,5;L2;05/06/2039',
    'Mascarillas;M1;muchas;;',
  ].join('\r\n'),
  'latin1',
);

test('a manager goes from the empty Stock list to imported stock', async ({
  app,
  api,
  page,
  signInAs,
}) => {
  await signInAs('manager');
  await app.openTab('Stock');
  await app.tap('Import a spreadsheet');
  await pickFile(app, 'Choose file', 'inventario.csv', CLINIC_FILE);

  await app.getField('Contado').selectOption({ label: 'Quantity in stock' });
  await app.tap('Continue');
  await app.tap(page.getByRole('radio', { name: '3 April 2039' }));
  await app.tap('Continue');
  await expect(app.getText('Row 6 · Contado')).toBeVisible();
  await app.tap(page.getByRole('checkbox', { name: 'Skip the row with errors' }));
  await app.tap('Import');
  await app.tap('View stock');

  await expect(page.getByRole('button', { name: /Gasa estéril/ })).toContainText('6.5');
  expect((await api.get('/batches')).items).toMatchObject([
    { lot: 'L1', expiry_date: '2039-04-03', quantity: '4' },
    { lot: 'L2', expiry_date: '2039-06-05', quantity: '2.5' },
  ]);
});

test('the shared stock export imports again without a change', async ({
  app,
  api,
  page,
  signInAs,
}) => {
  const product = await api.post('/products', { name: 'Gauze', unit: 'pack' });
  await api.post('/movements/entry', { product_id: product.id, quantity: '4', lot: '0042' });
  await signInAs('manager');
  await app.openTab('More');
  await app.tap(/^Export/);
  const download = page.waitForEvent('download');
  await app.tap('Share spreadsheet');
  const workbook = await readFile(await (await download).path());

  await app.tap('Back');
  await app.tap(/^Import products/);
  await pickFile(app, 'Choose file', 'stock.xlsx', workbook);
  await app.tap('Continue');

  await expect(app.getText('There is nothing to import')).toBeVisible();
  await expect(app.getText(/quantity in 1 row is not added/)).toBeVisible();
});

import { expect, test } from './support/fixtures';

test('creates a product with a scanned barcode, then edits its levels', async ({
  app,
  api,
  signInAs,
}) => {
  await signInAs('manager');
  await app.openTab('Stock');
  await app.tap('Add product');
  await app.getField('Name').fill('Composite A2');
  await app.getField('Unit').selectOption('syringe');
  await app.tap('Scan barcode');

  await app.scan('(01)08412345678905(17)290430(10)B1721');
  await expect(app.getField('Barcode')).toHaveValue('08412345678905');
  await app.tap('Save');

  await app.tap('Edit');
  await app.getField('Minimum').fill('1,5');
  await app.getField('Maximum').fill('30');
  await app.tap('Save');

  await expect(app.getText('Min 1.5 · Max 30')).toBeVisible();
  expect((await api.get('/products')).items).toMatchObject([
    { unit: 'syringe', barcode: '08412345678905', min_level: '1.5' },
  ]);
});

import { expect, test } from './support/fixtures';

const BARCODE = '8437719042656';

test('a count keeps an exit that happens between counting and posting', async ({
  api,
  app,
  signInAs,
}) => {
  const gauze = await api.post('/products', { name: 'Gauze', unit: 'pack', barcode: BARCODE });
  await api.post('/movements/entry', { product_id: gauze.id, quantity: 10, lot: 'L1' });
  await signInAs('manager');

  await app.openTab('More');
  await app.tap(app.getText('Stock counts'));
  await app.tap('New count');
  await app.tap('Start count');
  await app.tap('Scan to count');
  await app.scan(BARCODE);
  await app.tap('Decrease Counted, Lot L1');
  await app.tap('Save count');
  await expect(app.getText('Counted Gauze')).toBeVisible();
  await app.tap('Done');

  await api.post('/movements/exit', { product_id: gauze.id, quantity: 2 });
  await app.tap('Post count');
  await app.tap(app.page.getByRole('dialog').getByRole('button', { name: 'Post count' }));

  await expect(app.getText('Count SC-0001 posted')).toBeVisible();
  expect((await api.get(`/products/${gauze.id}`)).total_quantity).toBe('7');
});

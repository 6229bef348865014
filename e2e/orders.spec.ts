import type { ApiClient } from './support/ApiClient';
import { expect, test } from './support/fixtures';

const SUPPLIER_NAMES = ['Dermapharm', 'Meditrade', 'Norte', 'SteriLine'];
const MAX_REORDER_TAP_COUNT = 12;

function createSupplier(api: ApiClient, name: string) {
  return api.post('/suppliers', { name, email: `orders@${name.toLowerCase()}.example` });
}

/** Creates a product without stock that needs 35 units, in boxes of 10. */
function createLowProduct(api: ApiClient, name: string, supplierId?: string) {
  return api.post('/products', {
    name,
    unit: 'unit',
    min_level: 10,
    max_level: 35,
    pack_size: 10,
    supplier_id: supplierId,
  });
}

test('reorders everything low from 4 suppliers within 12 taps', async ({ api, app, signInAs }) => {
  for (const name of SUPPLIER_NAMES) {
    await createLowProduct(api, `Gauze from ${name}`, (await createSupplier(api, name)).id);
  }
  await signInAs('manager');

  await app.tap(/Below minimum/);
  await app.tap('Draft orders by supplier');
  const reviewButtons = app.getButton(/^Review and send/);
  for (let draftCount = SUPPLIER_NAMES.length; draftCount > 0; draftCount -= 1) {
    await expect(reviewButtons).toHaveCount(draftCount);
    await app.tap(reviewButtons.first());
    await app.tap('Send by email');
  }

  await expect(app.getText('No drafts to send')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(MAX_REORDER_TAP_COUNT);
  await expect
    .poll(async () => (await api.get('/orders')).items)
    .toMatchObject(
      SUPPLIER_NAMES.map(() => ({ email_status: 'sent', lines: [{ quantity: '40' }] })),
    );
});

test('emails a new order to a supplier added in the editor', async ({ api, app, signInAs }) => {
  await createLowProduct(api, 'Gauze');
  await signInAs('manager');
  await app.openTab('Orders');
  await app.tap('New order');

  await app.tap('New supplier');
  await app.getField('Name').fill('Norte');
  await app.getField('Email').fill('orders@norte.example');
  await app.tap('Add supplier');
  await app.tap('Add product');
  await app.tap(/^Gauze/);
  await app.tap('Send to supplier');
  await app.tap('Send by email');

  await expect(app.getText('To orders@norte.example, with the PDF')).toBeVisible();
});

test("adds a product to its preferred supplier's draft", async ({ api, app, signInAs }) => {
  const supplier = await createSupplier(api, 'Norte');
  await api.post('/orders', { supplier_id: supplier.id });
  await createLowProduct(api, 'Gauze', supplier.id);
  await signInAs('manager');
  await app.openTab('Stock');
  await app.tap(/^Gauze/);

  await app.tap('Add to order');
  await app.tap('Add to draft');
  await app.tap('Open');

  await expect(app.getText('Order PO-0001')).toBeVisible();
  await expect(app.getField('Quantity of Gauze')).toHaveValue('40');
});

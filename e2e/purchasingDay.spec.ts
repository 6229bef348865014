import { expect, test } from './support/fixtures';

const GTIN = '08437719100004';

test('a manager orders, staff check a short delivery, and the manager closes the order', async ({
  api,
  app,
  signInAs,
}) => {
  const supplier = await api.post('/suppliers', { name: 'Norte' });
  const levels = { min_level: 2, max_level: 10, supplier_id: supplier.id };
  await api.post('/products', { name: 'Gauze', unit: 'box', barcode: GTIN, ...levels });

  async function switchUser(role: 'manager' | 'staff') {
    await app.page.evaluate(() => {
      localStorage.clear();
      sessionStorage.clear();
    });
    await signInAs(role);
  }

  await test.step('the manager scans the empty box and emails its supplier', async () => {
    await signInAs('manager');
    await app.openTab('Orders');
    await app.tap('New order');
    await app.tap('Scan');
    await app.scan(GTIN);
    await app.tap('Send to supplier');
    await app.tap('Add email address');
    await app.getField('Email').fill('orders@norte.example');
    await app.tap('Save');
    await app.tap('Send by email');
    await expect(app.getText('To orders@norte.example, with the PDF')).toBeVisible();
  });

  await test.step('staff receive 6 of 10', async () => {
    await switchUser('staff');
    await app.tap(/Delivery notes/);
    await app.tap(/^Receive order/);
    await app.getField('Note number').fill('A-1');
    await app.tap('Save and scan');
    await app.scan(`]d201${GTIN}1735043010L1`);
    await app.getField('Received quantity').fill('6');
    await app.tap('Discrepancy');
    await app.getField('Comment').fill('Discontinued');
    await app.tap('Save discrepancy');
    await app.tap('Done');
  });

  await test.step('the manager confirms the note and closes the remainder', async () => {
    await switchUser('manager');
    await app.tap(/Open orders/);
    await app.tap(/PO-0001/);
    await app.tap('Check delivery');
    await app.tap('Confirm into stock');
    await app.tap('Add to stock');
    await expect(app.getText('Verified and added to stock')).toBeVisible();
    await app.tap('Back');
    await app.tap('More actions');
    await app.tap('Close remainder');
    await app.tap('Close remainder');
  });

  await expect(app.getText('4 not delivered')).toBeVisible();
});

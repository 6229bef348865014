import { expect, test } from './fixtures';
import { LONG_NAME, REQUEST_STATES, scrollToEnd } from './support';

async function openProduct(app, t, name) {
  await app.openTab(t('products:list.title'));
  await app.getField(t('products:search.placeholder')).fill(name);
  await app.tap(new RegExp(`^${name}`));
}

test('Stock list', async ({ app, page, t, capture, signInToDemo }) => {
  await signInToDemo('manager');
  await app.openTab(t('products:list.title'));
  await capture('stock');
  await app.tap(page.getByRole('radio', { name: t('products:status.below_min') }));
  await capture('stock-below-minimum');
  await page.context().setOffline(true);
  await capture('stock-offline');
  await app.getField(t('products:search.placeholder')).fill('zzz');
  await capture('stock-no-matches');
  await app.tap(t('lists.clearFilters'));
  await app.tap(/^Articaine/);
  await capture('product-detail-offline');
});

test('Stock list without products', async ({ app, t, capture, signInAs }) => {
  await signInAs('manager');
  await app.openTab(t('products:list.title'));
  await capture('stock-empty');
  await app.tap(t('products:list.add'));
  await app.getField(t('products:fields.minLevel')).fill('10');
  await app.getField(t('products:fields.maxLevel')).fill('5');
  await app.tap(t('actions.save'));
  await capture('product-editor-invalid');
  await app.tap(t('actions.back'));
  await capture('product-editor-leaving');
});

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`Stock list and Product detail, ${state}`, async ({
    app,
    page,
    t,
    capture,
    signInToDemo,
  }) => {
    await interceptRequests(page, /\/(products\?|lots|movements|forecasts)/);
    await signInToDemo('staff');
    await app.openTab(t('products:list.title'));
    await capture(`stock-${state}`);
    await app.openTab(t('session:tabs.HomeTab'));
    await app.tap(/^Lidocaine/);
    await capture(`product-detail-${state}`);
  });
}

test('Product detail and editor', async ({ app, page, t, capture, signInToDemo }) => {
  await signInToDemo('manager');
  await openProduct(app, t, 'Composite A2');
  await capture('product-detail');
  await app.tap(t('actions.more'));
  await capture('product-menu');
  await app.tap(t('actions.close'));

  await scrollToEnd(page);
  await capture('product-detail-end');
  await app.tap(t('actions.edit'));
  await capture('product-editor');
  await scrollToEnd(page);
  await capture('product-editor-end');
});

test('Product detail and editor for staff', async ({ app, t, capture, signInToDemo }) => {
  await signInToDemo('staff');
  await openProduct(app, t, 'Composite A2');
  await capture('product-detail-staff');
  await app.tap(t('actions.edit'));
  await capture('product-editor-staff');
});

test('Product detail without stock', async ({ app, api, t, capture, signInAs }) => {
  await api.post('/products', { name: 'Bibs', unit: 'pack' });
  await signInAs('manager');
  await openProduct(app, t, 'Bibs');
  await capture('product-detail-no-stock');
  await app.tap(t('actions.edit'));
  await app.tap(t('products:editor.delete'));
  await capture('product-delete');
});

test('A long name, large quantities and corrections', async ({
  app,
  api,
  t,
  capture,
  signInAs,
}) => {
  const { id } = await api.post('/products', {
    name: LONG_NAME,
    unit: 'cartridge',
    min_level: 250000,
    max_level: 900000,
  });
  const entry = { product_id: id, confirm_expired: true };
  await api.post('/movements/entry', {
    ...entry,
    lot: 'S7730',
    expiry_date: '2026-01-31',
    quantity: 8,
  });
  await api.post('/movements/entry', {
    ...entry,
    lot: 'LD4471-2029-B-000017',
    quantity: '123456.5',
  });
  await signInAs('manager');
  await app.openTab(t('products:list.title'));
  await capture('stock-long');
  await app.tap(/^Absorbable/);
  await capture('product-detail-long');

  const lotRow = app.getText(t('lots.named', { lot: 'S7730' }));
  await app.tap(lotRow);
  await capture('lot-actions');
  await app.tap(t('movements:correction.action'));
  await capture('lot-correction');
  await app.tap(t('actions.close'));
  await app.tap(lotRow);
  await app.tap(t('movements:discard.action'));
  await capture('discard');
  await app.tap(new RegExp(`^${t('movements:discard.action')} 8`));
  await capture('discard-done');

  await app.tap(t('actions.edit'));
  await app.getField(t('products:fields.sku')).fill('MINE');
  await app.tap(t('products:editor.addBarcode'));
  await api.patch(`/products/${id}`, { supplier_sku: 'THEIRS' });
  await app.tap(t('actions.save'));
  await expect(app.getText(t('products:errors.edit_conflict'))).toBeVisible();
  await capture('product-editor-conflict');
});

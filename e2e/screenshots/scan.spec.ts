import type { ApiClient } from '../support/ApiClient';
import { test } from './fixtures';
import { LONG_NAME } from './support';

const GTIN = '08437719042656';

function getDateInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

async function createProduct(
  api: ApiClient,
  { name = 'Composite A2 syringe 4 g', dayCount = 18, quantity = 10 } = {},
) {
  const product = await api.post('/products', {
    name,
    sku: 'CMP-A2',
    unit: 'syringe',
    barcode: GTIN,
    min_level: 10,
    max_level: 30,
  });
  const entry = { product_id: product.id, confirm_expired: true };
  await api.post('/movements/entry', {
    ...entry,
    quantity: 2,
    lot: 'B1721',
    expiry_date: getDateInDays(dayCount),
  });
  await api.post('/movements/entry', {
    ...entry,
    quantity,
    lot: 'C0418',
    expiry_date: getDateInDays(260),
  });
  return product;
}

test.describe('with the camera', () => {
  test.beforeEach(async ({ app, signInAs, t }) => {
    await signInAs('staff');
    await app.openTab(t('session:tabs.ScanTab'));
  });

  test('camera states', async ({ app, page, capture, t }) => {
    await capture('scan-camera');
    await app.scan('(17)280229(10)S7730');
    await capture('scan-lot-barcode-first');
    await app.tap(t('scan:camera.typeCode'));
    await capture('scan-type-code');
    await app.tap(t('actions.close'));
    await page.context().setOffline(true);
    await capture('scan-offline');
  });

  test('exit', async ({ app, api, page, capture, t }) => {
    await createProduct(api);
    await app.scan(GTIN);
    await app.getField(t('inputs.quantity')).fill('30');
    await capture('scan-exit-short');
    await app.getField(t('inputs.quantity')).fill('3');
    await app.getField(t('inputs.quantity')).blur();
    await capture('scan-exit');
    await page.route('**/movements/exit', (route) => route.abort(), { times: 1 });
    await app.tap(t('scan:exit.submit', { quantity: `3 ${t('units.syringe', { count: 3 })}` }));
    await capture('scan-exit-unanswered');
    await app.tap(t('scan:unanswered.retry'));
    await capture('scan-exit-saved');
  });

  test('exit of another lot', async ({ app, api, page, capture }) => {
    await createProduct(api, { name: LONG_NAME, quantity: 250_000 });
    await app.scan(`(01)${GTIN}(10)C0418`);
    await capture('scan-exit-lot-choice');
    await app.tap(page.getByRole('radio', { name: 'C0418' }));
    await capture('scan-exit-lot-chosen');
  });

  test('exit with expired stock', async ({ app, api, capture }) => {
    await createProduct(api, { dayCount: -3 });
    await app.scan(GTIN);
    await capture('scan-exit-expired');
  });

  test('entry', async ({ app, api, page, capture, t }) => {
    await createProduct(api);
    await app.tap(page.getByRole('radio', { name: t('scan:mode.entry') }));
    await app.scan(GTIN);
    await capture('scan-entry-without-lot');
    await app.scan('(17)250930(10)LD4471');
    await capture('scan-entry');
    await app.tap(t('scan:entry.submit', { quantity: `1 ${t('units.syringe', { count: 1 })}` }));
    await capture('scan-entry-past-expiry');
  });

  test('entry of an ordered product', async ({ app, api, page, capture, t }) => {
    const product = await createProduct(api, { name: LONG_NAME });
    const supplier = await api.post('/suppliers', { name: 'Norte Dental Supply' });
    const lines = [{ product_id: product.id, quantity: 20 }];
    const order = await api.post('/orders', { supplier_id: supplier.id, lines });
    await api.post(`/orders/${order.id}/send`);
    await app.tap(page.getByRole('radio', { name: t('scan:mode.entry') }));
    await app.scan(`(01)${GTIN}(17)290430(10)LD4471`);
    await capture('scan-entry-on-order');
  });

  test('unknown code', async ({ app, api, page, capture, t }) => {
    await createProduct(api);
    await app.scan('28437719042650');
    await capture('scan-unknown-code');
    await app.tap(t('scan:unknown.link'));
    await app.tap(page.getByRole('dialog').getByRole('button', { name: /Composite/ }));
    await capture('scan-link-barcode');
  });

  test('product without stock, chosen by name', async ({ app, api, page, capture, t }) => {
    await api.post('/products', { name: 'Cotton rolls', unit: 'bag' });
    await page.reload();
    await app.openTab(t('session:tabs.ScanTab'));
    await app.tap(t('scan:camera.search'));
    await app.getField(t('products:search.placeholder')).fill('Bibs');
    await capture('scan-search-no-matches');
    await app.getField(t('products:search.placeholder')).fill('Cotton');
    await app.tap(/^Cotton rolls/);
    await capture('scan-exit-no-stock');
    await app.tap(t('scan:exit.recordEntry'));
    await capture('scan-entry-by-name');
  });

  test('recalled lot', async ({ app, api, capture }) => {
    const product = await createProduct(api);
    await api.post('/recalls', { product_id: product.id, lot: 'B1721' });
    await app.scan(`(01)${GTIN}(10)B1721`);
    await capture('scan-recalled');
  });
});

test('denied permission', async ({ app, signInAs, capture, t }) => {
  await signInAs('staff', { camera: 'denied' });
  await app.openTab(t('session:tabs.ScanTab'));
  await capture('scan-denied');
});

test('scanner over another screen', async ({ app, page, signInAs, capture, t }) => {
  await signInAs('staff');
  await app.openTab(t('session:tabs.StockTab'));
  await app.tap(page.getByRole('button', { name: t('products:list.add') }).first());
  await app.tap(page.getByRole('button', { name: t('products:editor.scanBarcode') }).first());
  await capture('scan-modal');
});

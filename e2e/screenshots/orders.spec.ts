import type { ApiClient } from '../support/ApiClient';
import { test } from './fixtures';

const LONG_NAME =
  'Sutura reabsorbible de ácido poliglicólico 4-0, aguja triangular de 19 mm, 75 cm';
const ORDER_LIST_ROUTE = /\/orders(\?|$)/;

/** Creates a draft with long names and large quantities, for a supplier without an email. */
async function createLargeDraft(api: ApiClient) {
  const supplier = await api.post('/suppliers', {
    name: 'Suministros Odontológicos del Norte y del Cantábrico, S.L.',
  });
  const levels = { unit: 'cartridge', min_level: 100000, max_level: 250000, pack_size: 50 };
  const product = await api.post('/products', { name: LONG_NAME, ...levels });
  const lines = [{ product_id: product.id, quantity: 123450 }];
  return api.post('/orders', { supplier_id: supplier.id, lines });
}

test('order list and details', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.openTab(t('session:tabs.OrdersTab'));
  await capture('orders');
  for (const status of ['sent', 'partially_received', 'received', 'cancelled'] as const) {
    await app.tap(page.getByRole('radio', { name: t(`orders:filters.${status}`), exact: true }));
    await app.tap(app.getButton(new RegExp(`${t(`orders:statuses.${status}`)}.*PO-`)).first());
    await capture(`order-${status}`);
    await app.tap(t('actions.back'));
  }
});

test('order editor', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.openTab(t('session:tabs.OrdersTab'));
  await app.tap(t('orders:new'));
  await capture('order-editor-new');
  await app.tap(t('actions.back'));
  await app.tap(new RegExp(`^SteriLine.*${t('orders:statuses.draft')}`));
  await app.tap(t('orders:editor.send'));
  await capture('order-send');
  await app.tap(app.getButton(t('actions.close')).last());
  await app.tap(t('orders:editor.suggest'));
  await capture('order-editor');
  await page.context().setOffline(true);
  await capture('order-editor-offline');
});

test('order list states', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager', 'Lumen Aesthetics');
  await app.openTab(t('session:tabs.OrdersTab'));
  await capture('orders-empty');
  await page.route(ORDER_LIST_ROUTE, () => {});
  await app.tap(page.getByRole('radio', { name: t('orders:filters.draft') }));
  await capture('orders-loading');
  await page.route(ORDER_LIST_ROUTE, (route) => route.fulfill({ status: 400, json: {} }));
  await app.tap(page.getByRole('radio', { name: t('orders:filters.open') }));
  await capture('orders-error');
});

test('orders, as staff', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('staff');
  await app.openTab(t('session:tabs.MoreTab'));
  await app.tap(app.getText(t('orders:title')));
  await capture('orders-staff');
});

test('order with long names', async ({ api, app, signInAs, capture, t }) => {
  await createLargeDraft(api);
  await signInAs('admin');
  await app.openTab(t('session:tabs.OrdersTab'));
  await app.tap(t('orders:bySupplier.action'));
  await capture('orders-drafted');
  await app.tap(/^Suministros/);
  await capture('order-editor-long');
  await app.tap(t('orders:editor.send'));
  await capture('order-send-without-email');
  await app.tap(t('orders:send.markOnly'));
  await capture('order-not-emailed');
  await app.tap(t('actions.more'));
  await capture('order-menu');
  await app.tap(t('orders:cancel.action'));
  await capture('order-cancel');
});

test('order with a failed email', async ({ api, app, page, signInAs, capture, t }) => {
  const { id } = await createLargeDraft(api);
  const email = 'pedidos@norte.example';
  const order = await api.post(`/orders/${id}/send`);
  const json = { ...order, email_status: 'failed', email_recipient: email, supplier_email: email };
  await page.route(`**/orders/${id}`, (route) => route.fulfill({ json }));
  await signInAs('manager');
  await app.openTab(t('session:tabs.OrdersTab'));
  await app.tap(/^Suministros/);
  await capture('order-email-failed');
});

test('add to order', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.openTab(t('session:tabs.StockTab'));
  await app.tap(app.getText('Articaine 4% cartridge').last());
  await app.tap(t('orders:addToOrder.title'));
  await capture('add-to-order');
});

test('suppliers', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.openTab(t('session:tabs.MoreTab'));
  await app.tap(app.getText(t('suppliers:title')));
  await capture('suppliers');
  await app.tap(t('suppliers:editNamed', { name: 'SteriLine' }));
  await capture('supplier-editor');
  await app.tap(t('actions.back'));
  await page.getByPlaceholder(t('suppliers:search')).fill('zzz');
  await capture('suppliers-no-matches');
});

test('first supplier', async ({ app, signInAs, capture, t }) => {
  await signInAs('manager');
  await app.openTab(t('session:tabs.MoreTab'));
  await app.tap(app.getText(t('suppliers:title')));
  await capture('suppliers-empty');
  await app.tap(t('suppliers:add'));
  await app.tap(t('actions.save'));
  await capture('supplier-editor-invalid');
});

import type { ApiClient } from '../support/ApiClient';
import { test } from './fixtures';
import { openMenuEntry } from './menu';
import { LONG_NAME } from './support';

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
  await app.tap(t('suppliers:new'));
  await capture('supplier-sheet');
  await app.tap(app.getButton(t('actions.close')).last());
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

test('empty order list', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager', 'Lumen Aesthetics');
  await app.openTab(t('session:tabs.OrdersTab'));
  await capture('orders-empty');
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
  await app.tap(t('suppliers:addEmail'));
  await capture('supplier-sheet-email');
  await app.tap(app.getButton(t('actions.close')).last());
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

test('draft that someone else changed', async ({ api, app, signInAs, capture, t }) => {
  const { id } = await createLargeDraft(api);
  await signInAs('manager');
  await app.openTab(t('session:tabs.OrdersTab'));
  await app.tap(/^Suministros/);
  await app.getField(t('documents:quantityOf', { name: LONG_NAME })).fill('1,2,3');
  await api.patch(`/orders/${id}`, { lines: [] });
  await app.getText(t('orders:conflict.message')).waitFor();
  await capture('order-conflict');
  await app.tap(t('orders:conflict.keepLocalVersion'));
  await app.tap(t('orders:editor.saveDraft'));
  await capture('order-editor-invalid');
});

test('closed order', async ({ api, app, signInAs, capture, t }) => {
  const { id, supplier_id, lines } = await createLargeDraft(api);
  await api.post(`/orders/${id}/send`);
  const line = { product_id: lines[0].product_id, received_quantity: 100000, check: 'ok' };
  const note = await api.post('/delivery-notes', {
    supplier_id,
    order_id: id,
    note_number: 'ALB-2027-000123',
    lines: [line],
  });
  await api.post(`/delivery-notes/${note.id}/confirm`);
  await signInAs('manager');
  await app.openTab(t('session:tabs.OrdersTab'));
  await capture('orders-long');
  await app.tap(/^Suministros/);
  await app.tap(t('actions.more'));
  await app.tap(t('orders:close.action'));
  await capture('order-close');
  await app.tap(t('orders:close.action'));
  await app.getText(t('orders:close.notice')).waitFor();
  await capture('order-closed');
});

test('add to order', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.openTab(t('session:tabs.StockTab'));
  await app.tap(app.getText('Articaine 4% cartridge').last());
  await app.tap(t('products:detail.addToOrder'));
  await capture('add-to-order');
});

test('suppliers', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await openMenuEntry(app, t, 'Suppliers');
  await capture('suppliers');
  await app.tap(t('suppliers:editNamed', { name: 'SteriLine' }));
  await capture('supplier-editor');
  await app.tap(t('suppliers:delete.action'));
  await capture('supplier-deletion');
  await app.tap(app.getButton(t('actions.cancel')).last());
  await app.tap(t('actions.back'));
  await page.getByPlaceholder(t('suppliers:search')).fill('zzz');
  await capture('suppliers-no-matches');
});

test('first supplier', async ({ app, signInAs, capture, t }) => {
  await signInAs('manager');
  await openMenuEntry(app, t, 'Suppliers');
  await capture('suppliers-empty');
  await app.tap(t('suppliers:add'));
  await app.tap(t('actions.save'));
  await capture('supplier-editor-invalid');
});

import { test } from './fixtures';
import { openMenuEntry } from './menu';
import { REQUEST_STATES } from './support';

const LISTS = [
  { name: 'notes', route: 'DeliveryNotes', url: /\/delivery-notes(\?|$)/ },
  { name: 'suppliers', route: 'Suppliers', url: /\/suppliers(\?|$)/ },
  { name: 'transfers', route: 'Transfers', url: /\/transfers(\?|$)/ },
  { name: 'recalls', route: 'LotTrace', url: /\/recalls(\?|$)/ },
];
const DETAILS = [
  { name: 'note', route: 'DeliveryNotes', card: /M-20533/ },
  { name: 'transfer', route: 'Transfers', card: /TR-0002/ },
  { name: 'recall', route: 'LotTrace', card: /H2291/ },
];
const DETAIL_URL = /\/(orders|delivery-notes|transfers|recalls)\/[\da-f-]{36}$/;

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`lists: ${state}`, async ({ app, page, signInToDemo, capture, t }) => {
    for (const { url } of LISTS) await interceptRequests(page, url);
    await interceptRequests(page, /\/orders(\?|$)/);
    await signInToDemo('manager');
    await app.openTab(t('session:tabs.OrdersTab'));
    await capture(`orders-${state}`);
    for (const { name, route } of LISTS) {
      await openMenuEntry(app, t, route);
      await capture(`${name}-${state}`);
      await app.tap(t('actions.back'));
    }
  });

  test(`details: ${state}`, async ({ app, page, signInToDemo, capture, t }) => {
    await interceptRequests(page, DETAIL_URL);
    await signInToDemo('manager');
    for (const { name, route, card } of DETAILS) {
      await openMenuEntry(app, t, route);
      await app.tap(card);
      await capture(`${name}-${state}`);
      await app.tap(t('actions.back'));
      await app.tap(t('actions.back'));
    }
    await app.openTab(t('session:tabs.OrdersTab'));
    await app.tap(/PO-0007/);
    await capture(`order-${state}`);
  });
}

test('lists: offline', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.openTab(t('session:tabs.OrdersTab'));
  await app.getButton(/PO-0007/).waitFor();
  await openMenuEntry(app, t, 'DeliveryNotes');
  await app.getButton(/M-20533/).waitFor();
  await page.context().setOffline(true);
  await capture('notes-offline');
  await app.tap(t('actions.back'));
  for (const route of ['Suppliers', 'Transfers', 'LotTrace', 'ImportProducts']) {
    await openMenuEntry(app, t, route);
    await capture(`${route.replace(/\B[A-Z]/g, '-$&').toLowerCase()}-offline`);
    await app.tap(t('actions.back'));
  }
  await app.openTab(t('session:tabs.OrdersTab'));
  await capture('orders-offline');
});

test('lists, as staff', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('staff');
  for (const route of ['Suppliers', 'Transfers', 'Orders']) {
    await app.openTab(t('session:tabs.HomeTab'));
    await openMenuEntry(app, t, route);
    await capture(`${route.toLowerCase()}-staff`);
    if (route !== 'Orders') await app.tap(t('actions.back'));
  }
  await app.tap(/PO-0002/);
  await capture('order-staff');
});

for (const [state, status, code] of [
  ['deleted', 404, 'order_not_found'],
  ['denied', 403, 'manager_required'],
] as const) {
  test(`order: ${state}`, async ({ app, page, signInToDemo, capture, t }) => {
    const json = { code, detail: '', params: {} };
    await page.route(DETAIL_URL, (route) => route.fulfill({ status, json }));
    await signInToDemo('manager');
    await app.openTab(t('session:tabs.OrdersTab'));
    await app.tap(/PO-0007/);
    await capture(`order-${state}`);
  });
}

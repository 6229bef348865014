import { addDays, getToday } from '@/utils/dates';

import { createOrganization } from './support/createOrganization';

let organization;
let manager;
let product;

beforeEach(async () => {
  organization = await createOrganization();
  manager = await organization.signIn('manager');
  const fields = { name: 'Gauze', unit: 'pack', min_level: '10', max_level: '30' };
  product = (await manager.post('/products', fields)).data;
});

function recordEntry(quantity, fields = {}) {
  return manager.post('/movements/entry', { product_id: product.id, quantity, ...fields });
}

async function listAlerts(params?) {
  return (await manager.get('/alerts', { params })).data.items;
}

it('registers a push token', async () => {
  const response = await manager.post('/devices', { token: 'ExponentPushToken[contract]' });

  expect(response.status).toBe(204);
});

it('refuses a push token without a login session', async () => {
  const response = await organization.anonymous.post('/devices', { token: 'ExponentPushToken[a]' });

  expect(response.status).toBe(401);
});

it('lists an alert after an exit below the minimum', async () => {
  await recordEntry('12');

  await manager.post('/movements/exit', { product_id: product.id, quantity: '3' });

  expect(await listAlerts()).toEqual([
    {
      id: expect.any(String),
      kind: 'below_min',
      urgency: 'below_min',
      product_id: product.id,
      product_name: 'Gauze',
      unit: 'pack',
      quantity: '9',
      min_level: '10',
      on_order_quantity: '0',
      lot: null,
      expiry_date: null,
    },
  ]);
});

it('resolves the alert when stock reaches the minimum', async () => {
  await recordEntry('10');

  expect(await listAlerts()).toEqual([]);
});

it('lists the receipts of an expiring lot as one alert', async () => {
  const lot = { lot: 'L1', expiry_date: addDays(getToday('UTC'), 10) };
  await recordEntry('4', lot);
  await recordEntry('2', lot);

  expect(await listAlerts({ kind: 'expiring' })).toMatchObject([
    { ...lot, urgency: 'expiring', quantity: '6' },
  ]);
});

it('counts the alerts on the dashboard, the most urgent first', async () => {
  await recordEntry('2', { expiry_date: '2020-01-01', confirm_expired: true });

  const { data } = await manager.get('/dashboard');

  expect(data).toMatchObject({
    below_min_count: 1,
    expiring_batch_count: 1,
    expiry_warning_days: 30,
    has_products: true,
    urgent_alerts: [{ urgency: 'expired' }, { urgency: 'below_min' }],
  });
});

it('counts open orders and pending notes on the dashboard', async () => {
  const supplier_id = (await manager.post('/suppliers', { name: 'Norte' })).data.id;
  const lines = [{ product_id: product.id, quantity: '20' }];
  const draft = (await manager.post('/orders', { supplier_id, lines })).data;
  const order = (await manager.post(`/orders/${draft.id}/send`)).data;
  const note = { supplier_id, note_number: 'A-1', note_date: getToday('UTC'), lines: [] };
  await manager.post('/delivery-notes', note);

  const { data } = await manager.get('/dashboard');

  expect(data).toMatchObject({
    below_min_on_order_count: 1,
    open_order_count: 1,
    oldest_open_order_sent_at: order.sent_at,
    pending_note_count: 1,
  });
});

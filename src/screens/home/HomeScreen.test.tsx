import { FakeApi } from '@dev/fakeApi/FakeApi';
import { FakeApiError } from '@dev/fakeApi/errors';
import { addProduct } from '@dev/fakeApi/records/products';
import { buildTransfer } from '@dev/fakeApi/records/transfers';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

const DASHBOARD = {
  below_min_count: 6,
  below_min_on_order_count: 2,
  expiring_batch_count: 3,
  expiry_warning_days: 45,
  open_order_count: 2,
  oldest_open_order_sent_at: '2027-01-07T10:00:00Z',
  pending_note_count: 1,
  has_products: true,
  urgent_alerts: [],
};

let api;

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
  api = new FakeApi();
});

function addLowProduct() {
  const levels = { min_level: '10', max_level: '30' };
  return addProduct(api.state, {
    name: 'Masks',
    unit: 'box',
    ...levels,
    lots: [{ quantity: '3' }],
  });
}

it.each([
  'Below minimum: 6. 2 already on order',
  'Batches expiring: 3. Within 45 days',
  'Open orders: 2. Oldest sent 4 days ago',
  'Delivery notes: 1. Waiting to be verified',
])('shows the tile "%s"', async (name) => {
  api.stub('get', '/dashboard', DASHBOARD);

  await renderApp({ api });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it.each([
  [/^Below minimum/, { name: 'StockTab', params: { filter: 'below_min' } }],
  [/^Batches expiring/, { name: 'ExpiringBatches' }],
  [/^Open orders/, { name: 'Orders', params: { filter: 'open' } }],
  [/^Delivery notes:/, { name: 'DeliveryNotes', params: { status: 'pending' } }],
  ['Record entry', { name: 'ScanTab', params: { mode: 'entry' } }],
  ['Record exit', { name: 'ScanTab', params: { mode: 'exit' } }],
])('opens the screen behind %s', async (name, route) => {
  const { user } = await renderApp({ api });

  await user.press(screen.getByRole('button', { name }));

  expect(navigationRef.getCurrentRoute()).toMatchObject(route);
});

it('counts both kinds of alert in the header', async () => {
  api.stub('get', '/dashboard', DASHBOARD);

  await renderApp({ api });

  expect(screen.getByRole('button', { name: 'Alerts, 9 items' })).toBeOnTheScreen();
});

it("shows the center's date, not the phone's", async () => {
  jest.setSystemTime(new Date('2027-01-11T23:30:00Z'));

  await renderApp({ api });

  expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
});

it('opens the product of an urgent item', async () => {
  const product = addLowProduct();
  const { user } = await renderApp({ api });

  await user.press(screen.getByText('3 boxes left · minimum 10'));

  expect(navigationRef.getCurrentRoute().params).toEqual({ productId: product.id });
});

it('says so when nothing needs attention', async () => {
  addProduct(api.state);

  await renderApp({ api });

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

it('offers a manager the import in a center without products', async () => {
  await renderApp({ api });

  expect(screen.getByText('Import your spreadsheet')).toBeOnTheScreen();
});

it('offers staff only to add a product in a center without products', async () => {
  await renderApp({ api, role: 'staff' });

  expect(screen.getByText('Add a product')).toBeOnTheScreen();
  expect(screen.queryByText('Import your spreadsheet')).not.toBeOnTheScreen();
});

it('loads again with Retry after an error', async () => {
  api.stub('get', '/dashboard', () => {
    throw new FakeApiError(500, 'internal_error');
  });
  const { user } = await renderApp({ api });
  api.stub('get', '/dashboard', DASHBOARD);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('2 already on order')).toBeOnTheScreen();
});

it('keeps its data while offline', async () => {
  addLowProduct();
  const { device } = await renderApp({ api });

  await device.connectivity.setConnected(false);
  await advanceTime();

  expect(screen.getByText('Masks')).toBeOnTheScreen();
});

it('disables the shortcuts while offline', async () => {
  const { device } = await renderApp({ api });

  await device.connectivity.setConnected(false);

  expect(screen.getByRole('button', { name: 'Record exit' })).toBeDisabled();
});

it('opens a transfer that is on its way here', async () => {
  const transfer = buildTransfer({ direction: 'incoming', source_center_name: 'Northgate' });
  api.stub('get', '/transfers', { items: [transfer], next_cursor: null });
  const { user } = await renderApp({ api });

  await user.press(screen.getByText('Northgate · 1 product'));

  expect(navigationRef.getCurrentRoute().params).toEqual({ transferId: transfer.id });
});

it('lists only the open stock counts', async () => {
  const items = ['open', 'posted'].map((status) => ({ id: status, number: status, status }));
  api.stub('get', '/stock-counts', { items, next_cursor: null });

  await renderApp({ api });

  expect(screen.getByText(/^Count /)).toHaveTextContent('Count open');
});

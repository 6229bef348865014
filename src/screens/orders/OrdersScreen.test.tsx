import { screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addOrder } from '@dev/fakeApi/records/orders';
import { addProduct } from '@dev/fakeApi/records/products';
import { addSupplier } from '@dev/fakeApi/records/suppliers';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';

let api;
let supplier;
let lines;

beforeEach(() => {
  api = new FakeApi();
  supplier = addSupplier(api.state, { email: 'orders@norte.example' });
  lines = [[addProduct(api.state, { name: 'Gauze' }), '10']];
});

it('shows the empty state', async () => {
  await renderApp({ api, route: 'OrdersTab' });

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

it('filters by status', async () => {
  addOrder(api.state, { supplier, status: 'sent' });
  addOrder(api.state, { supplier, status: 'cancelled' });
  const { user } = await renderApp({ api, route: 'OrdersTab' });

  await user.press(screen.getByRole('radio', { name: 'Open' }));

  expect(await screen.findByText(/PO-0001/)).toBeOnTheScreen();
  expect(screen.queryByText(/PO-0002/)).toBeNull();
});

it('sends a draft from the list', async () => {
  addOrder(api.state, { supplier, lines });
  const { user } = await renderApp({ api, route: 'Orders', params: { filter: 'draft' } });

  await pressButtons(user, /Review and send/, 'Send by email');

  expect(screen.getByText('No drafts to send')).toBeOnTheScreen();
});

it('says how many products drafting by supplier left out', async () => {
  api.stub('post', '/orders/draft-by-supplier', { order_ids: [], unassigned_product_count: 2 });
  const { user } = await renderApp({ api, route: 'OrdersTab' });

  await pressButtons(user, 'Draft orders by supplier');

  expect(screen.getByText(/2 low products were left out/)).toBeOnTheScreen();
});

it('offers staff no way to create or send an order', async () => {
  addOrder(api.state, { supplier, lines });

  await renderApp({ api, role: 'staff', route: 'Orders' });

  expect(screen.getByText(/PO-0001/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /New order|Review and send|Draft orders/ }),
  ).toBeNull();
});

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { buildTransfer } from '@dev/fakeApi/records/transfers';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const NORTHGATE = { id: 'northgate', name: 'Northgate Medical' };
const LOT = {
  product_id: 'gauze',
  product_name: 'Gauze',
  unit: 'pack',
  lot: 'L1',
  expiry_date: '2027-02-28',
  quantity: '20',
  at_risk_quantity: '10',
  suggested_transfer: {
    destination_center_id: NORTHGATE.id,
    destination_center_name: NORTHGATE.name,
    quantity: '8',
  },
};

function renderAlerts(items, role = 'manager') {
  const api = new FakeApi();
  api.stub('get', '/forecasts/at-risk', { items, next_cursor: null });
  api.stub('get', '/transfers/destinations', { items: [NORTHGATE], next_cursor: null });
  api.stub('post', '/transfers', buildTransfer());
  return renderApp({ api, role, route: 'Alerts' });
}

it('shows the quantity at risk', async () => {
  await renderAlerts([LOT]);

  expect(screen.getByText(/10 of 20 packs at risk/)).toBeVisible();
});

it('is absent when nothing is at risk', async () => {
  await renderAlerts([]);

  expect(screen.queryByText('May expire unused')).toBeNull();
});

it('prefills the suggested transfer', async () => {
  const { api, user } = await renderAlerts([LOT]);

  await user.press(screen.getByRole('button', { name: 'Transfer Gauze' }));
  await advanceTime();
  await user.press(screen.getByRole('button', { name: 'Send transfer' }));
  await advanceTime();

  expect(api.getRequests('post', '/transfers')[0].body).toEqual({
    destination_center_id: 'northgate',
    lines: [{ product_id: 'gauze', quantity: '8', lot: 'L1', expiry_date: '2027-02-28' }],
  });
});

it('offers staff no transfer', async () => {
  await renderAlerts([LOT], 'staff');

  expect(screen.queryByRole('button', { name: 'Transfer Gauze' })).toBeNull();
});

it('opens the whole list when it is long', async () => {
  const { user } = await renderAlerts([...'ABCDEF'].map((lot) => ({ ...LOT, lot })));

  await user.press(screen.getByRole('button', { name: 'See all' }));
  await advanceTime();

  expect(screen.getByText(/Lot F/)).toBeVisible();
});

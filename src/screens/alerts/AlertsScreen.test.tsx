import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { advanceTime, navigateTo, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

const LEVELS = { min_level: '10', max_level: '30' };

let api;

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
  api = new FakeApi();
});

function addLowProduct(fields = {}) {
  const lots = [{ quantity: '3' }];
  return addProduct(api.state, { name: 'Masks', unit: 'box', ...LEVELS, lots, ...fields });
}

function addLot(expiryDate, lot = 'K2207') {
  const lots = [{ lot, expiry_date: expiryDate, quantity: '2' }];
  return addProduct(api.state, { name: 'Lidocaine gel', unit: 'tube', lots });
}

function getHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

it('groups the alerts by urgency', async () => {
  addLot('2027-01-29');
  addLowProduct();
  addLowProduct();
  addLowProduct({ lots: [] });
  addLot('2027-01-08');

  await renderApp({ api, route: 'Alerts' });

  expect(getHeadings()).toEqual([
    'Alerts',
    'Expired',
    'Out of stock',
    'Below minimum',
    'Expiring within 30 days',
  ]);
});

it.each([
  ['2027-01-08', 'K2207', 'Lot K2207 expired 3 days ago · 2 tubes'],
  ['2027-01-11', 'K2207', 'Lot K2207 expires today · 2 tubes'],
  ['2027-01-29', '', 'Expires in 18 days · 2 tubes'],
])('describes a batch with expiry %s and lot "%s"', async (expiryDate, lot, expectedText) => {
  addLot(expiryDate, lot);

  await renderApp({ api, route: 'Alerts' });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the product of an alert', async () => {
  const product = addLowProduct();
  const { user } = await renderApp({ api, route: 'Alerts' });

  await user.press(screen.getByText('Masks'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ProductDetail',
    params: { productId: product.id },
  });
});

it('filters by kind', async () => {
  addLowProduct();
  addLot('2027-01-29');
  const { user } = await renderApp({ api, route: 'Alerts' });

  await user.press(screen.getByLabelText(/^Expiring/));
  await advanceTime();

  expect(getHeadings()).toEqual(['Alerts', 'Expiring within 30 days']);
});

it('offers a manager to add a low product to an order', async () => {
  addLowProduct();

  await renderApp({ api, route: 'Alerts' });

  expect(screen.getByText('Add to order')).toBeOnTheScreen();
});

it('offers staff no ordering', async () => {
  addLowProduct();

  await renderApp({ api, role: 'staff', route: 'Alerts' });

  expect(screen.getByText('Masks')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /order/i })).not.toBeOnTheScreen();
});

it('removes an expired lot once it is discarded', async () => {
  addLot('2027-01-08');
  const { user } = await renderApp({ api, role: 'staff', route: 'Alerts' });

  await user.press(screen.getByRole('button', { name: 'Discard Lidocaine gel' }));
  await user.press(screen.getByRole('button', { name: 'Discard 2 tubes' }));

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it("names the user's window when there is no alert", async () => {
  api.state.users.manager.profile.expiry_warning_days = 45;

  await renderApp({ api, route: 'Alerts' });

  expect(
    screen.getByText('Nothing is below its minimum or expires within 45 days.'),
  ).toBeOnTheScreen();
});

it('lists only batches behind the expiring tile', async () => {
  addLowProduct();
  addLot('2027-01-29');

  await renderApp({ api, route: 'ExpiringBatches' });

  expect(getHeadings()).toEqual(['Batches expiring', 'Expiring within 30 days']);
});

it.each(['Alerts', 'ExpiringBatches'])(
  'fills %s offline without an earlier visit',
  async (route) => {
    addLot('2027-01-29');
    const { device } = await renderApp({ api });
    await device.connectivity.setConnected(false);

    await navigateTo(route);

    expect(screen.getByText('Lot K2207 expires in 18 days · 2 tubes')).toBeOnTheScreen();
  },
);

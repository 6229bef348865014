import { FakeApiError } from '@dev/fakeApi/errors';
import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { buildTransfer } from '@dev/fakeApi/records/transfers';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

const NORTHGATE = { id: 'northgate', name: 'Northgate Medical' };

let api;
let gauze;

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
  api = new FakeApi();
  gauze = addProduct(api.state, {
    name: 'Gauze',
    unit: 'pack',
    lots: [
      { lot: 'OLD', expiry_date: '2026-12-31', quantity: '2' },
      { lot: 'L1', expiry_date: '2027-05-31', quantity: '4' },
      { lot: 'L2', expiry_date: '2027-08-31', quantity: '5' },
    ],
  });
  stubDestinations([NORTHGATE]);
  api.stub('post', '/transfers', buildTransfer());
  api.stub('get', '/transfers/{transfer_id}', buildTransfer());
});

function stubDestinations(items) {
  api.stub('get', '/transfers/destinations', { items, next_cursor: null });
}

async function addGauze(user) {
  await user.press(screen.getByRole('button', { name: 'Add product' }));
  await advanceTime();
  await user.press(screen.getByRole('button', { name: /^Gauze/ }));
  await advanceTime();
}

async function renderFormWithGauze() {
  const app = await renderApp({ api, route: 'NewTransfer' });
  await addGauze(app.user);
  return app;
}

async function sendTransfer(user) {
  await user.press(screen.getByRole('button', { name: 'Send transfer' }));
  await advanceTime();
}

function getSentBodies() {
  return api.getRequests('post', '/transfers').map((request) => request.body);
}

it('sends by earliest expiry to the only other center', async () => {
  const { user } = await renderFormWithGauze();

  await sendTransfer(user);

  expect(getSentBodies()).toEqual([
    { destination_center_id: 'northgate', lines: [{ product_id: gauze.id, quantity: '1' }] },
  ]);
});

it('opens the transfer once it is sent', async () => {
  const { user } = await renderFormWithGauze();

  await sendTransfer(user);

  expect(screen.getByText('On its way to Northgate Medical')).toBeVisible();
});

it('sends the chosen lot', async () => {
  const { user } = await renderFormWithGauze();
  await user.press(screen.getByText('Earliest expiry first'));
  await user.press(screen.getByRole('radio', { name: /Lot L2/ }));

  await sendTransfer(user);

  expect(getSentBodies()[0].lines[0]).toMatchObject({ lot: 'L2', expiry_date: '2027-08-31' });
});

it('counts only in-date stock as available', async () => {
  await renderFormWithGauze();

  expect(screen.getByText('9 packs in date')).toBeVisible();
});

it('adds a product that is picked twice to its line', async () => {
  const { user } = await renderFormWithGauze();

  await addGauze(user);

  expect(screen.getByLabelText('Quantity of Gauze')).toHaveDisplayValue('2');
});

it('shows short stock beside its line', async () => {
  api.stub('post', '/transfers', () => {
    const params = { available: '9', field: 'lines.0.quantity' };
    throw new FakeApiError(422, 'insufficient_stock', 'Only 9 available', params);
  });
  const { user } = await renderFormWithGauze();

  await sendTransfer(user);

  expect(screen.getByRole('alert', { name: 'Only 9 available' })).toBeVisible();
});

it('requires a destination if there are several', async () => {
  stubDestinations([NORTHGATE, { id: 'lumen', name: 'Lumen Aesthetics' }]);
  const { user } = await renderFormWithGauze();

  await sendTransfer(user);

  expect(getSentBodies()).toEqual([]);
  expect(screen.getAllByText('Choose a center first')[0]).toBeVisible();
});

it('disables sending without a line', async () => {
  await renderApp({ api, route: 'NewTransfer' });

  expect(screen.getByRole('button', { name: 'Send transfer' })).toBeDisabled();
  expect(screen.getByText('Add a product to send')).toBeVisible();
});

it('disables sending while offline', async () => {
  const { device } = await renderFormWithGauze();

  await act(async () => device.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: 'Send transfer' })).toBeDisabled();
});

it('explains that a transfer needs a second center', async () => {
  stubDestinations([]);

  await renderApp({ api, route: 'NewTransfer' });

  expect(screen.getByText('No other center')).toBeVisible();
});

it('adds a scanned package with its lot', async () => {
  const scan = { lot: 'L2', expiry_date: null };
  api.stub('get', '/products/by-barcode/{code}', {
    ...gauze,
    scan,
    unit_count: '1',
    recall_id: null,
  });
  const { user, device } = await renderApp({ api, route: 'NewTransfer' });

  await user.press(screen.getByRole('button', { name: 'Scan' }));
  await advanceTime();
  await act(async () => device.camera.scan('package-code'));
  await advanceTime();

  expect(screen.getByText('Lot L2')).toBeVisible();
  expect(screen.getByText('5 packs in date')).toBeVisible();
});

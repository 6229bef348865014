import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { buildTransfer, buildTransferLine } from '@dev/fakeApi/records/transfers';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const CONFIRM_PATH = '/transfers/{transfer_id}/confirm';
const CANCEL_PATH = '/transfers/{transfer_id}/cancel';
const MATCH = { product_id: 'own-gauze', product_name: 'Sterile gauze', sku: 'G-1', unit: 'pack' };

let api;

beforeEach(() => {
  api = new FakeApi();
});

function renderTransfer(fields, role = 'manager') {
  let transfer = buildTransfer(fields);
  api.stub('get', '/transfers/{transfer_id}', () => transfer);
  api.stub('post', CONFIRM_PATH, () => (transfer = { ...transfer, status: 'received' }));
  api.stub('post', CANCEL_PATH, () => (transfer = { ...transfer, status: 'cancelled' }));
  return renderApp({ api, role, route: 'TransferDetail', params: { transferId: transfer.id } });
}

function renderIncoming(lineFields, role) {
  return renderTransfer({ direction: 'incoming', lines: [buildTransferLine(lineFields)] }, role);
}

async function confirmArrival(user) {
  await user.press(screen.getByRole('button', { name: 'Confirm arrival' }));
  await user.press(screen.getByRole('button', { name: 'Add to stock' }));
  await advanceTime();
}

function getConfirmedLines() {
  return api.getRequests('post', CONFIRM_PATH)[0].body.lines;
}

it('receives an exact match without a question', async () => {
  const { user } = await renderIncoming({ match: { ...MATCH, kind: 'exact' } });

  await confirmArrival(user);

  expect(screen.getByText('Received at Northgate Medical')).toBeVisible();
});

it('does not accept a proposed match by default', async () => {
  await renderIncoming({ match: { ...MATCH, kind: 'proposed' } });

  expect(screen.getByRole('button', { name: 'Confirm arrival' })).toBeDisabled();
  expect(screen.getByText('Choose a product for Gauze')).toBeVisible();
});

it('names the proposed match once it is chosen', async () => {
  const { user } = await renderIncoming({ match: { ...MATCH, kind: 'proposed' } });
  await user.press(screen.getByRole('radio', { name: /Sterile gauze/ }));

  await confirmArrival(user);

  expect(getConfirmedLines()).toEqual([{ line_id: 'line-1', product_id: 'own-gauze' }]);
});

it('creates a product that has no match', async () => {
  const { user } = await renderIncoming();
  await user.press(screen.getByRole('radio', { name: 'Add it as a new product' }));

  await confirmArrival(user);

  expect(getConfirmedLines()).toEqual([{ line_id: 'line-1', create_product: true }]);
});

it('receives into a product picked from the search', async () => {
  const swabs = addProduct(api.state, { name: 'Swabs', unit: 'pack' });
  const { user } = await renderIncoming();
  await user.press(screen.getByRole('radio', { name: 'Choose from my products…' }));
  await advanceTime();
  await user.press(screen.getByText('Swabs'));

  await confirmArrival(user);

  expect(getConfirmedLines()[0].product_id).toBe(swabs.id);
});

it('requires the quantity for a product with another unit', async () => {
  const { user } = await renderIncoming({ match: { ...MATCH, kind: 'proposed', unit: 'box' } });

  await user.press(screen.getByRole('radio', { name: /Sterile gauze/ }));

  expect(screen.getByText('Enter the quantity of Gauze')).toBeVisible();
});

it('sends the quantity in the receiver’s unit', async () => {
  const { user } = await renderIncoming({ match: { ...MATCH, kind: 'proposed', unit: 'box' } });
  await user.press(screen.getByRole('radio', { name: /Sterile gauze/ }));
  await user.type(screen.getByLabelText('Lot L1 · 10 packs, counted in boxes'), '2,5');

  await confirmArrival(user);

  expect(getConfirmedLines()[0].quantity).toBe('2.5');
});

it('warns of a lot that was recalled in transit', async () => {
  await renderIncoming({ is_recalled: true });

  expect(screen.getByRole('alert', { name: /was recalled/ })).toBeVisible();
});

it('tells staff that a manager confirms', async () => {
  await renderIncoming({}, 'staff');

  expect(screen.getByText('A manager confirms this transfer when it arrives.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Confirm arrival' })).toBeNull();
});

it('lets the sender cancel after a question', async () => {
  const { user } = await renderTransfer();

  await user.press(screen.getByRole('button', { name: 'Cancel transfer' }));
  await user.press(screen.getByRole('button', { name: 'Return to stock' }));
  await advanceTime();

  expect(screen.getByText('Cancelled before reaching Northgate Medical')).toBeVisible();
});

it('offers no action on a received transfer', async () => {
  await renderTransfer({ status: 'received' });

  expect(screen.queryByRole('button', { name: 'Cancel transfer' })).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addDeliveryNote } from '@dev/fakeApi/records/deliveryNotes';
import { addOrder, recordReceivedQuantities, updateOrder } from '@dev/fakeApi/records/orders';
import { addProduct } from '@dev/fakeApi/records/products';
import { addSupplier } from '@dev/fakeApi/records/suppliers';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';

let api;
let gauze;
let order;

const renderDetail = (role = 'manager') =>
  renderApp({ api, role, route: 'OrderDetail', params: { orderId: order.id } });
const receiveGauze = (quantity) => recordReceivedQuantities(order, new Map([[gauze.id, quantity]]));

beforeEach(() => {
  api = new FakeApi();
  gauze = addProduct(api.state, { name: 'Gauze' });
  const supplier = addSupplier(api.state, { email: 'orders@norte.example' });
  order = addOrder(api.state, { supplier, status: 'sent', lines: [[gauze, '10']] });
});

it('shows received against ordered', async () => {
  receiveGauze('6');

  await renderDetail();

  expect(screen.getByText('Received 6 of 10')).toBeOnTheScreen();
  expect(screen.getByText('4 to come')).toBeOnTheScreen();
});

it('closes the remainder after confirmation', async () => {
  receiveGauze('6');
  const { user } = await renderDetail();

  await pressButtons(user, 'More actions', 'Close remainder', 'Close remainder');

  expect(screen.getByText('4 not delivered')).toBeOnTheScreen();
});

it('cancels a sent order after confirmation', async () => {
  const { user } = await renderDetail();

  await pressButtons(user, 'More actions', 'Cancel order', 'Cancel order');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('shows a failed email', async () => {
  updateOrder(order, { email_status: 'failed', email_recipient: 'orders@norte.example' });

  await renderDetail();

  expect(screen.getByText('Email failed')).toBeOnTheScreen();
});

it('resends a failed email', async () => {
  updateOrder(order, { email_status: 'failed', email_recipient: 'orders@norte.example' });
  const { user } = await renderDetail();

  await pressButtons(user, 'Resend');

  expect(screen.getByText('Sending email')).toBeOnTheScreen();
});

it('shares the PDF', async () => {
  api.stub('get', '/orders/{order_id}/pdf', {});
  const { user, device } = await renderDetail();

  await pressButtons(user, 'Share PDF');

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'PO-0001.pdf' }),
  );
});

it('offers staff no Resend', async () => {
  updateOrder(order, { email_status: 'failed' });

  await renderDetail('staff');

  expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull();
});

it('offers staff no Cancel', async () => {
  const { user } = await renderDetail('staff');

  await pressButtons(user, 'More actions');

  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

it('lets an admin delete a cancelled order', async () => {
  updateOrder(order, { status: 'cancelled' });
  const { user } = await renderDetail('admin');

  await pressButtons(user, 'More actions', 'Delete order', 'Delete order');

  expect(api.state.orders).toEqual([]);
});

it('offers the way back from a deleted order', async () => {
  api.state.orders.length = 0;

  await renderDetail();

  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});

describe('with a pending note', () => {
  beforeEach(() => {
    addDeliveryNote(api.state, {
      supplier_id: order.supplier_id,
      order_id: order.id,
      note_number: 'A-7',
      lines: [],
    });
  });

  it('opens that note as its main action', async () => {
    const { user } = await renderDetail();

    await pressButtons(user, 'Check delivery');

    expect(screen.getByText('Delivery note A-7')).toBeOnTheScreen();
  });

  it('can record a second delivery', async () => {
    const { user } = await renderDetail();

    await pressButtons(user, 'More actions', 'Record another delivery');

    expect(await screen.findByLabelText('Quantity of Gauze')).toHaveDisplayValue('10');
  });

  it('disables Cancel', async () => {
    const { user } = await renderDetail();

    await pressButtons(user, 'More actions');

    expect(screen.getByRole('button', { name: 'Cancel order' })).toBeDisabled();
  });

  it('disables Close remainder', async () => {
    receiveGauze('6');
    const { user } = await renderDetail();

    await pressButtons(user, 'More actions');

    expect(screen.getByRole('button', { name: 'Close remainder' })).toBeDisabled();
  });
});

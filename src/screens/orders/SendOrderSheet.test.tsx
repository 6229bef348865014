import { screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addOrder } from '@dev/fakeApi/records/orders';
import { addProduct } from '@dev/fakeApi/records/products';
import { addSupplier } from '@dev/fakeApi/records/suppliers';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';
import { selectOption } from '@dev/testing/selectOption';

let api;
let supplier;
let gauze;

function addLowProduct(name, quantity) {
  return addProduct(api.state, { name, min_level: '10', max_level: '40', lots: [{ quantity }] });
}

const renderEditor = (order?) =>
  renderApp({ api, route: 'OrderEditor', params: { orderId: order?.id } });
const addDraft = () => addOrder(api.state, { supplier, lines: [[gauze, '5']] });

beforeEach(() => {
  api = new FakeApi();
  supplier = addSupplier(api.state, { email: 'orders@norte.example' });
  gauze = addLowProduct('Gauze', '4');
  addLowProduct('Masks', '9');
});

it('is disabled without a line, and says why', async () => {
  await renderEditor();

  expect(screen.getByRole('button', { name: 'Send to supplier' })).toBeDisabled();
  expect(screen.getByText('Add a product before sending')).toBeOnTheScreen();
});

it('saves the changes and emails the order', async () => {
  const draft = addDraft();
  const { user } = await renderEditor(draft);

  await pressButtons(user, 'Increase Quantity of Gauze', 'Send to supplier', 'Send by email');

  expect(draft).toMatchObject({ status: 'sent', lines: [{ quantity: '6' }] });
  expect(screen.getByText('On its way to orders@norte.example')).toBeOnTheScreen();
});

it('keeps one draft when the review of a new order is closed and opened again', async () => {
  const { user } = await renderEditor();
  await selectOption(user, 'Supplier', supplier.id);
  await pressButtons(user, 'Suggest from low stock', 'Send to supplier', 'Close');

  await pressButtons(user, 'Remove Masks', 'Send to supplier', 'Mark as sent');

  expect(api.state.orders).toMatchObject([
    { status: 'sent', email_status: null, lines: [{ product_id: gauze.id }] },
  ]);
});

it('says that the server cannot send email', async () => {
  api.state.isEmailConfigured = false;
  const { user } = await renderEditor(addDraft());

  await pressButtons(user, 'Send to supplier');

  expect(screen.getByText('This server is not set up to send email')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send by email' })).toBeNull();
});

it('is disabled while offline', async () => {
  const { device } = await renderEditor(addDraft());

  await device.connectivity.setConnected(false);

  expect(screen.getByRole('button', { name: 'Send to supplier' })).toBeDisabled();
});

it('emails a supplier whose address is added during the review', async () => {
  supplier.email = '';
  const draft = addDraft();
  const { user } = await renderEditor(draft);
  await pressButtons(user, 'Send to supplier', 'Add email address');
  await user.paste(screen.getByLabelText('Email'), 'sales@norte.example');

  await pressButtons(user, 'Save', 'Send by email');

  expect(draft.email_recipient).toBe('sales@norte.example');
});

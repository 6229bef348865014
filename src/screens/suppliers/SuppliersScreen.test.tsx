import { screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addOrder } from '@dev/fakeApi/records/orders';
import { addSupplier } from '@dev/fakeApi/records/suppliers';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';

let api;

const renderSuppliers = (role = 'manager') => renderApp({ api, role, route: 'Suppliers' });

beforeEach(() => {
  api = new FakeApi();
});

it('lists a supplier after it is added', async () => {
  const { user } = await renderSuppliers();
  await pressButtons(user, 'Add supplier');
  await user.type(screen.getByLabelText('Name'), 'Sur');

  await pressButtons(user, 'Save');

  expect(screen.getByRole('button', { name: 'Edit Sur' })).toBeOnTheScreen();
});

it('refuses an invalid email', async () => {
  addSupplier(api.state, { name: 'Sur' });
  const { user } = await renderSuppliers();
  await pressButtons(user, 'Edit Sur');
  await user.type(screen.getByLabelText('Email'), 'sur');

  await pressButtons(user, 'Save');

  expect(screen.getByText('Enter a valid email address')).toBeOnTheScreen();
});

it('searches without regard to accents', async () => {
  addSupplier(api.state, { name: 'Ibérica' });
  addSupplier(api.state, { name: 'Sur' });
  const { user } = await renderSuppliers();

  await user.type(screen.getByPlaceholderText('Name, tax ID or email'), 'iber');

  expect(screen.getByText('Ibérica')).toBeOnTheScreen();
  expect(screen.queryByText('Sur')).toBeNull();
});

it.each([
  ['Call Sur', 'tel:+34910000111'],
  ['Email Sur', 'mailto:orders@sur.example'],
])('opens the link of "%s"', async (name, expectedUrl) => {
  addSupplier(api.state, {
    name: 'Sur',
    phone: '+34 910 000-111 ext. 4',
    email: 'orders@sur.example',
  });
  const { user, device } = await renderSuppliers();

  await pressButtons(user, name);

  expect(device.system.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('deletes a supplier after confirmation', async () => {
  addSupplier(api.state, { name: 'Sur' });
  const { user } = await renderSuppliers();

  await pressButtons(user, 'Edit Sur', 'Delete supplier', 'Delete');

  expect(screen.getByText('No suppliers yet')).toBeOnTheScreen();
});

it('explains why a supplier with orders cannot be deleted', async () => {
  addOrder(api.state, { supplier: addSupplier(api.state, { name: 'Sur' }) });
  const { user } = await renderSuppliers();

  await pressButtons(user, 'Edit Sur', 'Delete supplier', 'Delete');

  expect(screen.getByText(/Sur has orders or delivery notes/)).toBeOnTheScreen();
});

it('is read-only for staff', async () => {
  addSupplier(api.state, { name: 'Sur' });

  await renderSuppliers('staff');

  expect(screen.getByText('Sur')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit Sur|Add supplier/ })).toBeNull();
});

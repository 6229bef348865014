import { screen } from '@testing-library/react-native';

import { createDeliveryApi, openNote } from '@dev/testing/deliveryNotes';

const CHECKED = { check: 'ok' };

let api;
let order;
let addNote;

beforeEach(() => {
  ({ api, order, addNote } = createDeliveryApi());
});

it('blocks Confirm while one of two lines is unchecked', async () => {
  await openNote(api, addNote([CHECKED, {}]));

  expect(await screen.findByRole('button', { name: 'Confirm into stock' })).toBeDisabled();
  expect(screen.getByText('Check 1 more line to confirm')).toBeOnTheScreen();
});

it('adds a batch of 6 and partially receives an order of 10', async () => {
  const { fill, press } = await openNote(api, addNote([{}]));

  await fill('Received quantity', '6');
  await press('OK', 'Confirm into stock', 'Add to stock');

  expect(api.state.batches).toMatchObject([{ quantity: '6' }]);
  expect(order.status).toBe('partially_received');
});

it('shows a confirmed note as read-only', async () => {
  const { press } = await openNote(api, addNote([CHECKED]));

  await press('Confirm into stock', 'Add to stock');

  expect(screen.getByText('Verified and added to stock')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Gauze/ })).toBeNull();
});

describe.each([
  ['Already expired', { expiry_date: '2027-01-10' }],
  ['More than ordered', { received_quantity: '12' }],
])('a line that is "%s"', (warning, fields) => {
  it('is named before the confirmation', async () => {
    const { press } = await openNote(api, addNote([{ ...CHECKED, ...fields }]));

    await press('Confirm into stock');

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  it('is confirmed once acknowledged', async () => {
    const note = addNote([{ ...CHECKED, ...fields }]);
    const { press } = await openNote(api, note);

    await press('Confirm into stock', 'Add anyway');

    expect(note.status).toBe('verified');
  });
});

it('counts a discrepancy line but no zero line as entering stock', async () => {
  const shortLine = { check: 'discrepancy', comment: 'Short', received_quantity: '6' };
  const { press } = await openNote(
    api,
    addNote([shortLine, { ...CHECKED, received_quantity: '0' }]),
  );

  await press('Confirm into stock');

  expect(screen.getByText(/^1 line enters stock/)).toBeOnTheScreen();
});

it('does not acknowledge an excess that arose after the dialog opened', async () => {
  const { press } = await openNote(api, addNote([CHECKED]));
  await press('Confirm into stock');
  order.lines[0].received_quantity = '10';

  await press('Add to stock', 'Confirm into stock');

  expect(api.state.batches).toEqual([]);
  expect(screen.getByText('Gauze: 10 packs, with 0 on order')).toBeOnTheScreen();
});

it('posts once when a confirmation is retried', async () => {
  const { press } = await openNote(api, addNote([CHECKED]));
  api.dropNextWriteResponse();

  await press('Confirm into stock', 'Add to stock', 'Retry');

  expect(api.state.batches).toMatchObject([{ quantity: '10' }]);
  expect(screen.getByText('Note A-100 added to stock')).toBeOnTheScreen();
});

it('rejects a note without adding stock', async () => {
  const { press } = await openNote(api, addNote([CHECKED]));

  await press('Reject', 'Reject note');

  expect(screen.getByText('Rejected: nothing was added to stock')).toBeOnTheScreen();
  expect(api.state.batches).toEqual([]);
});

it('disables Confirm while offline', async () => {
  const { device } = await openNote(api, addNote([CHECKED]));

  await device.connectivity.setConnected(false);

  expect(screen.getByRole('button', { name: 'Confirm into stock' })).toBeDisabled();
});

it('tells staff that a manager confirms', async () => {
  await openNote(api, addNote([CHECKED]), { role: 'staff' });

  expect(await screen.findByText(/A manager will confirm/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm into stock' })).toBeNull();
});

it('lets an admin delete a pending note', async () => {
  const { press } = await openNote(api, addNote(), { role: 'admin' });

  await press('Delete note', 'Delete');

  expect(api.state.deliveryNotes).toEqual([]);
});

it('offers a manager no deletion', async () => {
  await openNote(api, addNote());

  await screen.findByText('Details');
  expect(screen.queryByRole('button', { name: 'Delete note' })).toBeNull();
});

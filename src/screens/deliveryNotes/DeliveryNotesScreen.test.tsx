import { screen } from '@testing-library/react-native';

import { addOrder } from '@dev/fakeApi/records/orders';
import { createDeliveryApi, openDeliveryScreen } from '@dev/testing/deliveryNotes';

let api;
let addNote;

function openTab() {
  return openDeliveryScreen(api, 'DeliveryNotesTab', undefined, 'staff');
}

beforeEach(() => {
  ({ api, addNote } = createDeliveryApi());
});

it('explains an empty list', async () => {
  await openTab();

  expect(await screen.findByText('No delivery notes yet')).toBeOnTheScreen();
});

it('shows the supplier, number, date and status of a note', async () => {
  addNote();

  await openTab();

  expect(await screen.findByRole('button', { name: /A-100/ })).toHaveTextContent(
    /Norte.*Pending.*A-100 · 11 Jan 2027/,
  );
});

it("lists only pending notes for Home's tile", async () => {
  addNote([], { note_number: 'A-1', status: 'verified' });
  addNote([], { note_number: 'A-2' });

  await openDeliveryScreen(api, 'DeliveryNotes', { status: 'pending' });

  expect(await screen.findByText(/A-2/)).toBeOnTheScreen();
  expect(screen.queryByText(/A-1/)).toBeNull();
});

it('tells no matches from an empty list', async () => {
  addNote();
  const { fill } = await openTab();

  await fill('Note number or supplier', 'medisur');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it("starts an expected delivery's note in one tap", async () => {
  const { press } = await openTab();

  await press(/PO-0001/);

  expect(await screen.findByLabelText('Quantity of Gauze')).toHaveDisplayValue('10');
});

describe('with four expected deliveries beside a note', () => {
  beforeEach(() => {
    const [supplier] = api.state.suppliers;
    for (let index = 0; index < 4; index += 1) addOrder(api.state, { supplier, status: 'sent' });
    addNote();
  });

  it('shows the fourth on request', async () => {
    const { press } = await openTab();

    await press('Show all 4');

    expect(screen.getAllByRole('button', { name: /^Receive order/ })).toHaveLength(4);
  });

  it("shows them all at once for Home's tile", async () => {
    await openDeliveryScreen(api, 'DeliveryNotes', { status: 'pending' });

    expect(await screen.findAllByRole('button', { name: /^Receive order/ })).toHaveLength(4);
  });
});

it('no longer expects an order that has a pending note', async () => {
  addNote();

  await openTab();

  await screen.findByText(/A-100/);
  expect(screen.queryByText('Expected deliveries')).toBeNull();
});

it('shows the progress of a note after going back', async () => {
  addNote();
  const { press } = await openTab();

  await press(/A-100/, 'OK', 'Back');

  expect(screen.getByRole('button', { name: /A-100/ })).toHaveTextContent(/1 of 2 checked/);
});

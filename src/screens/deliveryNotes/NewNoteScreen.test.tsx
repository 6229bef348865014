import { screen } from '@testing-library/react-native';

import { createDeliveryApi, openDeliveryScreen } from '@dev/testing/deliveryNotes';
import { advanceTime } from '@dev/testing/renderApp';
import { selectOption } from '@dev/testing/selectOption';

let api;
let supplier;
let order;
let gauze;
let addNote;

async function openNewNote(params = undefined) {
  const actions = await openDeliveryScreen(api, 'NewDeliveryNote', params, 'staff');
  await screen.findByLabelText('Note number');
  await advanceTime();
  return actions;
}

beforeEach(() => {
  ({ api, supplier, order, gauze, addNote } = createDeliveryApi());
});

it('prefills 4 when 6 of 10 were received', async () => {
  order.lines[0].received_quantity = '6';

  await openNewNote({ orderId: order.id });

  expect(screen.getByLabelText('Quantity of Gauze')).toHaveDisplayValue('4');
});

it('takes the supplier and the lines from a chosen order', async () => {
  const { user, fill, press } = await openNewNote();

  await selectOption(user, 'Order', order.id);
  await fill('Note number', 'A-1');
  await press('Save');

  expect(api.state.deliveryNotes).toMatchObject([
    {
      supplier_id: supplier.id,
      order_id: order.id,
      note_date: '2027-01-11',
      lines: [{ expected_quantity: '10' }, { expected_quantity: '5' }],
    },
  ]);
});

it("adds back only the order's missing lines", async () => {
  const { press } = await openNewNote({ orderId: order.id });

  await press('Remove Gauze', 'Add 1 line from the order');

  expect(screen.getByText('2 lines')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /from the order/ })).toBeNull();
});

it("drops the order's lines when the order is unlinked", async () => {
  const { user } = await openNewNote({ orderId: order.id });

  await selectOption(user, 'Order', '');

  expect(screen.queryByLabelText(/^Quantity of/)).toBeNull();
});

it('adds two scans of one lot to one line', async () => {
  const { press, scanPackage } = await openNewNote();
  await press('Scan');

  for (let scanCount = 0; scanCount < 2; scanCount += 1) {
    await advanceTime(2000);
    await scanPackage(gauze, { lot: 'L1' });
    await press('Add to note');
  }
  await press('Done');

  expect(screen.getByLabelText('Quantity of Gauze')).toHaveDisplayValue('2');
});

it('adds nothing for a scanned product that the order already lists', async () => {
  const { press, scanPackage } = await openNewNote({ orderId: order.id });

  await press('Scan');
  await scanPackage(gauze, { lot: 'L1' });

  expect(screen.getByText('Gauze is already on this note')).toBeOnTheScreen();
});

it('refuses a scanned package of a recalled lot', async () => {
  const { press, scanPackage } = await openNewNote();

  await press('Scan');
  await scanPackage(gauze, { lot: 'L1' }, { recall_id: 'recall-1' });

  expect(screen.getAllByText(/recalled/)).not.toHaveLength(0);
  expect(screen.queryByRole('button', { name: 'Add to note' })).toBeNull();
});

it('adds a product by search', async () => {
  const { press } = await openNewNote();

  await press('Add product', /Gloves/);

  expect(screen.getByLabelText('Quantity of Gloves')).toHaveDisplayValue('1');
});

it('needs a supplier and a number', async () => {
  const { press } = await openNewNote();

  await press('Save');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(api.state.deliveryNotes).toEqual([]);
});

it('keeps the form when the number was already entered', async () => {
  addNote();
  const { fill, press } = await openNewNote({ orderId: order.id });

  await fill('Note number', 'a-100');
  await press('Save');

  expect(screen.getByText('Note a-100 from this supplier was already entered')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note number')).toHaveDisplayValue('a-100');
});

it('opens the camera after Save and scan', async () => {
  const { fill, press } = await openNewNote({ orderId: order.id });

  await fill('Note number', 'A-1');
  await press('Save and scan');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

it('asks before leaving a typed number', async () => {
  const { fill, press } = await openNewNote();

  await fill('Note number', 'A-1');
  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

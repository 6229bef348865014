import { screen } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fakeApi/errors';
import { createDeliveryApi, openNote } from '@dev/testing/deliveryNotes';

let api;
let addNote;

beforeEach(() => {
  ({ api, addNote } = createDeliveryApi());
});

it('saves a checked line with its lot and expiry', async () => {
  const note = addNote();
  const { fill, press } = await openNote(api, note);

  await fill('Lot', 'L1');
  await fill('Expiry', '04/29');
  await press('OK');

  expect(note.lines[0]).toMatchObject({ check: 'ok', lot: 'L1', expiry_date: '2029-04-30' });
});

it('opens the next line with its own values after a check', async () => {
  const { fill, press } = await openNote(api, addNote());
  await fill('Lot', 'L1');

  await press('OK');

  expect(screen.getByLabelText('Received quantity')).toHaveDisplayValue('5');
  expect(screen.getByLabelText('Lot')).toHaveDisplayValue('');
});

it('asks for the comment of a discrepancy', async () => {
  const note = addNote();
  const { press } = await openNote(api, note);

  await press('Discrepancy', 'Save discrepancy');

  expect(screen.getByText('A discrepancy needs a comment')).toBeOnTheScreen();
  expect(note.lines[0].check).toBe('unchecked');
});

it('shows a saved discrepancy with its quantity and comment', async () => {
  const { fill, press } = await openNote(api, addNote());

  await fill('Received quantity', '7');
  await press('Discrepancy');
  await fill('Comment', 'Crushed');
  await press('Save discrepancy');

  expect(screen.getByText('7 of 10 packs · “Crushed”')).toBeOnTheScreen();
});

it('refuses a malformed quantity', async () => {
  const { fill, press } = await openNote(api, addNote());

  await fill('Received quantity', '1,2,3');
  await press('OK');

  expect(screen.getByText('Enter a number such as 3 or 1.5')).toBeOnTheScreen();
});

it('unchecks a checked line as soon as it is edited', async () => {
  const { fill, press } = await openNote(api, addNote([{ check: 'ok' }, { check: 'ok' }]));

  await press(/Gauze/);
  await fill('Lot', 'L2');

  expect(screen.getByRole('button', { name: 'Confirm into stock' })).toBeDisabled();
});

it('stores what was typed when another line is opened', async () => {
  const note = addNote();
  const { fill, press } = await openNote(api, note);

  await fill('Lot', 'L1');
  await press(/Gloves/);

  expect(note.lines[0]).toMatchObject({ lot: 'L1', check: 'unchecked' });
});

it('asks before leaving a line that is not saved', async () => {
  const { fill, press } = await openNote(api, addNote());

  await fill('Lot', 'L1');
  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('keeps what was typed when the save fails', async () => {
  const { fill, press } = await openNote(api, addNote());
  await fill('Lot', 'L1');
  api.isReachable = false;

  await press('OK');

  expect(screen.getByLabelText('Lot')).toHaveDisplayValue('L1');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('moves the remainder of a line to another lot', async () => {
  const note = addNote([{}]);
  const { fill, press } = await openNote(api, note);

  await fill('Received quantity', '6');
  await press('Add another lot');

  expect(note.lines).toMatchObject([{ received_quantity: '6' }, { received_quantity: '4' }]);
});

it('explains that another lot needs a remainder', async () => {
  const { press } = await openNote(api, addNote([{}]));

  await press('Add another lot');

  expect(screen.getByText(/First lower the quantity/)).toBeOnTheScreen();
});

it('adds a product by search', async () => {
  const { press } = await openNote(api, addNote([{}]));

  await press('Add product', /Gloves/);

  expect(screen.getByText('box received')).toBeOnTheScreen();
});

it('removes a line after asking', async () => {
  const { press } = await openNote(api, addNote());

  await press('Remove', 'Remove line');

  expect(screen.queryByText('Gauze')).toBeNull();
});

it('corrects the note number', async () => {
  const { fill, press } = await openNote(api, addNote());

  await press(/Edit number and date/);
  await fill('Note number', 'A-101');
  await press('Save');

  expect(screen.getByText('Delivery note A-101')).toBeOnTheScreen();
});

it('shows a duplicate number beside its field', async () => {
  api.stub('patch', '/delivery-notes/{note_id}', () => {
    throw new FakeApiError(409, 'duplicate_note_number', '', { note_number: 'A-100' });
  });
  const { press } = await openNote(api, addNote());

  await press(/Edit number and date/, 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/already entered/);
});

it('says so when the note was deleted', async () => {
  await openNote(api, { id: 'deleted' });

  expect(await screen.findByText('This delivery note no longer exists')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createDeliveryApi, openNote } from '@dev/testing/deliveryNotes';
import { advanceTime } from '@dev/testing/renderApp';

const LABEL = { lot: 'G5512', expiry_date: '2031-08-31' };

let api;
let gauze;
let gloves;
let addNote;

function openScanner(note) {
  return openNote(api, note, { startScanning: true });
}

/** A checked line under the scanner also reads "OK". */
async function pressSheetOk(user) {
  await user.press(screen.getByLabelText('OK'));
  await advanceTime();
}

beforeEach(() => {
  ({ api, gauze, gloves, addNote } = createDeliveryApi());
});

it("checks the scanned package's line with its lot and expiry in one tap", async () => {
  const note = addNote();
  const { scanPackage, press } = await openScanner(note);

  await scanPackage(gloves, LABEL);
  await press('OK');

  expect(note.lines).toMatchObject([
    { check: 'unchecked', lot: '' },
    { ...LABEL, check: 'ok', received_quantity: '5' },
  ]);
});

it('never erases a date with a scan that has none', async () => {
  const { scanPackage } = await openScanner(addNote([{ expiry_date: '2029-04-30' }]));

  await scanPackage(gauze, { lot: 'L1' });

  expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('30 Apr 2029');
});

it('keeps the camera open until the last line is checked', async () => {
  const { scanPackage, press, user } = await openScanner(addNote());

  await scanPackage(gauze, LABEL);
  await press('OK');
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
  await scanPackage(gloves, LABEL);
  await pressSheetOk(user);

  expect(screen.queryByTestId('camera')).toBeNull();
});

it("does not overwrite a line's lot with another one", async () => {
  const { scanPackage } = await openScanner(addNote([{ lot: 'L1' }]));

  await scanPackage(gauze, LABEL);

  expect(screen.getByLabelText('Lot')).toHaveDisplayValue('L1');
  expect(screen.getByText('You scanned lot G5512, but this line has lot L1.')).toBeOnTheScreen();
});

it('gives a second scanned lot the remainder of its line', async () => {
  const note = addNote([{ lot: 'L1', received_quantity: '6', check: 'ok' }]);
  const { scanPackage, press, user } = await openScanner(note);

  await scanPackage(gauze, LABEL);
  await press('Add lot G5512');
  await pressSheetOk(user);

  expect(note.lines).toMatchObject([
    { lot: 'L1', received_quantity: '6', check: 'ok' },
    { ...LABEL, received_quantity: '4', check: 'ok' },
  ]);
});

it('replaces a mistyped lot on request', async () => {
  const note = addNote([{ lot: 'G5521' }]);
  const { scanPackage, press } = await openScanner(note);

  await scanPackage(gauze, LABEL);
  await press('Replace the lot', 'OK');

  expect(note.lines).toMatchObject([LABEL]);
});

it('offers to add a product that is not on the note', async () => {
  const note = addNote([{}]);
  const { scanPackage, press } = await openScanner(note);

  await scanPackage(gloves, LABEL);
  await press('Add to note', 'OK');

  expect(note.lines[1]).toMatchObject({ ...LABEL, product_id: gloves.id, check: 'ok' });
});

it('warns about a recalled lot', async () => {
  const { scanPackage } = await openScanner(addNote());

  await scanPackage(gauze, LABEL, { recall_id: 'recall-1' });

  expect(screen.getByText(/Lot G5512 is recalled/)).toBeOnTheScreen();
});

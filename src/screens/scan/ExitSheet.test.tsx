import { screen } from '@testing-library/react-native';

import {
  CODE,
  createScanApi,
  getLotQuantities,
  openScanTab,
  stubLookup,
} from '@dev/testing/scanning';

const MAY_LOT = { lot: 'A', expiry_date: '2027-05-31', quantity: '5' };
const MARCH_LOT = { lot: 'B', expiry_date: '2027-03-31', quantity: '5' };
const EXPIRED_LOT = { lot: 'OLD', expiry_date: '2027-01-10', quantity: '2' };

let api;
let product;

async function scanExit(productFields, lookupFields?) {
  ({ api, product } = createScanApi(productFields));
  if (lookupFields) stubLookup(api, product, lookupFields);
  const actions = await openScanTab(api, 'exit');
  await actions.scan();
  return actions;
}

const getExits = () => api.state.movements.filter(({ type }) => type === 'exit');
const getSubmitButton = () => screen.getByRole('button', { name: /^Take / });

it('takes the earliest expiry first', async () => {
  const { press, fill } = await scanExit({ lots: [MAY_LOT, MARCH_LOT] });

  await fill('Quantity', '7');
  await press('Take 7 syringes');

  expect(getLotQuantities(api, product)).toEqual({ A: '3' });
});

it('shows what each lot keeps', async () => {
  const { fill } = await scanExit({ lots: [MAY_LOT, MARCH_LOT] });

  await fill('Quantity', '7');

  expect(screen.getByText('31 Mar 2027 · all that is left')).toBeOnTheScreen();
  expect(screen.getByText('31 May 2027 · leaves 3')).toBeOnTheScreen();
});

it('warns that stock falls below the minimum', async () => {
  const { fill } = await scanExit({ lots: [MAY_LOT], min_level: '4', max_level: '20' });

  await fill('Quantity', '2');

  expect(screen.getByText('Falls below minimum of 4')).toBeOnTheScreen();
});

it('blocks an exit that exceeds the stock', async () => {
  const { press, fill } = await scanExit({ lots: [{ quantity: '4' }] });

  await fill('Quantity', '6');
  await press('Take 6 syringes');

  expect(screen.getByText('Only 4 available')).toBeOnTheScreen();
  expect(getExits()).toEqual([]);
});

it('offers the available quantity when stock is short', async () => {
  const { press, fill } = await scanExit({ lots: [{ quantity: '4' }] });
  await fill('Quantity', '6');

  await press('Change to 4 syringes');

  expect(screen.getByRole('button', { name: 'Take 4 syringes' })).toBeEnabled();
});

it('offers an entry for a product without stock', async () => {
  const { press } = await scanExit({});

  await press('Record an entry instead');

  expect(screen.getByRole('button', { name: 'Add 1 syringe' })).toBeEnabled();
});

it('keeps the exit mode after that entry', async () => {
  const { press } = await scanExit({});
  await press('Record an entry instead');

  await press('Add 1 syringe');

  expect(screen.getByRole('radio', { name: 'Exit' })).toBeChecked();
});

it('prefills the unit count and not the quantity in the code', async () => {
  await scanExit({ lots: [MAY_LOT] }, { unit_count: '2', entry_quantity: '120' });

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
});

it('offers Undo in the success toast', async () => {
  const { press } = await scanExit({ lots: [MAY_LOT] });
  await press('Take 1 syringe');
  expect(screen.getByText('Took 1 syringe · 4 left')).toBeOnTheScreen();

  await press('Undo');

  expect(getLotQuantities(api, product)).toEqual({ A: '5' });
});

it('posts nothing and shows the new allocation when stock changed', async () => {
  const { press } = await scanExit({ lots: [MAY_LOT, MARCH_LOT] });
  api.state.batches.find(({ lot }) => lot === 'B').quantity = '0';

  await press('Take 1 syringe');

  expect(getExits()).toEqual([]);
  expect(screen.getByText(/Stock has just changed/)).toBeOnTheScreen();
  expect(screen.getByText('31 May 2027 · leaves 4')).toBeOnTheScreen();
});

it('is blocked while offline', async () => {
  const { device } = await scanExit({ lots: [MAY_LOT] });

  await device.connectivity.setConnected(false);

  expect(getSubmitButton()).toBeDisabled();
});

describe('after a timeout', () => {
  async function takeWithoutAnswer() {
    const actions = await scanExit({ lots: [{ lot: 'A', quantity: '10' }] });
    await actions.fill('Quantity', '3');
    api.dropNextWriteResponse();
    await actions.press('Take 3 syringes');
    return actions;
  }

  it('posts once when retried', async () => {
    const { press } = await takeWithoutAnswer();

    await press('Try again');

    expect(screen.getByText('Took 3 syringes · 7 left')).toBeOnTheScreen();
    expect(getLotQuantities(api, product)).toEqual({ A: '7' });
  });

  it('accepts no other quantity', async () => {
    await takeWithoutAnswer();

    expect(screen.queryByLabelText('Quantity')).toBeNull();
  });

  it('asks before closing', async () => {
    const { press } = await takeWithoutAnswer();

    await press('Close');

    expect(screen.getByText('Leave without an answer?')).toBeOnTheScreen();
  });
});

describe('scanned lot', () => {
  const scanLot = (lot) =>
    scanExit({ lots: [MAY_LOT, MARCH_LOT] }, { scan: { lot, serial_number: 'SN1' } });

  it('needs no choice when FEFO proposes it', async () => {
    const { press } = await scanLot('b');

    await press('Take 1 syringe');

    expect(getExits()).toMatchObject([{ lot: 'B', scanned_code: CODE, serial_number: 'SN1' }]);
  });

  it('needs a choice when FEFO proposes another', async () => {
    await scanLot('A');

    expect(getSubmitButton()).toBeDisabled();
  });

  it.each([
    [/Lot A · scanned/, { lot: 'A', serial_number: 'SN1' }],
    [/Lot B · use first/, { lot: 'B', serial_number: null }],
  ])('records the package chosen with %s', async (choice, expectedMovement) => {
    const { press } = await scanLot('A');

    await press(choice, 'radio');
    await press('Take 1 syringe');

    expect(getExits()).toMatchObject([expectedMovement]);
  });

  it('cannot be chosen when it has no stock', async () => {
    await scanLot('Z');

    expect(screen.getByRole('radio', { name: /Lot Z · scanned/ })).toBeDisabled();
  });
});

describe('expired stock', () => {
  const scanWithExpiredLot = () => scanExit({ lots: [EXPIRED_LOT, MAY_LOT] });

  it('needs a choice', async () => {
    await scanWithExpiredLot();

    expect(getSubmitButton()).toBeDisabled();
  });

  it.each([
    [/Use in-date stock/, 'A'],
    [/Use the expired stock anyway/, 'OLD'],
  ])('follows the choice %s', async (choice, expectedLot) => {
    const { press } = await scanWithExpiredLot();

    await press(choice, 'radio');
    await press('Take 1 syringe');

    expect(getExits()).toMatchObject([{ lot: expectedLot }]);
  });

  it('can be discarded before the exit', async () => {
    const { press } = await scanWithExpiredLot();

    await press(/Discard the expired stock/);
    await press('Discard 2 syringes');
    await press('Take 1 syringe');

    expect(getLotQuantities(api, product)).toEqual({ A: '4' });
  });
});

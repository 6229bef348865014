import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { FakeApiError } from '@dev/fakeApi/errors';
import { advanceTime } from '@dev/testing/renderApp';
import { CODE, createScanApi, LOT_CODE, openScanTab, stubLookup } from '@dev/testing/scanning';

const LABEL = { lot: 'S7730', expiry_date: '2028-02-29' };

let api;
let product;

async function scanEntry() {
  const actions = await openScanTab(api, 'entry');
  await actions.scan();
  return actions;
}

function expectLabelFields() {
  expect(screen.getByLabelText('Lot')).toHaveDisplayValue('S7730');
  expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('29 Feb 2028');
}

beforeEach(() => {
  ({ api, product } = createScanApi());
});

it('records the lot, expiry, serial number and code of a medical barcode', async () => {
  stubLookup(api, product, { scan: { ...LABEL, serial_number: 'SN1' } });
  const { press } = await scanEntry();

  await press('Add 1 syringe');

  expect(api.state.movements).toMatchObject([
    { ...LABEL, type: 'entry', quantity: '1', serial_number: 'SN1', scanned_code: CODE },
  ]);
});

it('prefills the quantity that the server derived from the code', async () => {
  stubLookup(api, product, { unit_count: '10', entry_quantity: '480' });

  await scanEntry();

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('480');
});

it('records a typed decimal quantity and a month as its last day', async () => {
  const { press, fill } = await scanEntry();

  await fill('Quantity', '1,5');
  await fill('Expiry', '04/29');
  await press('Add 1.5 syringes');

  expect(api.state.movements).toMatchObject([{ quantity: '1.5', expiry_date: '2029-04-30' }]);
});

it('refuses a quantity of zero', async () => {
  const { press, fill } = await scanEntry();

  await fill('Quantity', '0');
  await press('Add 0 syringes');

  expect(screen.getByText('Enter more than 0')).toBeOnTheScreen();
  expect(api.state.movements).toEqual([]);
});

it('records a past expiry only after confirmation', async () => {
  stubLookup(api, product, { scan: { expiry_date: '2027-01-10' } });
  const { press } = await scanEntry();
  await press('Add 1 syringe');
  expect(api.state.movements).toEqual([]);

  await press('Add it anyway');

  expect(api.state.movements).toHaveLength(1);
});

it('shows the refusal of a recalled lot and keeps the form', async () => {
  api.stub('post', '/movements/entry', () => {
    throw new FakeApiError(409, 'lot_recalled', '', { lot: 'R1' });
  });
  const { press, fill } = await scanEntry();

  await fill('Lot', 'R1');
  await press('Add 1 syringe');

  expect(screen.getByText(/R1.*recalled/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Lot')).toHaveDisplayValue('R1');
});

it('asks to check a lot that may include the expiry', async () => {
  stubLookup(api, product, { scan: { lot: 'AB1217280331', is_lot_ambiguous: true } });

  await scanEntry();

  expect(screen.getByText(/The lot may include the expiry date/)).toBeOnTheScreen();
});

it('asks before closing with a typed lot', async () => {
  const { press, fill } = await scanEntry();

  await fill('Lot', 'L9');
  await press('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

describe('split label', () => {
  beforeEach(() => stubLookup(api, product, {}, { scan: LABEL }));

  it.each([
    ['product barcode first', CODE, LOT_CODE],
    ['lot barcode first', LOT_CODE, CODE],
  ])('is merged with the %s', async (_order, firstCode, secondCode) => {
    const { scan } = await openScanTab(api, 'entry');

    await scan(firstCode);
    await scan(secondCode);

    expectLabelFields();
  });

  it('is merged when both barcodes are in one frame', async () => {
    await openScanTab(api, 'entry');
    const { onScan } = screen.getByTestId('camera').props;

    await act(async () => [CODE, LOT_CODE].forEach((code) => onScan(code)));
    await advanceTime();
    await advanceTime();

    expectLabelFields();
  });

  it('keeps the expiry when the second barcode has no date', async () => {
    stubLookup(api, product, {}, { scan: { lot: 'S7730' } });
    const { scan, fill } = await scanEntry();
    await fill('Expiry', '02/28');

    await scan(LOT_CODE);

    expectLabelFields();
  });

  it('forgets a lot barcode after Start over', async () => {
    const { scan, press } = await openScanTab(api, 'entry');
    await scan(LOT_CODE);

    await press('Start over');
    await scan(CODE);

    expect(screen.getByLabelText('Lot')).toHaveDisplayValue('');
  });

  it('ignores the barcode of another package', async () => {
    const { scan } = await scanEntry();

    await scan('OTHER');

    expect(screen.getByLabelText('Lot')).toHaveDisplayValue('');
  });
});

describe('expected delivery', () => {
  const document = { id: 'document-1', number: 'N-7' };

  it.each([
    [
      'pending_note',
      'Open the delivery note',
      { name: 'NoteVerification', params: { noteId: document.id } },
    ],
    ['open_order', 'Open the order', { name: 'OrderDetail', params: { orderId: document.id } }],
  ])('offers the %s', async (field, buttonName, expectedRoute) => {
    stubLookup(api, product, { [field]: document });
    const { press } = await scanEntry();

    await press(buttonName);

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('warns for a product that was chosen by name', async () => {
    api.stub('get', '/products/{product_id}/open-documents', {
      pending_note: document,
      open_order: null,
    });
    const { press } = await openScanTab(api, 'entry');

    await press('Search by name');
    await press(/Composite A2/);

    expect(screen.getByText('Waiting on delivery note N-7')).toBeOnTheScreen();
  });
});

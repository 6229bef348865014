import { screen } from '@testing-library/react-native';

import { addProduct } from '@dev/fakeApi/records/products';
import { createScanApi, LOT_CODE, openScanTab } from '@dev/testing/scanning';

const LABEL = { lot: 'S7730', expiry_date: '2028-02-29' };

let api;

async function openLotScanner(parsedCode) {
  api.stub('get', '/barcodes/parse', parsedCode);
  const actions = await openScanTab(api, 'entry');
  await actions.press('Search by name');
  await actions.press(/Composite A2/);
  await actions.press('Scan the lot');
  return actions;
}

beforeEach(() => {
  ({ api } = createScanApi());
});

describe('scanning the lot of an entry', () => {
  it('records the lot, the expiry and the code', async () => {
    const { scan, press } = await openLotScanner(LABEL);

    await scan(LOT_CODE);
    await press('Add 1 syringe');

    expect(api.state.movements).toMatchObject([{ ...LABEL, scanned_code: LOT_CODE }]);
  });

  it('runs a single camera', async () => {
    await openLotScanner(LABEL);

    expect(screen.getAllByTestId('camera', { includeHiddenElements: true })).toHaveLength(1);
  });

  it("refuses another product's package", async () => {
    addProduct(api.state, { name: 'Gauze', barcodes: [{ code: 'GAUZE', unit_count: '1' }] });
    const { scan } = await openLotScanner(LABEL);

    await scan('GAUZE');

    expect(screen.getByText('This package is Gauze')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lot')).toHaveDisplayValue('');
  });

  it('says when the code holds no lot', async () => {
    const { scan } = await openLotScanner({ lot: null, expiry_date: null });

    await scan();

    expect(screen.getByText(/holds no lot or expiry/)).toBeOnTheScreen();
  });
});

it('starts a new product from a search without matches', async () => {
  const { press, fill } = await openScanTab(api, 'entry');
  await press('Search by name');
  await fill('Name, SKU or barcode', 'Cotton rolls');

  await press('Add product');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cotton rolls');
});

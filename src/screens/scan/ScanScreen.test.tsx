import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { REPEAT_INTERVAL_MS } from '@/hooks/scan/useRepeatFilter';
import { FakeApiError } from '@dev/fakeApi/errors';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { advanceTime, navigateTo } from '@dev/testing/renderApp';
import { CODE, createScanApi, openScanTab, stubLookup } from '@dev/testing/scanning';

let api;
let product;

const queryExitButton = () => screen.queryByRole('button', { name: 'Take 1 syringe' });

function openWithPermission(status) {
  const device = createFakeDevice();
  device.camera.status = status;
  return openScanTab(api, 'exit', { device });
}

beforeEach(() => {
  ({ api, product } = createScanApi({ lots: [{ lot: 'L1', quantity: '10' }] }));
});

describe('camera', () => {
  it('looks up a code once for 30 callbacks', async () => {
    const { scan } = await openScanTab(api, 'exit');

    await scan(CODE, 30);

    expect(api.getRequests('get', '/products/by-barcode/{code}')).toHaveLength(1);
    expect(queryExitButton()).toBeOnTheScreen();
  });

  it('vibrates on a read', async () => {
    const { scan, device } = await openScanTab(api, 'exit');

    await scan();

    expect(device.haptics.vibrate.mock.calls).toEqual([['success']]);
  });

  it('ignores the package that is still in view after saving', async () => {
    const { scan, press } = await openScanTab(api, 'exit');
    await scan();
    await advanceTime(5_000);
    await press('Take 1 syringe');

    await scan();

    expect(queryExitButton()).toBeNull();
  });

  it('reads the next package with the same code', async () => {
    const { scan, press } = await openScanTab(api, 'exit');
    await scan();
    await press('Take 1 syringe');
    await advanceTime(REPEAT_INTERVAL_MS);

    await scan();

    expect(queryExitButton()).toBeOnTheScreen();
  });

  it('is released while another tab is open', async () => {
    await openScanTab(api, 'exit');

    await navigateTo('MoreTab');

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('scans in the same mode after leaving and returning', async () => {
    const { scan, press } = await openScanTab(api, 'exit');
    await press('Entry', 'radio');
    await press('More', 'tab');
    await press('Scan', 'tab');

    await scan();

    expect(screen.getByRole('button', { name: 'Add 1 syringe' })).toBeOnTheScreen();
  });

  it('has a torch', async () => {
    const { press } = await openScanTab(api, 'exit');

    await press('Turn the torch on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  it('is replaced by an explanation while offline', async () => {
    const { device } = await openScanTab(api, 'exit');

    await device.connectivity.setConnected(false);

    expect(screen.getByText('Connection needed to change stock')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera')).toBeNull();
  });
});

describe('camera permission', () => {
  it('is requested on the first visit', async () => {
    await openWithPermission('undetermined');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('is explained when denied', async () => {
    await openWithPermission('denied');

    expect(screen.getByText(/needs the camera to read barcodes/)).toBeOnTheScreen();
  });

  it('has a Settings link when denied', async () => {
    const { press, device } = await openWithPermission('denied');

    await press('Open Settings');

    expect(device.system.openSettings).toHaveBeenCalled();
  });

  it('allows manual entry when denied', async () => {
    const { press, fill } = await openWithPermission('denied');

    await press('Type a code');
    await fill('Code', CODE);
    await press('Continue');

    expect(queryExitButton()).toBeOnTheScreen();
  });

  it('is checked again on returning from Settings', async () => {
    const { device } = await openWithPermission('denied');
    device.camera.status = 'granted';

    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await act(async () => onAppStateChange('active'));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

it('finds a product by name', async () => {
  const { press } = await openScanTab(api, 'exit');

  await press('Search by name');
  await press(/Composite A2/);

  expect(queryExitButton()).toBeOnTheScreen();
});

it('says that a malformed code is not valid', async () => {
  api.stub('get', '/products/by-barcode/{code}', () => {
    throw new FakeApiError(422, 'invalid_barcode');
  });
  const { scan } = await openScanTab(api, 'exit');

  await scan('+E742GZ10451A');

  expect(screen.getByText(/This code is not valid/)).toBeOnTheScreen();
});

it.each(['entry', 'exit'])('shows a warning and no %s form for a recalled lot', async (mode) => {
  stubLookup(api, product, { recall_id: 'recall-1', scan: { lot: 'L1' } });
  const { scan } = await openScanTab(api, mode);

  await scan();

  expect(screen.getByText('Recalled. Do not use.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quantity')).toBeNull();
});

describe('unknown code', () => {
  it('creates a product with the code and continues with its entry', async () => {
    const { scan, press, fill } = await openScanTab(api, 'entry');
    await scan('NEW-1');

    await press('Create product with this code');
    await fill('Name', 'Cotton rolls');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Add 1 unit' })).toBeOnTheScreen();
  });

  it('links the code to an existing product and continues with its unit count', async () => {
    const { scan, press, fill } = await openScanTab(api, 'entry');
    await scan('BOX-1');

    await press('Link to existing product');
    await press(/Composite A2/);
    await fill('Quantity', '20');
    await press('Link barcode');

    expect(screen.getByRole('button', { name: 'Add 20 syringes' })).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, restartApp } from '@dev/testing/renderApp';
import { createScanApi, openScanTab } from '@dev/testing/scanning';

let api;
let product;

async function openProductOffline() {
  api.isReachable = false;
  await navigateTo('ProductDetail', { productId: product.id });
}

beforeEach(() => {
  ({ api, product } = createScanApi({ lots: [{ lot: 'L1', quantity: '7' }] }));
});

it('shows the batches of a product that was never opened', async () => {
  await openScanTab(api, 'exit');

  await openProductOffline();

  expect(screen.getByRole('button', { name: /^Lot L1/ })).toHaveTextContent(/date7/);
});

it('includes an exit that was recorded after the lots were downloaded', async () => {
  const { scan, press } = await openScanTab(api, 'exit');
  await scan();
  await press('Take 1 syringe');

  await openProductOffline();

  expect(screen.getByRole('button', { name: /^Lot L1/ })).toHaveTextContent(/date6/);
});

it('keeps the batches across a restart', async () => {
  const { device } = await openScanTab(api, 'exit');
  api.isReachable = false;
  await restartApp({ api, device });

  await openProductOffline();
  await advanceTime();

  expect(screen.getByText('Lot L1')).toBeOnTheScreen();
});

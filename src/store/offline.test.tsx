import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { advanceTime, navigateTo, renderApp, restartApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function renderStock() {
  const api = new FakeApi();
  addProduct(api.state, { name: 'Nitrile gloves' });
  return renderApp({ api, route: 'StockTab' });
}

it('shows cached stock with the Offline banner and disables Scan while offline', async () => {
  const { api, device } = await renderStock();

  await device.connectivity.setConnected(false);
  await restartApp({ api, device });
  await navigateTo('StockTab');

  expect(screen.getByText('Nitrile gloves')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Scan' })).toBeDisabled();
});

it('counts an unreachable server as offline', async () => {
  const { api, device } = await renderStock();

  api.isReachable = false;
  await restartApp({ api, device });
  await navigateTo('StockTab');

  expect(screen.getByText('Nitrile gloves')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('shows the Offline banner before a pending request times out', async () => {
  const { api, device } = await renderStock();
  api.stub('get', '/products', () => new Promise(() => {}));
  await restartApp({ api, device });
  await navigateTo('StockTab');

  api.isReachable = false;
  await advanceTime(2_000);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('shows the time of the cached data in the banner', async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 9, 41));
  const { api, device } = await renderStock();

  api.isReachable = false;
  jest.setSystemTime(new Date(2027, 0, 11, 15, 0));
  await restartApp({ api, device });
  await navigateTo('StockTab');

  expect(screen.getByText('Showing data from 09:41')).toBeOnTheScreen();
});

it('refetches by itself when the server is back', async () => {
  const { api, device } = await renderStock();
  api.isReachable = false;
  await restartApp({ api, device });
  await navigateTo('StockTab');

  addProduct(api.state, { name: 'Face masks' });
  api.isReachable = true;
  await advanceTime(2_000);

  expect(await screen.findByText('Face masks')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

it('refetches when the device reconnects', async () => {
  const { api, device } = await renderStock();
  await device.connectivity.setConnected(false);

  addProduct(api.state, { name: 'Face masks' });
  await device.connectivity.setConnected(true);

  expect(await screen.findByText('Face masks')).toBeOnTheScreen();
});

it('shows a screen offline that was closed minutes ago', async () => {
  const api = new FakeApi();
  const { id } = addProduct(api.state, {
    name: 'Nitrile gloves',
    lots: [{ lot: 'G55', quantity: '4' }],
  });
  const { device, user } = await renderApp({
    api,
    route: 'ProductDetail',
    params: { productId: id },
  });
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(120_000);

  await device.connectivity.setConnected(false);
  await navigateTo('ProductDetail', { productId: id });

  expect(screen.getByText('Lot G55')).toBeOnTheScreen();
});

it('searches 5,000 products after a cold start offline', async () => {
  const api = new FakeApi();
  for (let index = 0; index < 5_000; index += 1) {
    addProduct(api.state, { name: `Sterile suture, absorbable, size ${index}`, sku: `S-${index}` });
  }
  const { device } = await renderApp({ api });

  await device.connectivity.setConnected(false);
  const { user } = await restartApp({ api, device });
  await navigateTo('StockTab');
  await user.paste(screen.getByRole('searchbox'), 'suture 4999');

  expect(await screen.findByText('Sterile suture, absorbable, size 4999')).toBeOnTheScreen();
});

describe('an online cold start', () => {
  it('shows the cached stock while the list is loading', async () => {
    const { api, device } = await renderStock();
    api.stub('get', '/products', () => new Promise(() => {}));

    await restartApp({ api, device });
    await navigateTo('StockTab');

    expect(screen.getByText('Nitrile gloves')).toBeOnTheScreen();
  });

  it("replaces the cached stock with the server's", async () => {
    const { api, device } = await renderStock();
    api.state.products[0].name = 'Vinyl gloves';

    await restartApp({ api, device });
    await navigateTo('StockTab');

    expect(screen.getByText('Vinyl gloves')).toBeOnTheScreen();
  });
});

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { FakeLiveServer } from '@dev/testing/FakeLiveServer';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { setAppState } from '@dev/testing/setAppState';
import { screen } from '@testing-library/react-native';

let api;
let server;
let product;

beforeEach(async () => {
  api = new FakeApi();
  server = new FakeLiveServer();
  product = addProduct(api.state, { lots: [{ quantity: '12' }] });
  await renderApp({ api, createWebSocket: server.createWebSocket, route: 'StockTab' });
  await server.acceptConnection();
});

function changeStockOnServer(quantity) {
  api.state.batches[0].quantity = quantity;
}

async function sendStockChange() {
  await server.sendMessage({ type: 'change', resource: 'stock', ids: [product.id] });
  await advanceTime();
}

it('sends the token in the first message and not in the URL', () => {
  const [token] = api.state.loginSessions.keys();

  expect(server.latestSocket).toMatchObject({
    url: 'wss://api.lotwise.test/live',
    sentMessages: [{ token, center_id: api.state.centers[0].id }],
  });
});

it("shows another user's exit in the open Stock list", async () => {
  changeStockOnServer('9');

  await sendStockChange();

  expect(screen.getByText('9 units')).toBeOnTheScreen();
});

it('requests only the changed product, its lots, the alerts and the Home counts', async () => {
  api.requests.length = 0;

  await sendStockChange();

  const urls = api.requests.map(({ path, query }) => [
    path,
    query.get('ids') ?? query.get('product_id'),
  ]);
  expect(urls.sort()).toEqual([
    ['/alerts', null],
    ['/dashboard', null],
    ['/lots', product.id],
    ['/products', product.id],
  ]);
});

it('refetches what changed while the socket was closed', async () => {
  await server.closeConnection();
  changeStockOnServer('9');

  await advanceTime(1_000);
  await server.acceptConnection();

  expect(await screen.findByText('9 units')).toBeOnTheScreen();
});

it('stays disconnected in the background', async () => {
  await setAppState('background');
  await advanceTime(120_000);

  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});

it('refetches and reconnects in the foreground', async () => {
  await setAppState('background');
  changeStockOnServer('9');

  await setAppState('active');

  expect(await screen.findByText('9 units')).toBeOnTheScreen();
  expect(server.latestSocket.isClosed).toBe(false);
});

it('applies a role change that closed the socket', async () => {
  api.state.users.manager.roles[api.state.centers[0].id] = 'staff';

  await server.closeConnection(4403);
  await advanceTime();

  expect(screen.queryByText('Orders')).not.toBeOnTheScreen();
});

it('returns to Sign-in when the login session ended', async () => {
  api.state.loginSessions.clear();

  await server.closeConnection(4403);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

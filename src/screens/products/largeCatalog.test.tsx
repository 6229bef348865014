import { screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { FakeLiveServer } from '@dev/testing/FakeLiveServer';
import { advanceTime, navigateTo, renderApp } from '@dev/testing/renderApp';

import * as productTexts from './productTexts';

let api;

const openStock = (options = {}) => renderApp({ api, route: 'StockTab', ...options });
const getSearchField = () => screen.getByPlaceholderText('Name, SKU or barcode');

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
  api = new FakeApi();
});

afterEach(() => jest.restoreAllMocks());

describe('with 5,000 products', () => {
  let changedProduct;

  beforeEach(() => {
    for (let index = 1; index < 5000; index += 1)
      addProduct(api.state, { name: `Suture ${index}` });
    changedProduct = addProduct(api.state, {
      name: 'Gauze',
      lots: [{ lot: 'L1', quantity: '10' }],
    });
  });

  /** Each render of a row formats its product's levels once. */
  function trackRenderedRows() {
    const formatLevels = jest.spyOn(productTexts, 'formatLevels');
    return () => [...new Set(formatLevels.mock.calls.map(([product]) => product.name))];
  }

  async function discardOneUnit(user) {
    await navigateTo('ProductDetail', { productId: changedProduct.id });
    await user.press(screen.getByText('Lot L1'));
    await user.press(screen.getByRole('button', { name: 'Discard' }));
    await user.press(screen.getByRole('radio', { name: 'Damaged' }));
    await user.press(screen.getByRole('button', { name: 'Discard 1 unit' }));
    await advanceTime();
  }

  it('re-renders no row for a keystroke that keeps the visible rows', async () => {
    const { user } = await openStock();
    const listRenderedRows = trackRenderedRows();

    await user.type(getSearchField(), 'u');

    expect(listRenderedRows()).toEqual([]);
  });

  it('re-renders only the changed row for a live event', async () => {
    const server = new FakeLiveServer();
    await openStock({ createWebSocket: server.createWebSocket });
    await server.acceptConnection();
    await advanceTime();
    const listRenderedRows = trackRenderedRows();
    api.state.batches[0].quantity = '7';

    await server.sendMessage({ type: 'change', resource: 'stock', ids: [changedProduct.id] });
    await advanceTime();

    expect(listRenderedRows()).toEqual(['Gauze']);
  });

  it('sends no request for a search', async () => {
    const { user } = await openStock();
    const requestCount = api.requests.length;

    await user.type(getSearchField(), 'suture 4999');

    expect(screen.getByText('Suture 4999')).toBeVisible();
    expect(api.requests).toHaveLength(requestCount);
  });

  it('downloads only the changed product after a stock write', async () => {
    const { user } = await openStock();
    api.requests.length = 0;

    await discardOneUnit(user);

    expect(api.getRequests('get', '/products').map(({ query }) => query.getAll('ids'))).toEqual([
      [changedProduct.id],
    ]);
  });

  it('re-renders only the changed row after a stock write', async () => {
    const { user } = await openStock();
    const listRenderedRows = trackRenderedRows();

    await discardOneUnit(user);
    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByRole('button', { name: /^Gauze/ })).toHaveTextContent(/9 units/);
    expect(listRenderedRows()).toEqual(['Gauze']);
  });
});

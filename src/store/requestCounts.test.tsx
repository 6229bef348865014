import { addProduct } from '@dev/fakeApi/records/products';
import { FakeLiveServer } from '@dev/testing/FakeLiveServer';
import { advanceTime, navigateTo } from '@dev/testing/renderApp';
import { createScanApi, openScanTab } from '@dev/testing/scanning';

import * as productTexts from '@/screens/products/productTexts';

const REFRESH_REQUESTS = [
  'get /alerts',
  'get /dashboard',
  'get /lots for 1 product',
  'get /products for 1 product',
];

let api;
let product;
let server;
let actions;

// Stock lists 5,000 products and stays mounted behind Scan.
beforeEach(async () => {
  ({ api, product } = createScanApi({ lots: [{ lot: 'L1', quantity: '10' }] }));
  for (let index = 1; index < 5_000; index += 1) addProduct(api.state, { name: `Suture ${index}` });
  server = new FakeLiveServer();
  actions = await openScanTab(api, 'exit', { createWebSocket: server.createWebSocket });
  await server.acceptConnection();
  await navigateTo('StockTab');
  await navigateTo('ScanTab');
});

afterEach(() => jest.restoreAllMocks());

function listRequests() {
  const describeRequest = ({ method, path, query }) => {
    const idCount = query.getAll('ids').length + query.getAll('product_id').length;
    return `${method} ${path}${idCount > 0 ? ` for ${idCount} product` : ''}`;
  };
  return api.requests.map(describeRequest).sort();
}

it('reloads only the changed product and the counts for a live event', async () => {
  api.requests.length = 0;

  await server.sendMessage({ type: 'change', resource: 'stock', ids: [product.id] });
  await advanceTime();

  expect(listRequests()).toEqual(REFRESH_REQUESTS);
});

it('reloads only the changed product and the counts after an exit', async () => {
  await actions.scan();
  api.requests.length = 0;

  await actions.press('Take 1 syringe');

  expect(listRequests().filter((request) => request.startsWith('get'))).toEqual(REFRESH_REQUESTS);
});

it('renders one row of Stock, once, after an exit', async () => {
  await actions.scan();
  // Each render of a row formats its product's levels once.
  const formatLevels = jest.spyOn(productTexts, 'formatLevels');

  await actions.press('Take 1 syringe');

  expect(formatLevels.mock.calls.map(([{ id }]) => id)).toEqual([product.id]);
});

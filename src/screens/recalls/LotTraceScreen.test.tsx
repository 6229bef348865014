import { FakeApi } from '@dev/fakeApi/FakeApi';
import { buildRecall, buildRecallTarget } from '@dev/fakeApi/records/recalls';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

const MOVEMENT = {
  id: 'movement-1',
  center_name: 'Riverside Dental',
  product_name: 'Gauze',
  type: 'exit',
  reason: null,
  quantity: '-4',
  user_name: 'Daniel Okafor',
  created_at: '2027-01-11T08:12:00Z',
};

let api;

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
  api = new FakeApi();
  api.stub('get', '/recalls', { items: [], next_cursor: null });
  api.stub('post', '/recalls/preview', { covered: [buildRecallTarget()], uncovered: [] });
  stubTrace([buildTracedProduct()]);
});

function buildTracedProduct(fields = {}) {
  return {
    ...buildRecallTarget({ center_id: api.state.centers[0].id }),
    lot: 'L1',
    expiry_date: null,
    received_quantity: '10',
    used_quantity: '4',
    in_transit_quantity: '0',
    recall_id: null,
    can_recall: true,
    ...fields,
  };
}

function stubTrace(products) {
  api.stub('get', '/lot-trace', { products });
  const items = products.length ? [MOVEMENT] : [];
  api.stub('get', '/lot-trace/movements', { items, next_cursor: null });
}

function renderTrace(lot) {
  return renderApp({ api, route: 'LotTrace', params: { lot } });
}

async function scanPackage({ user, device }, scan) {
  api.stub('get', '/barcodes/parse', scan);
  await user.press(screen.getByRole('button', { name: 'Scan a package' }));
  await advanceTime();
  await act(async () => device.camera.scan('package-code'));
  await advanceTime();
}

function getTracedLots() {
  return api.getRequests('get', '/lot-trace').map((request) => request.query.get('lot'));
}

it('shows where the lot is and who took it when', async () => {
  await renderTrace('L1');

  expect(screen.getByText('10 received · 4 used')).toBeVisible();
  expect(screen.getByText(/Today 09:12 · Daniel Okafor/)).toBeVisible();
});

it('traces a typed lot with one request', async () => {
  const { user } = await renderTrace();

  await user.type(screen.getByLabelText('Lot number'), 'B1721');
  await advanceTime(500);

  expect(getTracedLots()).toEqual(['B1721']);
});

it('traces the lot of a scanned package', async () => {
  await scanPackage(await renderTrace(), { lot: 'B1721' });
  await advanceTime(500);

  expect(getTracedLots()).toEqual(['B1721']);
});

it('says when a scanned code has no lot', async () => {
  await scanPackage(await renderTrace(), { lot: null });

  expect(screen.getByText(/This code has no lot/)).toBeVisible();
});

it('says when no center has had the lot', async () => {
  stubTrace([]);

  await renderTrace('X9');

  expect(screen.getByText('No trace of lot X9')).toBeVisible();
});

it('lists the center’s recalls before a lot is entered', async () => {
  api.stub('get', '/recalls', { items: [buildRecall()], next_cursor: null });

  await renderTrace();

  expect(screen.getByRole('button', { name: 'Gauze' })).toHaveTextContent(/Recalled.*Lot L1/);
});

it('shares the export under a valid file name', async () => {
  api.stub('get', '/lot-trace/export', {});
  const { user, device } = await renderTrace('A/1');

  await user.press(screen.getByRole('button', { name: 'Export' }));
  await advanceTime();

  expect(device.sharing.shareFile.mock.calls[0][0].name).toBe('lot-A_1.xlsx');
});

it('starts a recall in the center that holds the lot', async () => {
  const centerId = api.state.centers[1].id;
  stubTrace([buildTracedProduct({ center_id: centerId })]);
  const { user } = await renderTrace('L1');

  await user.press(screen.getByRole('button', { name: 'Recall lot' }));
  await advanceTime();

  expect(api.getRequests('post', '/recalls/preview')[0].headers['x-center-id']).toBe(centerId);
});

it('asks which product to recall if several share the lot', async () => {
  stubTrace([
    buildTracedProduct(),
    buildTracedProduct({ product_id: 'masks', product_name: 'Masks' }),
  ]);
  const { user } = await renderTrace('L1');

  await user.press(screen.getByRole('button', { name: 'Recall lot' }));

  expect(screen.getByText('Which product is recalled?')).toBeVisible();
});

it('offers no recall to a user who manages none of its centers', async () => {
  stubTrace([buildTracedProduct({ can_recall: false })]);

  await renderTrace('L1');

  expect(screen.queryByRole('button', { name: 'Recall lot' })).toBeNull();
});

import { FakeApiError } from '@dev/fakeApi/errors';
import { FakeApi } from '@dev/fakeApi/FakeApi';
import { pressButtons } from '@dev/testing/pressButtons';
import { advanceTime, navigateTo, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const COUNT = {
  id: 'count-1',
  number: 'SC-0001',
  status: 'open',
  product_count: 2,
  counted_product_count: 1,
  difference_count: 1,
  created_by: 'someone-else',
  created_by_name: 'Marta Ruiz',
  created_at: '2027-01-11T08:00:00Z',
  closed_at: null,
};
const UNCOUNTED_LOT = {
  lot: 'L1',
  expiry_date: null,
  recorded_quantity: '10',
  current_quantity: '10',
  counted_quantity: null,
  difference: null,
  counted_by_name: null,
  needs_recount: false,
};
const COUNTED_LOT = { ...UNCOUNTED_LOT, lot: 'L2', counted_quantity: '9', difference: '-1' };

async function renderCount({ lots = [UNCOUNTED_LOT], role = 'manager' } = {}) {
  const api = new FakeApi();
  const product = { product_id: 'gauze', name: 'Gauze', sku: 'GAU', unit: 'pack', lots };
  api.stub('get', '/stock-counts/count-1', COUNT);
  api.stub('get', '/stock-counts/count-1/products', { items: [product], next_cursor: null });
  api.stub('post', '/stock-counts/count-1/lines', COUNT);
  const app = await renderApp({ api, role, route: 'StockCount', params: { countId: COUNT.id } });
  await advanceTime();
  return app;
}

function getSavedQuantities(api) {
  const [request] = api.getRequests('post', '/stock-counts/count-1/lines');
  return request.body.lines.map((line) => [line.lot, line.counted_quantity]);
}

it('saves the quantity on the shelf, starting from the recorded one', async () => {
  const { api, user } = await renderCount();

  await pressButtons(user, /Gauze/);
  await pressButtons(user, 'Decrease Counted, Lot L1');
  await pressButtons(user, 'Save count');

  expect(getSavedQuantities(api)).toEqual([['L1', '9']]);
});

it('leaves a skipped lot uncounted', async () => {
  const { api, user } = await renderCount();

  await pressButtons(user, /Gauze/);
  await pressButtons(user, 'Skip');
  await pressButtons(user, 'Save count');

  expect(getSavedQuantities(api)).toEqual([['L1', null]]);
});

it('does not send an earlier count again', async () => {
  const { api, user } = await renderCount({ lots: [UNCOUNTED_LOT, COUNTED_LOT] });

  await pressButtons(user, /Gauze/);
  await pressButtons(user, 'Save count');

  expect(getSavedQuantities(api)).toEqual([['L1', '10']]);
});

it('adds a newly found lot', async () => {
  const { api, user } = await renderCount({ lots: [COUNTED_LOT] });

  await pressButtons(user, /Gauze/);
  await pressButtons(user, 'Add another lot');
  await user.paste(screen.getByLabelText('Lot'), 'FOUND');
  await pressButtons(user, 'Add');
  await pressButtons(user, 'Save count');

  expect(getSavedQuantities(api)).toEqual([['FOUND', '1']]);
});

it('asks before it discards a changed quantity', async () => {
  const { user } = await renderCount();

  await pressButtons(user, /Gauze/);
  await pressButtons(user, 'Decrease Counted, Lot L1');
  await pressButtons(user, 'Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('says before posting that uncounted products stay as they are', async () => {
  const { user } = await renderCount();

  await pressButtons(user, 'Review');
  await pressButtons(user, 'Post count');

  expect(screen.getByText(/1 uncounted product stays as it is/)).toBeOnTheScreen();
});

it('tells staff that a manager posts the count', async () => {
  const { user } = await renderCount({ role: 'staff' });

  await pressButtons(user, 'Review');

  expect(screen.queryByRole('button', { name: 'Post count' })).toBeNull();
  expect(screen.getByText('Your counts are saved. A manager posts them.')).toBeOnTheScreen();
});

it('refuses a found lot that is already listed', async () => {
  const { user } = await renderCount();
  await pressButtons(user, /Gauze/, 'Add another lot');
  await user.paste(screen.getByLabelText('Lot'), 'l1');

  await pressButtons(user, 'Add');

  expect(screen.getByText('This lot and expiry are already listed')).toBeOnTheScreen();
});

it('opens the count that prevents a new one', async () => {
  const { api, user } = await renderCount();
  api.stub('post', '/stock-counts', () => {
    const params = { stock_count_id: COUNT.id, number: COUNT.number, product_name: 'Gauze' };
    throw new FakeApiError(409, 'already_being_counted', '', params);
  });
  await navigateTo('NewStockCount');

  await pressButtons(user, 'Start count', 'Open it');

  expect(screen.getByRole('heading', { name: 'Count SC-0001' })).toBeOnTheScreen();
});

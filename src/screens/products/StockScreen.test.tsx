import { screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { FakeApiError } from '@dev/fakeApi/errors';
import { addProduct } from '@dev/fakeApi/records/products';
import { pressButtons } from '@dev/testing/pressButtons';
import { navigateTo, renderApp } from '@dev/testing/renderApp';

let api;

const openStock = (options = {}) => renderApp({ api, route: 'StockTab', ...options });
const getSearchField = () => screen.getByPlaceholderText('Name, SKU or barcode');

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
  api = new FakeApi();
});

describe('without products', () => {
  it('shows the empty state with an add button', async () => {
    await openStock();

    expect(screen.getByText('No products yet — add one')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add product' })).toBeEnabled();
  });

  it('offers no import to staff', async () => {
    await openStock({ role: 'staff' });

    expect(screen.queryByText('Import a spreadsheet')).toBeNull();
  });
});

describe('a row', () => {
  it('shows the quantity with its unit, the levels and the status', async () => {
    addProduct(api.state, {
      name: 'Gauze',
      unit: 'pack',
      min_level: '20',
      max_level: '80',
      lots: [{ quantity: '64' }],
    });

    await openStock();

    expect(screen.getByRole('button', { name: /Gauze/ })).toHaveTextContent(
      /64 packs.*Min 20 · Max 80.*In stock/,
    );
  });

  it('names the expired part of the total', async () => {
    addProduct(api.state, {
      lots: [{ quantity: '8', expiry_date: '2027-01-10' }, { quantity: '4' }],
    });

    await openStock();

    expect(screen.getByText('12 units (8 expired)')).toBeVisible();
  });

  it('says when the levels are not set', async () => {
    addProduct(api.state);

    await openStock();

    expect(screen.getByText('Levels not set')).toBeVisible();
  });
});

describe('search and filters', () => {
  beforeEach(() => {
    addProduct(api.state, {
      name: 'Articaína 4% cartridge',
      sku: 'ART-4',
      min_level: '50',
      max_level: '200',
      lots: [{ quantity: '38' }],
    });
    addProduct(api.state, {
      name: 'Composite A2',
      lots: [{ quantity: '12', expiry_date: '2027-01-29' }],
    });
    addProduct(api.state, {
      name: 'Nitrile gloves',
      barcodes: [{ code: '08412345678905', unit_count: '1' }],
      max_level: '40',
      lots: [{ quantity: '46' }],
    });
  });

  const listNames = () =>
    screen.queryAllByText(/^(Articaína|Composite|Nitrile)/).map((text) => text.props.children);

  it.each([
    ['CARTRIDGE articaina', 'Articaína 4% cartridge'],
    ['art-4', 'Articaína 4% cartridge'],
    ['8412345678905', 'Nitrile gloves'],
  ])('finds %j', async (search, name) => {
    const { user } = await openStock();

    await user.paste(getSearchField(), search);

    expect(listNames()).toEqual([name]);
  });

  it.each([
    ['Below minimum 1', 'Articaína 4% cartridge'],
    ['Expiring soon 1', 'Composite A2'],
    ['Above maximum 1', 'Nitrile gloves'],
  ])('filters by %j', async (chip, name) => {
    const { user } = await openStock();

    await user.press(screen.getByRole('radio', { name: chip }));

    expect(listNames()).toEqual([name]);
  });

  it('shows "No matches" in place of the empty state', async () => {
    const { user } = await openStock();

    await user.paste(getSearchField(), 'zzz');

    expect(screen.getByText('No matches')).toBeVisible();
  });

  it('keeps the search while a product is open', async () => {
    const { user } = await openStock();
    await user.paste(getSearchField(), 'gloves');

    await pressButtons(user, /^Nitrile/, 'Back');

    expect(getSearchField()).toHaveDisplayValue('gloves');
  });

  it('shows the whole list of a Home tile after an earlier search', async () => {
    const { user } = await openStock();
    await user.paste(getSearchField(), 'gloves');
    await navigateTo('HomeTab');

    await pressButtons(user, /^Below minimum/);

    expect(listNames()).toEqual(['Articaína 4% cartridge']);
  });

  it("drops a Home tile's filter after a change of tab", async () => {
    const { user } = await openStock({ params: { filter: 'below_min' } });

    await user.press(screen.getByRole('tab', { name: 'Home' }));
    await user.press(screen.getByRole('tab', { name: 'Stock' }));

    expect(listNames()).toHaveLength(3);
  });

  it('searches the cached list while the server is unreachable', async () => {
    const { user } = await openStock();
    api.isReachable = false;

    await user.paste(getSearchField(), 'gloves');

    expect(listNames()).toEqual(['Nitrile gloves']);
  });
});

it('loads the list on Retry after a failure', async () => {
  let isFailing = true;
  api.stub('get', '/products', () => {
    if (isFailing) throw new FakeApiError(500, 'internal_error');
    return { items: [], next_cursor: null };
  });
  const { user } = await openStock();
  isFailing = false;

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('No products yet — add one')).toBeVisible();
});

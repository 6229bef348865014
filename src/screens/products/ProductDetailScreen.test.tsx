import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { pressButtons } from '@dev/testing/pressButtons';
import { navigateTo, renderApp } from '@dev/testing/renderApp';

let api;
let product;

const openProduct = (role = 'manager') =>
  renderApp({ api, role, route: 'ProductDetail', params: { productId: product.id } });

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
  api = new FakeApi();
  product = addProduct(api.state, {
    name: 'Composite A2',
    unit: 'syringe',
    lots: [
      { lot: 'L1', expiry_date: '2027-09-30', quantity: '4' },
      { lot: 'L1', expiry_date: '2027-09-30', quantity: '2' },
      { lot: 'SOON', expiry_date: '2027-01-29', quantity: '5' },
      { lot: 'OLD', expiry_date: '2027-01-08', quantity: '3' },
    ],
  });
});

describe('batches', () => {
  it('are listed in FEFO order, one row per lot and expiry', async () => {
    await openProduct();

    expect(screen.getAllByText(/^Lot /).map((text) => text.props.children)).toEqual([
      'Lot OLD',
      'Lot SOON',
      'Lot L1',
    ]);
  });

  it('add up the receipts of one lot', async () => {
    await openProduct();

    expect(screen.getByRole('button', { name: /^Lot L1/ })).toHaveTextContent(/30 Sep 20276/);
  });

  it('mark the first lot that is in date', async () => {
    await openProduct();

    expect(screen.getByRole('button', { name: /^Lot SOON/ })).toHaveTextContent(
      /Use first.*29 Jan 2027 · in 18 days/,
    );
  });
});

it('shows the product from the cached list while the server is unreachable', async () => {
  await renderApp({ api, route: 'StockTab' });
  api.isReachable = false;

  await navigateTo('ProductDetail', { productId: product.id });

  expect(screen.getByText('14 syringes (3 expired)')).toBeVisible();
});

it('explains that the product was deleted', async () => {
  api.state.archivedProductIds.add(product.id);

  await openProduct();

  expect(screen.getByText('This product was deleted')).toBeVisible();
});

it('offers an entry in place of an exit without stock', async () => {
  product = addProduct(api.state);

  await openProduct();

  expect(screen.getByRole('button', { name: 'Record entry' })).toBeEnabled();
  expect(screen.queryByText('Record exit')).toBeNull();
});

it('says why an exit is disabled offline', async () => {
  const { device } = await openProduct();

  await act(async () => device.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: 'Record exit' })).toBeDisabled();
  expect(screen.getByText('Connection needed to change stock')).toBeVisible();
});

describe('discard', () => {
  async function openDiscardSheet(lotName) {
    const { user } = await openProduct('staff');
    await user.press(screen.getByText(lotName));
    await pressButtons(user, 'Discard');
    return user;
  }

  it('proposes a whole expired lot with its reason', async () => {
    const user = await openDiscardSheet('Lot OLD');

    await pressButtons(user, 'Discard 3 syringes');

    expect(await screen.findByText('Discarded, expired · lot OLD')).toBeVisible();
    expect(screen.getByText('11 syringes')).toBeVisible();
  });

  it('needs a reason for a lot that is in date', async () => {
    await openDiscardSheet('Lot L1');

    expect(screen.getByRole('button', { name: 'Discard 1 syringe' })).toBeDisabled();
    expect(screen.getByText('Choose a reason')).toBeVisible();
  });

  it('refuses more than the lot holds', async () => {
    const user = await openDiscardSheet('Lot OLD');

    await user.paste(screen.getByLabelText('Quantity'), '4');

    expect(screen.getByText('Only 3 available')).toBeVisible();
  });

  it('is undone from its toast after the sheet has closed', async () => {
    const user = await openDiscardSheet('Lot OLD');
    await pressButtons(user, 'Discard 3 syringes');

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('Undone · 14 syringes in stock')).toBeVisible();
    expect(await screen.findByText('Lot OLD')).toBeVisible();
  });

  it('posts once when a timed-out request is retried', async () => {
    const user = await openDiscardSheet('Lot L1');
    await user.press(screen.getByRole('radio', { name: 'Damaged' }));
    api.dropNextWriteResponse();
    await pressButtons(user, 'Discard 1 syringe');

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Discarded 1 syringe · 13 left')).toBeVisible();
  });
});

describe('lot correction', () => {
  async function openCorrectionSheet() {
    const { user } = await openProduct();
    await user.press(screen.getByText('Lot L1'));
    await pressButtons(user, 'Correct lot or expiry');
    return user;
  }

  it('moves the stock to the typed lot and expiry', async () => {
    const user = await openCorrectionSheet();
    await user.paste(screen.getByLabelText('Lot'), 'L7');
    await user.paste(screen.getByLabelText('Expiry'), '04/29');

    await pressButtons(user, 'Save correction');

    expect(await screen.findByRole('button', { name: /^Lot L7/ })).toHaveTextContent(
      /30 Apr 20296/,
    );
  });

  it('refuses an expiry that is not a date', async () => {
    const user = await openCorrectionSheet();
    await user.paste(screen.getByLabelText('Expiry'), '13/29');

    await pressButtons(user, 'Save correction');

    expect(await screen.findByText('Enter a date such as 04/29 or 30/04/2029')).toBeVisible();
  });

  it('is not offered to staff', async () => {
    const { user } = await openProduct('staff');

    await user.press(screen.getByText('Lot L1'));

    expect(screen.queryByText('Correct lot or expiry')).toBeNull();
  });
});

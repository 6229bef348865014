import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { FakeApi } from '@dev/fakeApi/FakeApi';
import { postOperation } from '@dev/fakeApi/records/movements';
import { addProduct } from '@dev/fakeApi/records/products';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

let api;

const openMovements = (role = 'manager') => renderApp({ api, role, route: 'Movements' });
const listQuantities = () => screen.queryAllByText(/^[+−]\d+$/).map((text) => text.props.children);

beforeEach(() => {
  api = new FakeApi();
  const { state } = api;
  jest.setSystemTime(new Date('2026-12-01T10:00:00Z'));
  addProduct(state, { name: 'Gauze', lots: [{ lot: 'G1', quantity: '10' }] });
  jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
  addProduct(state, { name: 'Saline', lots: [{ lot: 'S1', quantity: '5' }] });
  const staffContext = { state, user: state.users.staff, centerId: state.centers[0].id };
  postOperation(staffContext, [{ batch: state.batches[0], quantity: '-2', type: 'exit' }]);
});

it('lists the newest movement first, with its lot, time and user', async () => {
  await openMovements();

  expect(listQuantities()).toEqual(['−2', '+5', '+10']);
  expect(screen.getByText('Exit · lot G1 Today 11:00 · Sam Staff')).toBeVisible();
});

it.each([
  ['Type', 'Entry', ['+5', '+10']],
  ['User', 'Sam Staff', ['−2']],
  ['Date', 'Last 7 days', ['−2', '+5']],
])('filters by %s', async (chip, choice, expected) => {
  const { user } = await openMovements();

  await user.press(screen.getByRole('button', { name: chip }));
  await user.press(screen.getByRole('radio', { name: choice }));
  await advanceTime();

  expect(listQuantities()).toEqual(expected);
});

it('filters by a product from the search sheet', async () => {
  const { user } = await openMovements();

  await user.press(screen.getByRole('button', { name: 'Product' }));
  await user.press(screen.getByText(/5 units in stock/));
  await advanceTime();

  expect(listQuantities()).toEqual(['+5']);
});

it("opens a movement's stock count", async () => {
  const { state } = api;
  const context = { state, user: state.users.manager, centerId: state.centers[0].id };
  postOperation(context, [
    { batch: state.batches[1], quantity: '-1', reason: 'stock_count', stock_count_id: 'count-1' },
  ]);
  const { user } = await openMovements();

  await user.press(screen.getByText('−1'));
  await user.press(screen.getByRole('button', { name: 'Open the stock count' }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'StockCount',
    params: { countId: 'count-1' },
  });
});

describe('undo', () => {
  async function undoMovement(user, quantityText) {
    await user.press(screen.getByText(quantityText));
    await user.press(screen.getByRole('button', { name: 'Undo' }));
    await advanceTime();
  }

  it('adds a reversal and marks the movement as undone', async () => {
    const { user } = await openMovements('staff');

    await undoMovement(user, '−2');

    expect(listQuantities()).toEqual(['+2', '−2', '+5', '+10']);
    expect(screen.getByText('Undone')).toBeVisible();
  });

  it('explains why an entry that was partly used cannot be undone', async () => {
    const { user } = await openMovements();

    await undoMovement(user, '+10');

    expect(screen.getByText('Part of this stock has already been used')).toBeVisible();
  });

  it("is disabled for staff on another user's movement", async () => {
    const { user } = await openMovements('staff');

    await user.press(screen.getByText('+5'));

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

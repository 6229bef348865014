import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { EMPTY_FORECAST } from '@dev/fakeApi/routes/forecasts';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { formatStockDuration } from './StockDurationText';

const FORECAST = {
  stock_history: [
    { day: '2026-10-13', quantity: '30' },
    { day: '2027-01-11', quantity: '12' },
  ],
  used_quantity: '22',
  usage_days: 90,
  daily_usage: '0.244',
  days_of_stock: 49,
  suggested_levels: {
    min_level: '4',
    max_level: '11',
    min_coverage_days: 14,
    max_coverage_days: 45,
  },
};

async function renderProduct(route, forecast = FORECAST, role = 'manager') {
  const api = new FakeApi();
  const fields = { unit: 'syringe', min_level: '10', max_level: '30', lots: [{ quantity: '12' }] };
  const productId = addProduct(api.state, fields).id;
  api.stub('get', '/forecasts/products/{product_id}', forecast);
  const app = await renderApp({ api, role, route, params: { productId } });
  await advanceTime();
  return app;
}

it.each([
  [1, 'Lasts about 1 day'],
  [13, 'Lasts about 13 days'],
  [14, 'Lasts about 2 weeks'],
  [90, 'Lasts about 3 months'],
  [400, 'Lasts over a year'],
])('formats %i days of stock as "%s"', (dayCount, expectedText) => {
  expect(formatStockDuration(dayCount)).toBe(expectedText);
});

it('shows how long the stock lasts', async () => {
  await renderProduct('ProductDetail');

  expect(screen.getByText('Lasts about 7 weeks')).toBeVisible();
});

it('shows no duration without a forecast', async () => {
  await renderProduct('ProductDetail', EMPTY_FORECAST);

  expect(screen.queryByText(/^Lasts/)).toBeNull();
});

it('describes the chart to a screen reader', async () => {
  await renderProduct('ProductDetail');

  expect(screen.getByLabelText(/from 30 syringes to 12 syringes. 22 used/)).toBeVisible();
});

it('explains the suggested levels without applying them', async () => {
  await renderProduct('ProductEditor');

  expect(
    screen.getByText(
      'You used 22 syringes in 90 days. At that rate the minimum lasts 14 days and the maximum 45.',
    ),
  ).toBeVisible();
  expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('10');
});

it('fills in the suggested levels on request', async () => {
  const { user } = await renderProduct('ProductEditor');

  await user.press(screen.getByRole('button', { name: 'Use these levels' }));

  expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('4');
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('11');
});

it('suggests no levels to staff', async () => {
  await renderProduct('ProductEditor', FORECAST, 'staff');

  expect(screen.queryByRole('button', { name: 'Use these levels' })).toBeNull();
});

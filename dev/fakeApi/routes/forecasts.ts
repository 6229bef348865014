import type { ProductForecast } from '@/models/forecasts';

import { defineRoute, type FakeRoute } from '../route';

/** The forecast of a product with too little history. Tests of forecasts stub their own. */
export const EMPTY_FORECAST: ProductForecast = {
  stock_history: [],
  used_quantity: '0',
  usage_days: 0,
  daily_usage: null,
  days_of_stock: null,
  suggested_levels: null,
};

export const forecastRoutes: FakeRoute[] = [
  defineRoute('get', '/forecasts/products/{product_id}', () => EMPTY_FORECAST),
  defineRoute('get', '/forecasts/at-risk', () => ({ items: [], next_cursor: null })),
];

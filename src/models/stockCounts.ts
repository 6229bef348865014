import type { Schemas } from './api';
import type { operations } from './api.generated';

export type StockCount = Schemas['StockCountResponse'];
export type StockCountCreate = Schemas['StockCountCreateRequest'];
export type CountProduct = Schemas['CountProductResponse'];
export type CountLot = Schemas['CountLotResponse'];
export type CountLine = Schemas['CountLineRequest'];
export type CountFilter = NonNullable<
  NonNullable<operations['list_stock_count_products']['parameters']['query']>['filter']
>;

import { NewStockCountScreen } from '@/screens/stockCounts/NewStockCountScreen';
import { StockCountScreen } from '@/screens/stockCounts/StockCountScreen';
import { StockCountsScreen } from '@/screens/stockCounts/StockCountsScreen';

import type { ScreenMap } from '../types';

export type StockCountRoutes = {
  StockCounts: undefined;
  NewStockCount: undefined;
  /** `productId` opens that product's form. */
  StockCount: { countId: string; productId?: string };
};

export const stockCountScreens: ScreenMap<StockCountRoutes> = {
  StockCounts: StockCountsScreen,
  NewStockCount: NewStockCountScreen,
  StockCount: StockCountScreen,
};

import type { ScreenMap } from '../types';

export type StockCountRoutes = {
  StockCounts: undefined;
};

export const stockCountScreens: ScreenMap<StockCountRoutes> = {};

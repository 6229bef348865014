import type { ScreenMap } from '../types';

export type RecallRoutes = {
  LotTrace: { productId?: string; lot?: string } | undefined;
};

export const recallScreens: ScreenMap<RecallRoutes> = {};

import type { ScreenMap } from '../types';

export type TransferRoutes = {
  Transfers: undefined;
};

export const transferScreens: ScreenMap<TransferRoutes> = {};

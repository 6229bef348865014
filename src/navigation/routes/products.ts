import type { ScreenMap } from '../types';

export type ProductRoutes = {
  ProductDetail: { productId: string };
  ProductEditor: { productId?: string; barcode?: string } | undefined;
};

export const productScreens: ScreenMap<ProductRoutes> = {};

export type StockTabParams = { filter?: 'below_min' | 'above_max' | 'expiring' } | undefined;

export { View as StockTabScreen } from 'react-native';

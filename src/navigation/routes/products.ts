import type { ProductFilter, ProductPrefill } from '@/models/products';
import { ProductDetailScreen } from '@/screens/products/ProductDetailScreen';
import { ProductEditorScreen } from '@/screens/products/ProductEditorScreen';

import type { ScreenMap } from '../types';

export type ProductRoutes = {
  ProductDetail: { productId: string };
  /** Without `productId`, creates a product. */
  ProductEditor: ({ productId?: string } & ProductPrefill) | undefined;
};

export const productScreens: ScreenMap<ProductRoutes> = {
  ProductDetail: ProductDetailScreen,
  ProductEditor: ProductEditorScreen,
};

export type StockTabParams = { filter?: ProductFilter } | undefined;

export { StockScreen as StockTabScreen } from '@/screens/products/StockScreen';

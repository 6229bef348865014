import type { Schemas } from './api';

export type Product = Schemas['ProductResponse'];
export type ProductCreate = Schemas['ProductCreateRequest'];
export type ProductUpdate = Schemas['ProductUpdateRequest'];
export type ProductFilter = 'below_min' | 'above_max' | 'expiring';

/** What is known of a product before it is created. */
export interface ProductPrefill {
  name?: string;
  barcode?: string;
}

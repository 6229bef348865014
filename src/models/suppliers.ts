import type { Schemas } from './api';

export type Supplier = Schemas['SupplierResponse'];
export type SupplierInput = Schemas['SupplierCreateRequest'];

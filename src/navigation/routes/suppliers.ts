import type { ScreenMap } from '../types';

export type SupplierRoutes = {
  Suppliers: undefined;
  SupplierEditor: { supplierId?: string } | undefined;
};

export const supplierScreens: ScreenMap<SupplierRoutes> = {};

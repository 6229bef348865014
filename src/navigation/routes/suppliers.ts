import { SupplierEditorScreen } from '@/screens/suppliers/SupplierEditorScreen';
import { SuppliersScreen } from '@/screens/suppliers/SuppliersScreen';

import type { ScreenMap } from '../types';

export type SupplierRoutes = {
  Suppliers: undefined;
  SupplierEditor: { supplierId?: string } | undefined;
};

export const supplierScreens: ScreenMap<SupplierRoutes> = {
  Suppliers: SuppliersScreen,
  SupplierEditor: SupplierEditorScreen,
};

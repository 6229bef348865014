import type { FakeRoute } from '../route';

export function createSupplierState() {
  return {};
}

export const supplierRoutes: FakeRoute[] = [];

import type { FakeRoute } from '../route';

export function createStockState() {
  return {};
}

export const stockRoutes: FakeRoute[] = [];

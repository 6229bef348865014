import type { FakeRoute } from '../route';

export function createProductState() {
  return {};
}

export const productRoutes: FakeRoute[] = [];

import type { FakeRoute } from '../route';

export function createOrderState() {
  return {};
}

export const orderRoutes: FakeRoute[] = [];

import type { FakeRoute } from '../route';

export function createAlertState() {
  return {};
}

export const alertRoutes: FakeRoute[] = [];

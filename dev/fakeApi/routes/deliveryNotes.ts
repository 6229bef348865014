import type { FakeRoute } from '../route';

export function createDeliveryNoteState() {
  return {};
}

export const deliveryNoteRoutes: FakeRoute[] = [];

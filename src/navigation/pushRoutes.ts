import type { PushData } from '@/services/device/types';

import type { RootRoutes } from './types';

type Route = {
  [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] };
}[keyof RootRoutes];

/** Returns the screen that a push opens. A push without a record, or of a newer kind, opens Alerts. */
export function getPushRoute(data: PushData): Route {
  switch (data.kind) {
    case 'below_min':
      return { name: 'ProductDetail', params: { productId: String(data.product_id) } };
    case 'note_ready':
      return { name: 'NoteVerification', params: { noteId: String(data.delivery_note_id) } };
    case 'lot_recalled':
      return { name: 'RecallDetail', params: { recallId: String(data.recall_id) } };
    case 'transfer_incoming':
      return { name: 'TransferDetail', params: { transferId: String(data.transfer_id) } };
    case 'expiry_digest':
      return { name: 'ExpiringBatches', params: undefined };
    default:
      return { name: 'Alerts', params: undefined };
  }
}

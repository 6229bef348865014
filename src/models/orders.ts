import type { Schemas } from './api';

export type Order = Schemas['OrderResponse'];
export type OrderLine = Schemas['OrderLineResponse'];
export type OrderDetail = Schemas['OrderDetailResponse'];
export type OrderStatus = Order['status'];
export type OrderFilter = OrderStatus | 'open';
export type OrderCreate = Schemas['OrderCreateRequest'];
export type OrderUpdate = Schemas['OrderUpdateRequest'];
export type OrderSend = Schemas['OrderSendRequest'];
export type OrderSuggestion = Schemas['SuggestionResponse'];
export type ProductAddition = Schemas['AddProductRequest'];
export type DraftsBySupplier = Schemas['DraftsBySupplierResponse'];

/** The facts about a product that both a suggestion and an order line carry. */
export type ProductSupply = Omit<OrderSuggestion, 'quantity' | 'draft_quantity'>;

export function findPendingNote({ delivery_notes: notes }: OrderDetail) {
  return notes.find((note) => note.status === 'pending');
}

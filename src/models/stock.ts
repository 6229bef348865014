import type { operations } from './api.generated';
import type { Schemas } from './api';
import type { Product } from './products';

export type Lot = Schemas['LotResponse'];
export type Movement = Schemas['MovementResponse'];
export type MovementFilter = Omit<
  NonNullable<operations['list_movements']['parameters']['query']>,
  'cursor' | 'limit'
>;
export type Operation = Schemas['OperationResponse'];
export type DiscardRequest = Schemas['DiscardRequest'];
export type DiscardReason = DiscardRequest['reason'];
export type LotCorrectionRequest = Schemas['LotCorrectionRequest'];
export type ReversalRequest = Schemas['ReversalRequest'];
export type User = Schemas['UserResponse'];

/** A lot without the fields that its product also has. */
export type ProductLot = Omit<Lot, 'product_id' | 'product_name' | 'unit' | 'received_at'>;

/** The fields by which a discard or a correction addresses a lot. */
export type LotStock = Pick<Lot, 'lot' | 'expiry_date' | 'quantity'>;

/** What a discard or a correction applies to. */
export interface LotTarget {
  product: Pick<Product, 'id' | 'name' | 'unit'>;
  lot: LotStock;
}

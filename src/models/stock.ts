import type { operations } from './api.generated';
import type { Schemas } from './api';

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

/** The fields by which a discard or a correction addresses a lot. */
export type LotStock = Pick<Lot, 'lot' | 'expiry_date' | 'quantity'>;

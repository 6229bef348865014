import { randomUUID } from 'node:crypto';

import type { Movement, Operation } from '@/models/stock';
import { toCalendarDate } from '@/utils/dates';
import { addQuantities, compareQuantities } from '@/utils/quantities';

import { FakeApiError, requireFound } from '../errors';
import {
  getCenterToday,
  listBatches,
  sumQuantities,
  type CenterContext,
  type FakeBatch,
} from './batches';
import { watchMinimums } from './pushes';

export type FakeMovement = Omit<Movement, 'product_name' | 'unit' | 'is_reversed' | 'can_undo'>;

interface StockChange extends Partial<FakeMovement> {
  /** A stored batch, or one from `createBatch`. */
  batch: FakeBatch;
  /** Signed. */
  quantity: string;
}

const REVERSIBLE_REASONS = [null, 'expired', 'damaged', 'waste', 'supplier_return'];

/** Returns an empty batch, which `postOperation` stores. */
export function createBatch(
  productId: string,
  lot = '',
  expiryDate: string | null = null,
): FakeBatch {
  return {
    id: randomUUID(),
    product_id: productId,
    lot,
    expiry_date: expiryDate,
    quantity: '0',
    received_at: new Date().toISOString(),
  };
}

export function getMovementDate(
  { state, centerId }: CenterContext,
  movement: FakeMovement,
): string {
  return toCalendarDate(
    movement.created_at,
    requireFound(state.centers.find(({ id }) => id === centerId)).time_zone,
  );
}

function isReversed({ state }: CenterContext, movement: FakeMovement): boolean {
  return state.movements.some((other) => other.reversed_movement_id === movement.id);
}

export function findReversalError(
  context: CenterContext,
  movement: FakeMovement,
): FakeApiError | null {
  if (!REVERSIBLE_REASONS.includes(movement.reason) || movement.delivery_note_id)
    return new FakeApiError(409, 'not_reversible');
  if (isReversed(context, movement)) return new FakeApiError(409, 'already_reversed');
  const { user, centerId } = context;
  const isOwnToday =
    movement.user_id === user.profile.user_id &&
    getMovementDate(context, movement) === getCenterToday(context);
  return user.roles[centerId] !== 'staff' || isOwnToday
    ? null
    : new FakeApiError(403, 'reversal_forbidden');
}

export function describeMovement(context: CenterContext, movement: FakeMovement): Movement {
  const product = requireFound(context.state.products.find(({ id }) => id === movement.product_id));
  return {
    ...movement,
    product_name: product.name,
    unit: product.unit,
    is_reversed: isReversed(context, movement),
    can_undo: findReversalError(context, movement) === null,
  };
}

/** Applies `changes` as one operation. A change is an adjustment unless it names its `type`. */
export function postOperation(context: CenterContext, changes: StockChange[]): Operation {
  const { state, user } = context;
  if (
    changes.some(
      ({ batch, quantity }) => compareQuantities(addQuantities(batch.quantity, quantity), '0') < 0,
    )
  ) {
    throw new FakeApiError(409, 'negative_stock');
  }
  const recordBelowMinPush = watchMinimums(
    state,
    changes.map(({ batch }) => batch.product_id),
  );
  const operationId = randomUUID();
  const movements = changes.map(({ batch, ...fields }): FakeMovement => {
    if (!state.batches.includes(batch)) state.batches.push(batch);
    batch.quantity = addQuantities(batch.quantity, fields.quantity);
    return {
      id: randomUUID(),
      operation_id: operationId,
      product_id: batch.product_id,
      batch_id: batch.id,
      lot: batch.lot,
      expiry_date: batch.expiry_date,
      type: 'adjustment',
      reason: null,
      scanned_code: null,
      serial_number: null,
      delivery_note_id: null,
      stock_count_id: null,
      transfer_id: null,
      recall_id: null,
      document_number: null,
      reversed_movement_id: null,
      user_id: user.profile.user_id,
      user_name: user.profile.display_name,
      created_at: new Date().toISOString(),
      ...fields,
    };
  });
  state.movements.push(...movements);
  recordBelowMinPush();
  return {
    operation_id: operationId,
    movements: movements.map((movement) => describeMovement(context, movement)),
    total_quantity: sumQuantities(listBatches(state, requireFound(movements[0]).product_id)),
  };
}

import type { ExitPreview, ExitRequest } from '@/models/scan';
import { compareQuantities, subtractQuantities } from '@/utils/quantities';

import { FakeApiError } from '../errors';
import {
  allocateQuantity,
  type CenterContext,
  getExpiryFlags,
  listBatches,
  listLots,
  sumQuantities,
} from '../records/batches';
import { createBatch, postOperation } from '../records/movements';
import { requireProduct } from '../records/products';
import { readQuantity } from '../records/productWrites';
import { defineRoute } from '../route';

interface LotQuantity {
  lot?: string;
  expiry_date?: string | null;
  quantity: string | number;
}

function allocateExit<Source extends { lot: string; expiry_date: string | null; quantity: string }>(
  context: CenterContext,
  sources: Source[],
  request: ExitRequest,
) {
  const eligibleSources = sources
    .filter(
      (source) => !request.skip_expired || !getExpiryFlags(context, source.expiry_date).is_expired,
    )
    .filter((source) => source.lot.toLowerCase() === (request.lot ?? source.lot).toLowerCase());
  return allocateQuantity(eligibleSources, readQuantity(request.quantity));
}

function previewExit(context: CenterContext, request: ExitRequest): ExitPreview {
  const product = requireProduct(context, request.product_id);
  const lots = listLots(context, product);
  const allocation = allocateExit(context, lots, request).map(({ source, quantity }) => ({
    lot: source.lot,
    expiry_date: source.expiry_date,
    quantity,
    remaining_quantity: subtractQuantities(source.quantity, quantity),
    ...getExpiryFlags(context, source.expiry_date),
  }));
  const remainingQuantity = subtractQuantities(sumQuantities(lots), sumQuantities(allocation));
  return {
    allocation,
    total_quantity: sumQuantities(lots),
    in_date_quantity: sumQuantities(lots.filter((lot) => !lot.is_expired)),
    remaining_quantity: remainingQuantity,
    min_level: product.min_level,
    is_below_min: compareQuantities(remainingQuantity, product.min_level) < 0,
    uses_expired: allocation.some((lot) => lot.is_expired),
  };
}

function getAllocationKey(lots: LotQuantity[]): string {
  return JSON.stringify(
    lots.map(({ lot, expiry_date, quantity }) => [lot, expiry_date, String(quantity)]),
  );
}

function checkConfirmation(
  { expected_allocation, confirm_expired }: ExitRequest,
  preview: ExitPreview,
) {
  if (
    expected_allocation &&
    getAllocationKey(expected_allocation) !== getAllocationKey(preview.allocation)
  ) {
    throw new FakeApiError(409, 'allocation_changed', 'Stock has changed', preview);
  }
  if (preview.uses_expired && !confirm_expired) {
    throw new FakeApiError(
      409,
      'expired_stock_unconfirmed',
      'This would use expired stock',
      preview,
    );
  }
}

function getScanFields({
  scanned_code,
  serial_number,
}: Pick<ExitRequest, 'scanned_code' | 'serial_number'>) {
  return { scanned_code: scanned_code ?? null, serial_number: serial_number ?? null };
}

export const scanRoutes = [
  defineRoute(
    'post',
    '/movements/entry',
    (context) => {
      const { product_id, lot, expiry_date = null, confirm_expired } = context.body;
      const quantity = readQuantity(context.body.quantity);
      const batch = createBatch(requireProduct(context, product_id).id, lot, expiry_date);
      if (getExpiryFlags(context, expiry_date).is_expired && !confirm_expired) {
        throw new FakeApiError(422, 'past_expiry_unconfirmed', 'The expiry date is in the past', {
          expiry_date,
        });
      }
      return postOperation(context, [
        { batch, quantity, type: 'entry', ...getScanFields(context.body) },
      ]);
    },
    { status: 201 },
  ),

  defineRoute('post', '/movements/exit/preview', (context) => previewExit(context, context.body)),

  defineRoute(
    'post',
    '/movements/exit',
    (context) => {
      const { state, body } = context;
      checkConfirmation(body, previewExit(context, body));
      const allocation = allocateExit(context, listBatches(state, body.product_id), body);
      return postOperation(
        context,
        allocation.map(({ source, quantity }) => ({
          batch: source,
          quantity: subtractQuantities('0', quantity),
          type: 'exit',
          ...getScanFields(body),
        })),
      );
    },
    { status: 201 },
  ),
];

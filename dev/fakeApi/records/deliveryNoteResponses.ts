import type { DeliveryNote, DeliveryNoteLine } from '@/models/deliveryNotes';
import { addQuantities, compareQuantities, isPositiveQuantity } from '@/utils/quantities';

import { type CenterContext, getExpiryFlags } from './batches';
import type { FakeNote } from './deliveryNotes';
import { type FakeOrder, getOutstandingQuantity, requireOrder } from './orders';
import { requireProduct } from './products';
import { requireSupplier } from './suppliers';

export function sumReceivedQuantity({ lines }: FakeNote, productId: string): string {
  return addQuantities(
    ...lines.filter((line) => line.product_id === productId).map((line) => line.received_quantity),
  );
}

function describeProductName(context: CenterContext, productId: string) {
  const { name, unit } = requireProduct(context, productId);
  return { product_id: productId, product_name: name, unit };
}

function findExcesses(context: CenterContext, note: FakeNote, order: FakeOrder) {
  return order.lines
    .map((line) => ({
      ...describeProductName(context, line.product_id),
      outstanding_quantity: getOutstandingQuantity(line),
      received_quantity: sumReceivedQuantity(note, line.product_id),
    }))
    .filter((line) => compareQuantities(line.received_quantity, line.outstanding_quantity) > 0);
}

export function describeNote(context: CenterContext, note: FakeNote): DeliveryNote {
  const order = note.order_id ? requireOrder(context, note.order_id) : null;
  const isPending = note.status === 'pending';
  const lines = note.lines.map((line): DeliveryNoteLine => ({
    ...line,
    ...describeProductName(context, line.product_id),
    is_expired:
      isPending &&
      isPositiveQuantity(line.received_quantity) &&
      getExpiryFlags(context, line.expiry_date).is_expired,
    // The fake has no recalls.
    is_recalled: false,
    is_unordered: order?.lines.every(({ product_id }) => product_id !== line.product_id) ?? false,
  }));
  return {
    ...note,
    supplier_name: requireSupplier(context.state, note.supplier_id).name,
    order_number: order?.number ?? null,
    line_count: lines.length,
    checked_count: lines.filter((line) => line.check !== 'unchecked').length,
    discrepancy_count: lines.filter((line) => line.check === 'discrepancy').length,
    lines,
    excesses: order && isPending ? findExcesses(context, note, order) : [],
  };
}

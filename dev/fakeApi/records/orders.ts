import { randomUUID } from 'node:crypto';

import type { OrderDetail, OrderLine, OrderStatus } from '@/models/orders';
import { addQuantities, isPositiveQuantity, subtractQuantities } from '@/utils/quantities';

import { FakeApiError } from '../errors';
import type { FakeState } from '../state';
import type { CenterContext } from './batches';

type FakeOrderLine = Pick<OrderLine, 'id' | 'product_id' | 'quantity' | 'received_quantity'>;
type ComputedField =
  | 'is_open'
  | 'supplier_name'
  | 'supplier_email'
  | 'supplier_phone'
  | 'is_email_configured'
  | 'lines'
  | 'delivery_notes';

export type FakeOrder = Omit<OrderDetail, ComputedField> & { lines: FakeOrderLine[] };

interface OrderFields extends Partial<Omit<FakeOrder, 'lines'>> {
  supplier: { id: string };
  lines?: [product: { id: string }, quantity: string][];
}

export function buildOrderLine(productId: string, quantity: string): FakeOrderLine {
  return { id: randomUUID(), product_id: productId, quantity, received_quantity: '0' };
}

/** Stores an order: by default a draft in the first center. */
export function addOrder(
  state: FakeState,
  { supplier, lines = [], ...fields }: OrderFields,
): FakeOrder {
  const now = new Date().toISOString();
  state.lastOrderNumber += 1;
  const order: FakeOrder = {
    id: randomUUID(),
    center_id: state.centers[0].id,
    number: `PO-${String(state.lastOrderNumber).padStart(4, '0')}`,
    status: 'draft',
    supplier_id: supplier.id,
    email_status: null,
    email_recipient: null,
    created_by: state.users.manager.profile.user_id,
    created_at: now,
    updated_at: now,
    sent_at: null,
    closed_at: null,
    lines: lines.map(([product, quantity]) => buildOrderLine(product.id, quantity)),
    ...fields,
  };
  state.orders.unshift(order);
  return order;
}

/** Newest first. */
export function listOrders({ state, centerId }: CenterContext): FakeOrder[] {
  return state.orders.filter((order) => order.center_id === centerId);
}

/** Answers 409 if `statuses` are given and the order has none of them. */
export function requireOrder(
  context: CenterContext,
  orderId: string,
  ...statuses: OrderStatus[]
): FakeOrder {
  const order = listOrders(context).find(({ id }) => id === orderId);
  if (!order) throw new FakeApiError(404, 'order_not_found');
  const { number, status } = order;
  if (statuses.length > 0 && !statuses.includes(status)) {
    throw new FakeApiError(409, 'order_status_conflict', `${number} is ${status}`, {
      number,
      status,
    });
  }
  return order;
}

/** Also advances `updated_at`, by at least a millisecond because a test's clock may stand still. */
export function updateOrder(order: FakeOrder, fields: Partial<FakeOrder>): FakeOrder {
  const updatedAt = new Date(Math.max(Date.now(), Date.parse(order.updated_at) + 1));
  return Object.assign(order, fields, { updated_at: updatedAt.toISOString() });
}

export function isOpenOrder({ status, closed_at }: FakeOrder): boolean {
  return (status === 'sent' || status === 'partially_received') && closed_at === null;
}

export function getOutstandingQuantity(line: FakeOrderLine): string {
  const difference = subtractQuantities(line.quantity, line.received_quantity);
  return isPositiveQuantity(difference) ? difference : '0';
}

export function sumOutstandingQuantities(orders: FakeOrder[], productId: string): string {
  const lines = orders
    .flatMap((order) => order.lines)
    .filter((line) => line.product_id === productId);
  return addQuantities(...lines.map(getOutstandingQuantity));
}

export function recordReceivedQuantities(
  order: FakeOrder,
  quantitiesByProductId: Map<string, string>,
): void {
  for (const line of order.lines) {
    line.received_quantity = addQuantities(
      line.received_quantity,
      quantitiesByProductId.get(line.product_id) ?? '0',
    );
  }
  if (!order.lines.some((line) => isPositiveQuantity(line.received_quantity))) return;
  const isOutstanding = order.lines.map(getOutstandingQuantity).some(isPositiveQuantity);
  updateOrder(order, { status: isOutstanding ? 'partially_received' : 'received' });
}

import type { OrderCreate } from '@/models/orders';
import { isPositiveQuantity } from '@/utils/quantities';

import { FakeApiError } from '../errors';
import type { CenterContext } from '../records/batches';
import { describeOrder, listOrderNotes, listSuggestions } from '../records/orderResponses';
import {
  addOrder,
  buildOrderLine,
  type FakeOrder,
  isOpenOrder,
  listOrders,
  requireOrder,
  updateOrder,
} from '../records/orders';
import { requireProduct } from '../records/products';
import { readQuantity } from '../records/productWrites';
import { requireSupplier } from '../records/suppliers';
import { defineRoute, paginate } from '../route';

const MANAGERS = { access: 'manager' } as const;

export function createOrderState() {
  return { orders: [] as FakeOrder[], lastOrderNumber: 0, isEmailConfigured: true };
}

function readLines(context: CenterContext, lines: OrderCreate['lines'] = []) {
  return lines.map((line) => {
    const quantity = readQuantity(line.quantity);
    if (!isPositiveQuantity(quantity)) {
      throw new FakeApiError(
        422,
        'invalid_input',
        `quantity must be greater than 0, got ${quantity}`,
      );
    }
    return buildOrderLine(requireProduct(context, line.product_id).id, quantity);
  });
}

function requireUnchanged({ number, updated_at }: FakeOrder, expectedUpdatedAt?: string | null) {
  if (expectedUpdatedAt && expectedUpdatedAt !== updated_at) {
    throw new FakeApiError(409, 'order_changed', `${number} has changed`, { number });
  }
}

function endOrder(context: CenterContext, order: FakeOrder, fields: Partial<FakeOrder>) {
  const note = listOrderNotes(context, order).find(({ status }) => status === 'pending');
  if (note) {
    throw new FakeApiError(409, 'order_has_pending_note', 'A note is pending', {
      note_number: note.note_number,
    });
  }
  return describeOrder(context, updateOrder(order, fields));
}

function queueEmail({ state }: CenterContext, order: FakeOrder) {
  const { email } = requireSupplier(state, order.supplier_id);
  if (email && state.isEmailConfigured)
    updateOrder(order, { email_status: 'queued', email_recipient: email });
}

// Drafting by supplier, adding a product and the PDF are not reimplemented: a test stubs them.
export const orderRoutes = [
  defineRoute('get', '/orders', (context) => {
    const status = context.query.get('status');
    const orders = listOrders(context).filter((order) =>
      status === 'open' ? isOpenOrder(order) : !status || order.status === status,
    );
    return paginate(
      orders.map((order) => describeOrder(context, order)),
      context.query,
    );
  }),

  defineRoute('get', '/orders/suggestions', (context) =>
    paginate(listSuggestions(context), context.query),
  ),

  defineRoute('get', '/orders/{order_id}', (context) =>
    describeOrder(context, requireOrder(context, context.params.order_id)),
  ),

  defineRoute(
    'post',
    '/orders',
    (context) => {
      const { state, body, centerId } = context;
      const supplier = requireSupplier(state, body.supplier_id);
      const lines = readLines(context, body.lines);
      return describeOrder(
        context,
        updateOrder(addOrder(state, { supplier, center_id: centerId }), { lines }),
      );
    },
    { ...MANAGERS, status: 201 },
  ),

  defineRoute(
    'patch',
    '/orders/{order_id}',
    (context) => {
      const { state, body, params } = context;
      const order = requireOrder(context, params.order_id, 'draft');
      requireUnchanged(order, body.expected_updated_at);
      const supplier = requireSupplier(state, body.supplier_id ?? order.supplier_id);
      const lines = body.lines ? readLines(context, body.lines) : order.lines;
      return describeOrder(context, updateOrder(order, { supplier_id: supplier.id, lines }));
    },
    MANAGERS,
  ),

  defineRoute(
    'delete',
    '/orders/{order_id}',
    (context) => {
      const { id } = requireOrder(context, context.params.order_id, 'draft', 'cancelled');
      context.state.orders = context.state.orders.filter((order) => order.id !== id);
    },
    { access: 'admin' },
  ),

  defineRoute(
    'post',
    '/orders/{order_id}/send',
    (context) => {
      const order = requireOrder(context, context.params.order_id, 'draft', 'sent');
      if (order.status === 'draft') {
        requireUnchanged(order, context.body?.expected_updated_at);
        if (order.lines.length === 0) throw new FakeApiError(422, 'order_empty');
        updateOrder(order, { status: 'sent', sent_at: new Date().toISOString() });
        if (context.body?.send_email !== false) queueEmail(context, order);
      }
      return describeOrder(context, order);
    },
    MANAGERS,
  ),

  defineRoute(
    'post',
    '/orders/{order_id}/resend',
    (context) => {
      const order = requireOrder(context, context.params.order_id, 'sent');
      queueEmail(context, order);
      return describeOrder(context, order);
    },
    MANAGERS,
  ),

  defineRoute(
    'post',
    '/orders/{order_id}/cancel',
    (context) => {
      const order = requireOrder(context, context.params.order_id, 'draft', 'sent', 'cancelled');
      return endOrder(context, order, { status: 'cancelled' });
    },
    MANAGERS,
  ),

  defineRoute(
    'post',
    '/orders/{order_id}/close',
    (context) => {
      const order = requireOrder(context, context.params.order_id, 'partially_received');
      return endOrder(context, order, { closed_at: order.closed_at ?? new Date().toISOString() });
    },
    MANAGERS,
  ),
];

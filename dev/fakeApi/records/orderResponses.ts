import type { OrderDetail, OrderSuggestion, ProductSupply } from '@/models/orders';
import { subtractQuantities } from '@/utils/quantities';

import type { CenterContext } from './batches';
import { listDeliveryNotes } from './deliveryNotes';
import {
  type FakeOrder,
  getOutstandingQuantity,
  isOpenOrder,
  listOrders,
  sumOutstandingQuantities,
} from './orders';
import { describeProduct, listProducts, requireProduct } from './products';
import { requireSupplier } from './suppliers';

function describeSupply(context: CenterContext, productId: string): ProductSupply {
  const product = describeProduct(context, requireProduct(context, productId));
  return {
    product_id: product.id,
    product_name: product.name,
    unit: product.unit,
    pack_size: product.pack_size,
    max_level: product.max_level,
    total_quantity: product.total_quantity,
    on_order_quantity: product.on_order_quantity,
    preferred_supplier_id: product.supplier_id,
  };
}

export function describeOrder(context: CenterContext, order: FakeOrder): OrderDetail {
  const supplier = requireSupplier(context.state, order.supplier_id);
  return {
    ...order,
    is_open: isOpenOrder(order),
    supplier_name: supplier.name,
    supplier_email: supplier.email,
    supplier_phone: supplier.phone,
    is_email_configured: context.state.isEmailConfigured,
    lines: order.lines.map((line) => ({
      ...line,
      ...describeSupply(context, line.product_id),
      outstanding_quantity: getOutstandingQuantity(line),
    })),
    delivery_notes: listOrderNotes(context, order),
  };
}

export function listOrderNotes(
  context: CenterContext,
  order: FakeOrder,
): OrderDetail['delivery_notes'] {
  return listDeliveryNotes(context).filter((note) => note.order_id === order.id);
}

export function listSuggestions(context: CenterContext): OrderSuggestion[] {
  const drafts = listOrders(context).filter((order) => order.status === 'draft');
  return listProducts(context)
    .map((product) => describeProduct(context, product))
    .filter((product) => product.is_below_min)
    .sort((left, right) => left.name.localeCompare(right.name))
    .map((product) => ({
      ...describeSupply(context, product.id),
      quantity: subtractQuantities(product.max_level ?? '0', product.total_quantity),
      draft_quantity: sumOutstandingQuantities(drafts, product.id),
    }));
}

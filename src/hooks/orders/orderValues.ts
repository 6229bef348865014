import { t } from 'i18next';
import { array, type InferType, mixed, object, string } from 'yup';

import type { OrderCreate, OrderDetail, ProductSupply } from '@/models/orders';
import { isPositiveQuantity, type Quantity } from '@/utils/quantities';
import { quantityRule } from '@/utils/validation';

export const MAX_LINE_COUNT = 500;

export const orderSchema = object({
  // The saved version that the form started from; both are "" until the first save.
  orderId: string().defined(),
  updatedAt: string().defined(),
  supplierId: string().required(() => t('suppliers:select.required')),
  lines: array(
    object({ product: mixed<ProductSupply>().defined(), quantity: quantityRule() }),
  ).defined(),
});

export type OrderValues = InferType<typeof orderSchema>;
export type LineValues = OrderValues['lines'][number];

export function toLineValues({
  quantity,
  ...product
}: ProductSupply & { quantity: Quantity }): LineValues {
  return { product, quantity };
}

export function toOrderValues(order: OrderDetail | undefined): OrderValues {
  return {
    orderId: order?.id ?? '',
    updatedAt: order?.updated_at ?? '',
    supplierId: order?.supplier_id ?? '',
    lines: order?.lines.map(toLineValues) ?? [],
  };
}

export function toOrderBody({ supplierId, lines }: OrderValues): OrderCreate {
  return {
    supplier_id: supplierId,
    lines: lines.map(({ product, quantity }) => ({ product_id: product.product_id, quantity })),
  };
}

export function prefersOtherSupplier(
  { preferred_supplier_id: preferredId }: ProductSupply,
  supplierId: string,
): boolean {
  return supplierId !== '' && preferredId !== null && preferredId !== supplierId;
}

/** A marked line probably does not belong in this order. */
export function isMarkedLine({ product }: LineValues, supplierId: string): boolean {
  return isPositiveQuantity(product.on_order_quantity) || prefersOtherSupplier(product, supplierId);
}

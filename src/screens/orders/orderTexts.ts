import { t } from 'i18next';

import type { Order, OrderDetail, OrderSuggestion, ProductSupply } from '@/models/orders';
import { formatCalendarDate, toCalendarDate } from '@/utils/dates';
import { formatQuantity, isPositiveQuantity } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';

const PREVIEW_LINE_COUNT = 4;

/** The names of the first products, enough to fill one line. */
export function formatProductNames({ lines }: Order): string {
  return joinDetails(...lines.slice(0, PREVIEW_LINE_COUNT).map((line) => line.product_name));
}

/** "Sent 7 Jan 2027", or "Created 7 Jan 2027" for an order that was never sent. */
export function formatOrderDate(
  { sent_at: sentAt, created_at: createdAt }: Order,
  timeZone: string,
): string {
  const date = formatCalendarDate(toCalendarDate(sentAt ?? createdAt, timeZone));
  return t(sentAt ? 'orders:sentOn' : 'orders:createdOn', { date });
}

export function countCompleteLines({ lines }: Order): number {
  return lines.filter((line) => !isPositiveQuantity(line.outstanding_quantity)).length;
}

/** "3 lines", or "1 of 3 lines complete" once goods have arrived. */
export function formatLineCount(order: Order): string {
  const count = order.lines.length;
  if (order.status !== 'partially_received') return t('documents:lineCount', { count });
  return t('orders:receivedLineCount', { count, receivedCount: countCompleteLines(order) });
}

/** "In stock 38 · max 200". */
export function formatSupply({ total_quantity, max_level }: ProductSupply): string {
  return joinDetails(
    t('orders:supply.stock', { quantity: formatQuantity(total_quantity) }),
    max_level && t('orders:supply.max', { quantity: formatQuantity(max_level) }),
  );
}

/** Returns why the order cannot be emailed, or null if it can. */
export function getNoEmailReason(order: OrderDetail): string | null {
  if (!order.is_email_configured) return t('orders:errors.email_not_configured');
  return order.supplier_email ? null : t('orders:errors.supplier_email_missing');
}

/** "150 on order · 20 in a draft", or "" if there is neither. */
export function formatOrderedQuantities({
  on_order_quantity,
  draft_quantity,
}: OrderSuggestion): string {
  return joinDetails(
    isPositiveQuantity(on_order_quantity) &&
      t('orders:supply.onOrder', { quantity: formatQuantity(on_order_quantity) }),
    isPositiveQuantity(draft_quantity) &&
      t('orders:supply.inDraft', { quantity: formatQuantity(draft_quantity) }),
  );
}

/** "Pack size 50", or null for a product that is not sold in packs. */
export function formatPackSize({ pack_size }: ProductSupply): string | null {
  return pack_size && t('orders:supply.pack', { quantity: formatQuantity(pack_size) });
}

import type { Alert, Urgency } from '@/models/alerts';
import { getQuantityRatio } from '@/utils/quantities';

import { type CenterContext, listLots } from './batches';
import { describeProduct, type FakeProduct, listProducts } from './products';

const URGENCIES: Urgency[] = ['expired', 'out_of_stock', 'below_min', 'expiring'];

function listProductAlerts(context: CenterContext, product: FakeProduct): Alert[] {
  const { total_quantity, on_order_quantity, is_below_min } = describeProduct(context, product);
  const { id: product_id, name: product_name, unit, min_level } = product;
  const productFields = { product_id, product_name, unit, min_level, on_order_quantity };

  const alerts = listLots(context, product)
    .filter((lot) => lot.is_expiring)
    .map(({ lot, expiry_date, quantity, is_expired }): Alert => ({
      ...productFields,
      id: `${product_id}/${lot}/${expiry_date}`,
      kind: 'expiring',
      urgency: is_expired ? 'expired' : 'expiring',
      quantity,
      lot,
      expiry_date,
    }));
  if (is_below_min) {
    alerts.push({
      ...productFields,
      id: product_id,
      kind: 'below_min',
      urgency: total_quantity === '0' ? 'out_of_stock' : 'below_min',
      quantity: total_quantity,
      lot: null,
      expiry_date: null,
    });
  }
  return alerts;
}

function getRemainder({ expiry_date, quantity, min_level }: Alert): number {
  return expiry_date ? Date.parse(expiry_date) : getQuantityRatio(quantity, min_level);
}

function compareUrgency(left: Alert, right: Alert): number {
  const byGroup = URGENCIES.indexOf(left.urgency) - URGENCIES.indexOf(right.urgency);
  return byGroup || getRemainder(left) - getRemainder(right);
}

export function listAlerts(context: CenterContext): Alert[] {
  return listProducts(context)
    .flatMap((product) => listProductAlerts(context, product))
    .sort(compareUrgency);
}

/** Picks from the sorted `alerts` the first of every urgency before the second of any. */
export function pickUrgentAlerts(alerts: Alert[], count: number): Alert[] {
  const getPosition = (alert: Alert) =>
    alerts.indexOf(alert) - alerts.findIndex(({ urgency }) => urgency === alert.urgency);
  return [...alerts]
    .sort((left, right) => getPosition(left) - getPosition(right))
    .slice(0, count)
    .sort(compareUrgency);
}

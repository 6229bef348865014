import { isPositiveQuantity } from '@/utils/quantities';

import { listAlerts, pickUrgentAlerts } from '../records/alerts';
import { listDeliveryNotes } from '../records/deliveryNotes';
import { isOpenOrder, listOrders } from '../records/orders';
import { listProducts } from '../records/products';
import type { FakePush } from '../records/pushes';
import { defineRoute, paginate } from '../route';

const URGENT_ALERT_COUNT = 4;

export function createAlertState() {
  return {
    /** The session token that registered each push token last. */
    devices: new Map<string, string>(),
    /** The pushes that the server would have sent. */
    pushes: [] as FakePush[],
  };
}

export const alertRoutes = [
  defineRoute(
    'post',
    '/devices',
    ({ state, body, token }) => {
      state.devices.set(body.token, token);
    },
    { access: 'user' },
  ),

  defineRoute('get', '/alerts', (context) => {
    const kind = context.query.get('kind');
    const alerts = listAlerts(context).filter((alert) => kind === null || alert.kind === kind);
    return paginate(alerts, context.query);
  }),

  defineRoute('get', '/dashboard', (context) => {
    const alerts = listAlerts(context);
    const belowMinAlerts = alerts.filter(({ kind }) => kind === 'below_min');
    const openOrders = listOrders(context).filter(isOpenOrder);
    const pendingNotes = listDeliveryNotes(context).filter(({ status }) => status === 'pending');
    return {
      below_min_count: belowMinAlerts.length,
      below_min_on_order_count: belowMinAlerts.filter((alert) =>
        isPositiveQuantity(alert.on_order_quantity),
      ).length,
      expiring_batch_count: alerts.length - belowMinAlerts.length,
      expiry_warning_days: context.user.profile.expiry_warning_days,
      open_order_count: openOrders.length,
      oldest_open_order_sent_at: openOrders.map(({ sent_at }) => sent_at).sort()[0] ?? null,
      pending_note_count: pendingNotes.length,
      has_products: listProducts(context).length > 0,
      urgent_alerts: pickUrgentAlerts(alerts, URGENT_ALERT_COUNT),
    };
  }),
];

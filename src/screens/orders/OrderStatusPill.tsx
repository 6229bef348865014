import { useTranslation } from 'react-i18next';

import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import type { Order, OrderStatus } from '@/models/orders';

const APPEARANCES: Record<OrderStatus | 'closed', Omit<StatusPillProps, 'label'>> = {
  draft: { icon: 'edit', tone: 'neutral' },
  sent: { icon: 'send', tone: 'info' },
  partially_received: { icon: 'incomplete-circle', tone: 'warning' },
  received: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'block', tone: 'neutral' },
  closed: { icon: 'lock', tone: 'neutral' },
};

interface OrderStatusPillProps {
  order: Pick<Order, 'status' | 'closed_at'>;
  /** Shortens the longest label, to leave room for a header's title. */
  compact?: boolean;
}

export function OrderStatusPill({ order, compact }: OrderStatusPillProps) {
  const { t } = useTranslation('orders');
  const status = order.closed_at ? 'closed' : order.status;
  const labelKey = compact && status === 'partially_received' ? 'partial' : status;
  return <StatusPill label={t(`statuses.${labelKey}`)} {...APPEARANCES[status]} />;
}

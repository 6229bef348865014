import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { Row } from '@/components/layout/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Order } from '@/models/orders';
import { DocumentCard } from '@/screens/documents/DocumentCard';
import { ProgressRow } from '@/screens/documents/ProgressRow';
import { joinDetails } from '@/utils/text';

import { OrderStatusPill } from './OrderStatusPill';
import {
  countCompleteLines,
  formatLineCount,
  formatOrderDate,
  formatProductNames,
} from './orderTexts';

interface OrderCardProps {
  order: Order;
  onPress: () => void;
  /** Adds a button, for a draft that the user can send. */
  onSend?: () => void;
}

export function OrderCard({ order, onPress, onSend }: OrderCardProps) {
  const { t } = useTranslation('orders');
  const timeZone = useTimeZone();
  const isPartial = order.status === 'partially_received';
  return (
    <DocumentCard
      title={order.supplier_name}
      statusPill={<OrderStatusPill order={order} />}
      contents={formatProductNames(order) || t('noLines')}
      details={joinDetails(
        order.number,
        formatOrderDate(order, timeZone),
        !isPartial && formatLineCount(order),
      )}
      onPress={onPress}
      action={
        onSend && {
          label: t('send.review'),
          accessibilityLabel: `${t('send.review')}: ${order.number}`,
          icon: 'send',
          onPress: onSend,
        }
      }
    >
      {isPartial && (
        <ProgressRow
          ratio={countCompleteLines(order) / order.lines.length}
          label={formatLineCount(order)}
        />
      )}
      {order.status === 'sent' && order.email_status === 'failed' && (
        <Row>
          <StatusPill icon="error-outline" tone="danger" label={t('email.failedTitle')} />
        </Row>
      )}
    </DocumentCard>
  );
}

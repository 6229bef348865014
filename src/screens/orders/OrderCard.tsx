import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { AppPressable } from '@/components/buttons/AppPressable';
import { useTimeZone } from '@/components/ComponentContext';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Order } from '@/models/orders';
import { joinDetails } from '@/utils/text';

import { OrderStatusPill } from './OrderStatusPill';
import { formatLineCount, formatOrderDate } from './orderTexts';

const PREVIEW_LINE_COUNT = 4;

interface OrderCardProps {
  order: Order;
  onPress: () => void;
  /** Adds a button, for a draft that the user can send. */
  onSend?: () => void;
}

export function OrderCard({ order, onPress, onSend }: OrderCardProps) {
  const { t } = useTranslation('orders');
  const timeZone = useTimeZone();
  const productNames = order.lines.slice(0, PREVIEW_LINE_COUNT).map((line) => line.product_name);
  return (
    <Card gap="md">
      <AppPressable onPress={onPress}>
        <Stack gap="xs">
          <Row align="flex-start">
            <AppText variant="bodyStrong" fill numberOfLines={2}>
              {order.supplier_name}
            </AppText>
            <OrderStatusPill order={order} />
          </Row>
          <AppText variant="small" numberOfLines={1}>
            {joinDetails(...productNames) || t('noLines')}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(order.number, formatOrderDate(order, timeZone), formatLineCount(order))}
          </AppText>
          {order.status === 'sent' && order.email_status === 'failed' && (
            <Row>
              <StatusPill icon="error-outline" tone="danger" label={t('email.failedTitle')} />
            </Row>
          )}
        </Stack>
      </AppPressable>
      {onSend && (
        <AppButton
          variant="tinted"
          size="medium"
          icon="send"
          label={t('send.review')}
          accessibilityLabel={`${t('send.review')}: ${order.number}`}
          onPress={onSend}
        />
      )}
    </Card>
  );
}

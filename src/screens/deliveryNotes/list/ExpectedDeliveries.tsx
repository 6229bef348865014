import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { useOpenOrders } from '@/hooks/deliveryNotes/useOpenOrders';
import type { DeliveryNoteSummary } from '@/models/deliveryNotes';

import { ExpectedDeliveryRow } from './ExpectedDeliveryRow';

const COLLAPSED_ORDER_COUNT = 3;

/** Open orders without a pending note. */
export function ExpectedDeliveries({ notes }: { notes: DeliveryNoteSummary[] }) {
  const { t } = useTranslation('deliveryNotes');
  const { orders = [] } = useOpenOrders();
  const [isExpanded, setIsExpanded] = useState(false);
  const expectedOrders = orders.filter(
    (order) => !notes.some((note) => note.order_id === order.id && note.status === 'pending'),
  );
  if (expectedOrders.length === 0) return null;

  const shownOrders = isExpanded ? expectedOrders : expectedOrders.slice(0, COLLAPSED_ORDER_COUNT);
  const expandAction = {
    label: t('list.showAll', { orderCount: expectedOrders.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <Stack gap="sm">
      <SectionHeading
        title={t('list.expected')}
        action={shownOrders.length < expectedOrders.length ? expandAction : undefined}
      />
      <RowGroup>
        {shownOrders.map((order) => (
          <ExpectedDeliveryRow key={order.id} order={order} />
        ))}
      </RowGroup>
      {notes.length > 0 && <SectionHeading title={t('list.recorded')} />}
    </Stack>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { useOpenOrders } from '@/hooks/deliveryNotes/useOpenOrders';
import type { DeliveryNoteSummary } from '@/models/deliveryNotes';

import { ExpectedDeliveryRow } from './ExpectedDeliveryRow';

const COLLAPSED_ORDER_COUNT = 3;

interface ExpectedDeliveriesProps {
  notes: DeliveryNoteSummary[];
  /** Above a list of notes, it starts collapsed and ends with that list's heading. */
  precedesNotes: boolean;
}

/** Open orders without a pending note. */
export function ExpectedDeliveries({ notes, precedesNotes }: ExpectedDeliveriesProps) {
  const { t } = useTranslation('deliveryNotes');
  const { orders = [] } = useOpenOrders();
  const [isExpanded, setIsExpanded] = useState(false);
  const expectedOrders = orders.filter(
    (order) => !notes.some((note) => note.order_id === order.id && note.status === 'pending'),
  );
  if (expectedOrders.length === 0) return null;

  const shownOrders =
    precedesNotes && !isExpanded ? expectedOrders.slice(0, COLLAPSED_ORDER_COUNT) : expectedOrders;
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
      {precedesNotes && <SectionHeading title={t('list.recorded')} />}
    </Stack>
  );
}

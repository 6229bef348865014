import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { useOpenOrders } from '@/hooks/deliveryNotes/useOpenOrders';
import type { DeliveryNoteSummary } from '@/models/deliveryNotes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { joinDetails } from '@/utils/text';

const MAX_ORDER_COUNT = 3;

/** Open orders without a pending note. One tap starts the note, with its lines filled in. */
export function ExpectedDeliveries({ notes }: { notes: DeliveryNoteSummary[] }) {
  const { t } = useTranslation('deliveryNotes');
  const navigation = useAppNavigation();
  const { orders = [] } = useOpenOrders();
  const expectedOrders = orders.filter(
    (order) => !notes.some((note) => note.order_id === order.id && note.status === 'pending'),
  );
  if (expectedOrders.length === 0) return null;

  const showAllAction = {
    label: t('list.allOrders'),
    onPress: () => navigation.navigate('Orders', { filter: 'open' }),
  };
  return (
    <Stack gap="sm">
      <SectionHeading
        title={t('list.expected')}
        action={expectedOrders.length > MAX_ORDER_COUNT ? showAllAction : undefined}
      />
      <RowGroup>
        {expectedOrders.slice(0, MAX_ORDER_COUNT).map((order) => (
          <ListRow
            key={order.id}
            icon="local-shipping"
            tone="info"
            title={order.supplier_name}
            subtitle={joinDetails(order.number, t('list.recordDelivery'))}
            onPress={() => navigation.navigate('NewDeliveryNote', { orderId: order.id })}
          />
        ))}
      </RowGroup>
      {notes.length > 0 && <SectionHeading title={t('list.recorded')} />}
    </Stack>
  );
}

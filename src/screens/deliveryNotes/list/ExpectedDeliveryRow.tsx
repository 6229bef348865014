import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { AppText } from '@/components/ui/AppText';
import type { Order } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatOrderDate } from '@/screens/orders/orderTexts';
import { joinDetails } from '@/utils/text';

/** One tap starts the note of `order`, with its lines filled in. */
export function ExpectedDeliveryRow({ order }: { order: Order }) {
  const { t } = useTranslation('deliveryNotes');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const { id: orderId, number, supplier_name: supplierName } = order;
  return (
    <ListRow
      icon="local-shipping"
      tone="info"
      title={supplierName}
      subtitle={joinDetails(number, formatOrderDate(order, timeZone))}
      trailing={
        <AppText variant="label" color="primary">
          {t('list.receive')}
        </AppText>
      }
      accessibilityLabel={t('list.receiveOrder', { number, supplierName })}
      onPress={() => navigation.navigate('NewDeliveryNote', { orderId })}
    />
  );
}

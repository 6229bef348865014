import { useToday } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import type { Alert } from '@/models/alerts';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { describeAlert, URGENCY_STYLES } from './alertPresentation';

export function AlertRow({ alert }: { alert: Alert }) {
  const navigation = useAppNavigation();
  const today = useToday();

  return (
    <ListRow
      {...URGENCY_STYLES[alert.urgency]}
      title={alert.product_name}
      subtitle={describeAlert(alert, today)}
      onPress={() => navigation.navigate('ProductDetail', { productId: alert.product_id })}
    />
  );
}

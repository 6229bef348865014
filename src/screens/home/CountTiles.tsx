import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { Row } from '@/components/layout/Row';
import type { Dashboard } from '@/models/alerts';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CountTile } from './CountTile';
import { getTileDetails } from './tileDetails';

export function CountTiles({ dashboard }: { dashboard: Dashboard | undefined }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const details = dashboard && getTileDetails(dashboard, timeZone);

  return (
    <>
      <Row gap="md" align="stretch">
        <CountTile
          label={t('tiles.belowMin')}
          count={dashboard?.below_min_count}
          detail={details?.belowMin}
          icon="arrow-downward"
          tone="danger"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'StockTab', params: { filter: 'below_min' } })
          }
        />
        <CountTile
          label={t('tiles.expiring')}
          count={dashboard?.expiring_batch_count}
          detail={details?.expiring}
          icon="schedule"
          tone="warning"
          onPress={() => navigation.navigate('ExpiringBatches')}
        />
      </Row>
      <Row gap="md" align="stretch">
        <CountTile
          label={t('tiles.openOrders')}
          count={dashboard?.open_order_count}
          detail={details?.openOrders}
          icon="shopping-cart"
          tone="info"
          onPress={() => navigation.navigate('Orders', { filter: 'open' })}
        />
        <CountTile
          label={t('tiles.pendingNotes')}
          count={dashboard?.pending_note_count}
          detail={details?.pendingNotes}
          icon="receipt-long"
          tone="primary"
          onPress={() => navigation.navigate('DeliveryNotes', { status: 'pending' })}
        />
      </Row>
    </>
  );
}

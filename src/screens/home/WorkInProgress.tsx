import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { flattenPages } from '@/services/core/pagination';
import { useGetStockCountsInfiniteQuery } from '@/services/entities/stockCounts';
import { useGetTransfersInfiniteQuery } from '@/services/entities/transfers';
import { joinDetails } from '@/utils/text';

/** Transfers on their way here and open stock counts. Renders nothing if there are none. */
export function WorkInProgress() {
  const { t } = useTranslation(['home', 'stockCounts']);
  const navigation = useAppNavigation();
  const { data: transferPages } = useGetTransfersInfiniteQuery({
    status: 'in_transit',
    direction: 'incoming',
  });
  const { data: countPages } = useGetStockCountsInfiniteQuery();
  const transfers = transferPages ? flattenPages(transferPages) : [];
  const counts = countPages
    ? flattenPages(countPages).filter(({ status }) => status === 'open')
    : [];
  if (transfers.length + counts.length === 0) return null;

  return (
    <RowGroup>
      {transfers.map(({ id, source_center_name, product_names }) => (
        <ListRow
          key={id}
          icon="swap-horiz"
          tone="info"
          title={t('incomingTransfer.title')}
          subtitle={joinDetails(
            source_center_name,
            t('incomingTransfer.productCount', { count: product_names.length }),
          )}
          onPress={() => navigation.navigate('TransferDetail', { transferId: id })}
        />
      ))}
      {counts.map(({ id, number, counted_product_count, product_count }) => (
        <ListRow
          key={id}
          icon="fact-check"
          title={t('stockCounts:title', { number })}
          subtitle={t('stockCounts:progress', {
            counted: counted_product_count,
            total: product_count,
          })}
          onPress={() => navigation.navigate('StockCount', { countId: id })}
        />
      ))}
    </RowGroup>
  );
}

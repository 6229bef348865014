import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { PageLayout } from '@/components/layout/PageLayout';
import type { ScreenProps } from '@/navigation/types';
import { useGetTransferQuery } from '@/services/entities/transfers';

import { TransferPage } from './TransferPage';

export function TransferDetailScreen({ route }: ScreenProps<'TransferDetail'>) {
  const { t } = useTranslation('transfers');
  // The matches depend on the receiver's products, which may have changed since the last visit.
  const query = useGetTransferQuery(route.params.transferId, { refetchOnMountOrArgChange: true });
  const transfer = query.currentData;

  if (transfer)
    return <TransferPage key={transfer.id} transfer={transfer} onRefresh={query.refetch} />;
  return (
    <PageLayout scrollable title={t('detail.title')}>
      <QueryPlaceholder query={query} rowCount={3} />
    </PageLayout>
  );
}

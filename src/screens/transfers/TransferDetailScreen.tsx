import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';
import { DocumentPlaceholder } from '@/screens/documents/DocumentPlaceholder';
import { useGetTransferQuery } from '@/services/entities/transfers';

import { TransferPage } from './TransferPage';

export function TransferDetailScreen({ route }: ScreenProps<'TransferDetail'>) {
  const { t } = useTranslation('transfers');
  // The matches depend on the receiver's products, which may have changed since the last visit.
  const query = useGetTransferQuery(route.params.transferId, { refetchOnMountOrArgChange: true });
  const transfer = query.currentData;

  if (!transfer) return <DocumentPlaceholder title={t('detail.title')} query={query} />;
  return <TransferPage key={transfer.id} transfer={transfer} onRefresh={query.refetch} />;
}

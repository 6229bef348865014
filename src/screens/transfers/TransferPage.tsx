import { useTranslation } from 'react-i18next';

import { usePullToRefresh } from '@/components/data/usePullToRefresh';
import { PageLayout } from '@/components/layout/PageLayout';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useRole } from '@/hooks/session/useRole';
import { useTransferReceipt } from '@/hooks/transfers/useTransferReceipt';
import type { Transfer } from '@/models/transfers';
import { CardList } from '@/screens/documents/CardList';
import { HeaderStatus } from '@/screens/documents/HeaderStatus';

import { CancelTransferFooter } from './CancelTransferFooter';
import { ConfirmArrivalFooter } from './ConfirmArrivalFooter';
import { SentProductCard } from './SentProductCard';
import { TransferProgress } from './TransferProgress';
import { TransferStatusPill } from './TransferStatusPill';

interface TransferPageProps {
  transfer: Transfer;
  onRefresh: () => unknown;
}

export function TransferPage({ transfer, onRefresh }: TransferPageProps) {
  const { t } = useTranslation(['transfers', 'documents']);
  const center = useActiveCenter();
  const { canManage } = useRole();
  const receipt = useTransferReceipt(transfer);
  const refreshControl = usePullToRefresh(onRefresh);

  const isInTransit = transfer.status === 'in_transit';
  const isIncoming = transfer.direction === 'incoming';
  const isReceiving = canManage && isInTransit && isIncoming;
  const guard = useUnsavedChangesGuard(isReceiving && receipt.hasChoices);
  // The products that need the receiver's choice come first.
  const inexactLines = isReceiving
    ? transfer.lines.filter(({ match }) => match?.kind !== 'exact')
    : [];
  const productIds = [
    ...new Set([...inexactLines, ...transfer.lines].map((line) => line.product_id)),
  ];
  const footer = isIncoming ? (
    <ConfirmArrivalFooter transfer={transfer} receipt={receipt} />
  ) : (
    <CancelTransferFooter transfer={transfer} />
  );

  const header = (
    <Stack>
      {' '}
      {transfer.lines.some((line) => line.is_recalled) && (
        <Notice tone="danger" icon="block" message={t('detail.recalledWarning')} />
      )}
      {isInTransit && isIncoming && !canManage && <Notice message={t('detail.managerConfirms')} />}
      <TransferProgress transfer={transfer} />
      <SectionHeading
        title={t('documents:products')}
        detail={t('productCount', { count: productIds.length })}
      />
    </Stack>
  );

  return (
    <PageLayout
      title={t('named', { number: transfer.number })}
      subtitle={center.name}
      actions={
        <HeaderStatus>
          <TransferStatusPill transfer={transfer} />
        </HeaderStatus>
      }
      footer={canManage && isInTransit && footer}
    >
      <CardList
        data={productIds}
        keyExtractor={(productId) => productId}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        renderItem={({ item: productId }) => (
          <SentProductCard
            lines={transfer.lines.filter((line) => line.product_id === productId)}
            receipt={isReceiving ? receipt : null}
          />
        )}
      />
      {guard.modal}
    </PageLayout>
  );
}

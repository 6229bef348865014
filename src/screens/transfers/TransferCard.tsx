import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import type { TransferSummary } from '@/models/transfers';
import { DocumentCard } from '@/screens/documents/DocumentCard';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { TransferStatusPill } from './TransferStatusPill';

interface TransferCardProps {
  transfer: TransferSummary;
  onPress: () => void;
}

export function TransferCard({ transfer, onPress }: TransferCardProps) {
  const { t } = useTranslation('transfers');
  const sentAt = formatTimestamp(transfer.created_at, useTimeZone());
  const productCount = t('productCount', { count: transfer.product_names.length });
  return (
    <DocumentCard
      title={
        transfer.direction === 'incoming'
          ? t('from', { center: transfer.source_center_name })
          : t('to', { center: transfer.destination_center_name })
      }
      statusPill={<TransferStatusPill transfer={transfer} />}
      contents={joinDetails(...transfer.product_names)}
      details={joinDetails(transfer.number, sentAt, productCount)}
      onPress={onPress}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { TransferSummary } from '@/models/transfers';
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

  return (
    <Card gap="xs" onPress={onPress}>
      <Row align="flex-start">
        <AppText variant="bodyStrong" fill numberOfLines={2}>
          {transfer.direction === 'incoming'
            ? t('from', { center: transfer.source_center_name })
            : t('to', { center: transfer.destination_center_name })}
        </AppText>
        <TransferStatusPill transfer={transfer} />
      </Row>
      <AppText variant="small" numberOfLines={1}>
        {joinDetails(...transfer.product_names)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {joinDetails(
          transfer.number,
          sentAt,
          t('productCount', { count: transfer.product_names.length }),
        )}
      </AppText>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import type { Transfer } from '@/models/transfers';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const ARRIVAL_APPEARANCES = {
  in_transit: { icon: 'local-shipping', tone: 'info' },
  received: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'block', tone: 'neutral' },
} as const;

/** Who sent the transfer and when, and what has become of it. */
export function TransferProgress({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation('transfers');
  const timeZone = useTimeZone();
  const { status, closed_at: closedAt } = transfer;

  return (
    <RowGroup>
      <ListRow
        icon="north-east"
        tone="primary"
        title={t('progress.sent', { center: transfer.source_center_name })}
        subtitle={joinDetails(
          formatTimestamp(transfer.created_at, timeZone),
          transfer.created_by_name,
        )}
      />
      <ListRow
        {...ARRIVAL_APPEARANCES[status]}
        title={t(`progress.${status}`, { center: transfer.destination_center_name })}
        subtitle={
          closedAt
            ? joinDetails(formatTimestamp(closedAt, timeZone), transfer.closed_by_name)
            : t('progress.waiting')
        }
      />
    </RowGroup>
  );
}

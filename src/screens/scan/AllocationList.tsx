import { useTranslation } from 'react-i18next';

import { useToday } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/StatusPill';
import { SummaryStrip } from '@/components/ui/SummaryStrip';
import type { AllocatedLot, ExitPreview } from '@/models/scan';
import { ExpiredPill } from '@/screens/shared/ExpiredPill';
import { getLotKey } from '@/screens/shared/lotKey';
import { formatCalendarDate, getDaysUntil } from '@/utils/dates';
import { formatQuantity, isPositiveQuantity } from '@/utils/quantities';
import { formatLot, joinDetails } from '@/utils/text';

function ExpiryPill({ lot }: { lot: AllocatedLot }) {
  const { t } = useTranslation('scan');
  const today = useToday();
  if (lot.is_expired) return <ExpiredPill />;
  if (!lot.is_expiring || !lot.expiry_date) return null;
  const count = getDaysUntil(lot.expiry_date, today);
  const label = count === 0 ? t('exit.lastDay') : t('dates.dayCount', { count });
  return <StatusPill tone="warning" icon="schedule" label={label} />;
}

export function AllocationList({
  preview,
  isScannedLot,
}: {
  preview: ExitPreview;
  isScannedLot: boolean;
}) {
  const { t } = useTranslation('scan');
  const stockChange = t('sheet.stockChange', {
    before: formatQuantity(preview.total_quantity),
    after: formatQuantity(preview.remaining_quantity),
  });

  const describeLot = ({ expiry_date, remaining_quantity }: AllocatedLot) =>
    joinDetails(
      expiry_date ? formatCalendarDate(expiry_date) : t('lots.noExpiry'),
      isPositiveQuantity(remaining_quantity)
        ? t('exit.leaves', { quantity: formatQuantity(remaining_quantity) })
        : t('exit.allThatIsLeft'),
    );

  return (
    <>
      <Stack gap="xs">
        <AppText variant="captionStrong" color="secondary">
          {t(isScannedLot ? 'exit.takeFromScanned' : 'exit.takeFrom')}
        </AppText>
        <RowGroup>
          {preview.allocation.map((lot) => (
            <ListRow
              key={getLotKey(lot)}
              title={formatLot(lot.lot)}
              pills={<ExpiryPill lot={lot} />}
              subtitle={describeLot(lot)}
              value={formatQuantity(lot.quantity)}
            />
          ))}
        </RowGroup>
      </Stack>
      {preview.is_below_min ? (
        <SummaryStrip
          tone="warning"
          icon="warning-amber"
          label={stockChange}
          detail={t('exit.belowMinimum', { minimum: formatQuantity(preview.min_level) })}
        />
      ) : (
        <SummaryStrip label={stockChange} />
      )}
    </>
  );
}

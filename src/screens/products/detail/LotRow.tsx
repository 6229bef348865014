import { useTranslation } from 'react-i18next';

import { useToday } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { AppIcon } from '@/components/ui/AppIcon';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ProductLot } from '@/models/stock';
import { ExpiredPill } from '@/screens/shared/ExpiredPill';
import { formatExpiryDate } from '@/utils/dates';
import { formatQuantity } from '@/utils/quantities';
import { formatLot } from '@/utils/text';

interface LotRowProps {
  lot: ProductLot;
  isUsedFirst: boolean;
  onPress: () => void;
}

export function LotRow({ lot, isUsedFirst, onPress }: LotRowProps) {
  const { t } = useTranslation('products');
  return (
    <ListRow
      title={formatLot(lot.lot)}
      subtitle={formatExpiryDate(lot.expiry_date, useToday())}
      value={formatQuantity(lot.quantity)}
      trailing={<AppIcon name="more-vert" size={20} color="secondary" />}
      onPress={onPress}
      pills={
        <>
          {isUsedFirst && <StatusPill tone="primary" icon="flag" label={t('detail.useFirst')} />}
          {lot.is_expired && <ExpiredPill />}
          {lot.is_expiring && !lot.is_expired && (
            <StatusPill tone="warning" icon="schedule" label={t('lots.expiring')} />
          )}
        </>
      }
    />
  );
}

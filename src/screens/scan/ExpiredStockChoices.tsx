import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import type { ExitAllocation } from '@/hooks/scan/useExitAllocation';
import type { Product } from '@/models/products';
import type { AllocatedLot } from '@/models/scan';
import { DiscardSheet } from '@/screens/movements/DiscardSheet';
import { addQuantities, formatQuantity, isPositiveQuantity } from '@/utils/quantities';
import { formatLot, joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

interface ExpiredStockChoicesProps {
  product: Product;
  allocation: ExitAllocation;
}

const getLotQuantity = (lot: AllocatedLot) => addQuantities(lot.quantity, lot.remaining_quantity);

export function ExpiredStockChoices({ product, allocation }: ExpiredStockChoicesProps) {
  const { t } = useTranslation('scan');
  const [discardedLot, setDiscardedLot] = useState<AllocatedLot | null>(null);
  const { preview, expiredChoice, chooseExpired } = allocation;
  const expiredLot = preview?.allocation.find((lot) => lot.is_expired);

  return (
    <Stack gap="sm">
      {allocation.needsExpiredChoice && (
        <Notice tone="danger" icon="event-busy" message={t('expired.warning')} />
      )}
      <RowGroup>
        <ChoiceRow
          label={t('expired.skip')}
          description={
            preview && t('expired.inDate', { quantity: formatQuantity(preview.in_date_quantity) })
          }
          checked={expiredChoice === 'skip'}
          disabled={preview && !isPositiveQuantity(preview.in_date_quantity)}
          onPress={() => chooseExpired('skip')}
        />
        <ChoiceRow
          label={t('expired.confirm')}
          checked={expiredChoice === 'confirm'}
          onPress={() => chooseExpired('confirm')}
        />
        {expiredLot && (
          <ListRow
            icon="delete"
            tone="danger"
            title={t('expired.discard')}
            subtitle={joinDetails(
              formatLot(expiredLot.lot),
              formatQuantityWithUnit(getLotQuantity(expiredLot), product.unit),
            )}
            onPress={() => setDiscardedLot(expiredLot)}
          />
        )}
      </RowGroup>
      {discardedLot && (
        <DiscardSheet
          product={product}
          lot={{ ...discardedLot, quantity: getLotQuantity(discardedLot) }}
          onClose={() => setDiscardedLot(null)}
        />
      )}
    </Stack>
  );
}

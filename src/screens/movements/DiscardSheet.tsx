import { useTranslation } from 'react-i18next';

import { useToday } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { FilterChips } from '@/components/form/FilterChips';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { FormFooter } from '@/components/layout/FormFooter';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { useDiscardForm } from '@/hooks/movements/useDiscardForm';
import type { DiscardReason, LotTarget } from '@/models/stock';
import { formatExpiryDate } from '@/utils/dates';
import { formatQuantity } from '@/utils/quantities';
import { formatLot } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

const REASONS: DiscardReason[] = ['expired', 'damaged', 'waste', 'supplier_return'];

/** Mount it while it is open. `onClose` is also called after a successful discard. */
export function DiscardSheet({ product, lot, onClose }: LotTarget & { onClose: () => void }) {
  const { t } = useTranslation('movements');
  const today = useToday();
  const form = useDiscardForm({ product, lot }, onClose);
  const label = form.quantity
    ? t('discard.submit', { quantity: formatQuantityWithUnit(form.quantity, product.unit) })
    : t('discard.action');
  return (
    <BottomSheet
      title={t('discard.title')}
      subtitle={product.name}
      onClose={onClose}
      footer={
        <FormFooter
          disabledReason={form.disabledReason}
          primary={{
            label,
            tone: 'danger',
            icon: 'delete',
            loading: form.isPending,
            onPress: form.discard,
          }}
        />
      }
    >
      <RowGroup>
        <ListRow
          title={formatLot(lot.lot)}
          subtitle={formatExpiryDate(lot.expiry_date, today)}
          value={formatQuantity(lot.quantity)}
        />
      </RowGroup>
      <QuantityStepper
        value={form.quantityText}
        onChange={form.setQuantityText}
        unit={product.unit}
        max={lot.quantity}
      />
      <Stack gap="none">
        <AppText variant="label">{t('fields.reason')}</AppText>
        <FilterChips<DiscardReason | null>
          wrap
          options={REASONS.map((value) => ({ value, label: t(`discardReasons.${value}`) }))}
          value={form.reason}
          onChange={form.setReason}
        />
      </Stack>
    </BottomSheet>
  );
}

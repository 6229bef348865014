import { t } from 'i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import type { LotChoice, TransferLineValues } from '@/hooks/transfers/transferValues';
import type { Lot } from '@/models/stock';
import { formatCalendarDate } from '@/utils/dates';
import { addQuantities } from '@/utils/quantities';
import { formatLot } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

function isChosenLot(lot: Lot, choice: LotChoice): boolean {
  const hasChosenExpiry =
    choice.expiry_date === undefined || choice.expiry_date === lot.expiry_date;
  return hasChosenExpiry && lot.lot.toLowerCase() === choice.lot.toLowerCase();
}

/** "28 Feb 2027" above "34 units in date", for the `lots` that `choice` allows. */
export function formatAvailability(lots: Lot[], choice: LotChoice | null, unit: string): string {
  const total = lots
    .filter((lot) => choice === null || isChosenLot(lot, choice))
    .reduce((sum, lot) => addQuantities(sum, lot.quantity), '0');
  const availability = t('transfers:form.available', {
    quantity: formatQuantityWithUnit(total, unit),
  });
  return choice?.expiry_date
    ? `${formatCalendarDate(choice.expiry_date)}\n${availability}`
    : availability;
}

interface LotChoiceSheetProps {
  product: TransferLineValues['product'];
  lots: Lot[];
  value: LotChoice | null;
  onChange: (choice: LotChoice | null) => void;
  onClose: () => void;
}

export function LotChoiceSheet({ product, lots, value, onChange, onClose }: LotChoiceSheetProps) {
  function selectLot(choice: LotChoice | null) {
    onChange(choice);
    onClose();
  }

  return (
    <BottomSheet title={t('transfers:form.takeFrom')} subtitle={product.name} onClose={onClose}>
      <RowGroup>
        <ChoiceRow
          label={t('transfers:form.earliestExpiry')}
          description={formatAvailability(lots, null, product.unit)}
          checked={value === null}
          onPress={() => selectLot(null)}
        />
        {lots.map((lot) => {
          const choice = { lot: lot.lot, expiry_date: lot.expiry_date };
          return (
            <ChoiceRow
              key={`${lot.lot}/${lot.expiry_date}`}
              label={formatLot(lot.lot)}
              description={formatAvailability(lots, choice, product.unit)}
              checked={value !== null && isChosenLot(lot, value)}
              onPress={() => selectLot(choice)}
            />
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}

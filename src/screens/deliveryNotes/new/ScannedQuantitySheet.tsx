import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { FormFooter } from '@/components/layout/FormFooter';
import type { ScannedProduct } from '@/models/scan';
import { formatCalendarDate } from '@/utils/dates';
import { parseQuantity } from '@/utils/quantities';
import { formatLot, joinDetails } from '@/utils/text';
import { getQuantityError } from '@/utils/validation';

interface ScannedQuantitySheetProps {
  product: ScannedProduct;
  onAdd: (quantity: string) => void;
  onClose: () => void;
}

export function ScannedQuantitySheet({ product, onAdd, onClose }: ScannedQuantitySheetProps) {
  const { t } = useTranslation('deliveryNotes');
  const [typedQuantity, setTypedQuantity] = useState<string>();
  const text = typedQuantity ?? product.entry_quantity;
  const { lot, expiry_date } = product.scan;
  return (
    <BottomSheet
      title={product.name}
      subtitle={joinDetails(formatLot(lot), expiry_date && formatCalendarDate(expiry_date))}
      footer={
        <FormFooter
          primary={{
            label: t('scanner.addToNote'),
            onPress: () => onAdd(parseQuantity(text) ?? text),
          }}
          disabledReason={getQuantityError(text)}
        />
      }
      onClose={onClose}
    >
      <QuantityStepper
        label={t('form.quantityOnNote')}
        unit={product.unit}
        value={text}
        onChange={setTypedQuantity}
      />
    </BottomSheet>
  );
}

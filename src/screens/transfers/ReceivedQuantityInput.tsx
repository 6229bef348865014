import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LabeledInput } from '@/components/form/LabeledInput';
import type { TransferReceipt } from '@/hooks/transfers/useTransferReceipt';
import type { TransferLine } from '@/models/transfers';
import { spacing } from '@/styles/tokens';
import { formatLot, joinDetails } from '@/utils/text';
import { formatQuantityWithUnit, formatUnit } from '@/utils/units';
import { getQuantityError } from '@/utils/validation';

interface ReceivedQuantityInputProps {
  line: TransferLine;
  receipt: TransferReceipt;
}

/** Asks for a line's quantity in the unit of the receiver's product. */
export function ReceivedQuantityInput({ line, receipt }: ReceivedQuantityInputProps) {
  const { t } = useTranslation('transfers');
  const quantity = receipt.getQuantity(line);
  const label = t('receipt.quantityInUnit', {
    sent: formatQuantityWithUnit(line.quantity, line.unit),
    unit: formatUnit(receipt.getOtherUnit(line) ?? line.unit, '2'),
  });

  return (
    <LabeledInput
      label={joinDetails(formatLot(line.lot), label)}
      keyboardType="decimal-pad"
      value={quantity}
      error={quantity ? getQuantityError(quantity) : undefined}
      containerStyle={styles.input}
      onChangeText={(text) => receipt.setQuantity(line, text)}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: spacing.md },
});

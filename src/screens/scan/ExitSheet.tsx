import { useTranslation } from 'react-i18next';

import { QuantityStepper } from '@/components/form/QuantityStepper';
import { Notice } from '@/components/ui/Notice';
import { useExitForm } from '@/hooks/scan/useExitForm';
import { subtractQuantities } from '@/utils/quantities';
import { formatQuantityWithUnit } from '@/utils/units';

import { AllocationList } from './AllocationList';
import { AllocationPlaceholder } from './AllocationPlaceholder';
import { ExpiredStockChoices } from './ExpiredStockChoices';
import { LotChoices } from './LotChoices';
import { StockFormSheet, type ProductSheetProps } from './StockFormSheet';

interface ExitSheetProps extends ProductSheetProps {
  /** Offered when the product has no stock to take. */
  onRecordEntry: () => void;
}

export function ExitSheet({
  product: initialProduct,
  result,
  onRecordEntry,
  onClose,
}: ExitSheetProps) {
  const { t } = useTranslation('scan');
  const form = useExitForm(initialProduct, result, onClose);
  const { allocation, quantity } = form;
  const { preview, needsLotChoice, needsExpiredChoice } = allocation;

  // A discard or another user can change the stock while the sheet is open.
  const product = preview
    ? {
        ...initialProduct,
        total_quantity: preview.total_quantity,
        expired_quantity: subtractQuantities(preview.total_quantity, preview.in_date_quantity),
      }
    : initialProduct;
  const label = quantity
    ? t('exit.submit', { quantity: formatQuantityWithUnit(quantity, product.unit) })
    : t('exit.submitEmpty');
  const missingChoice =
    (needsLotChoice && t('exit.chooseLot')) ||
    (needsExpiredChoice && t('exit.chooseExpired')) ||
    undefined;

  return (
    <StockFormSheet
      product={product}
      result={result}
      write={form.write}
      action={{
        label,
        tone: 'danger',
        disabled: !preview,
        loading: allocation.isFetching,
        onPress: form.submit,
      }}
      disabledReason={missingChoice}
      onClose={onClose}
    >
      <QuantityStepper
        value={form.quantityText}
        onChange={form.setQuantityText}
        unit={product.unit}
        error={form.quantityError}
      />
      {form.hasStockChanged && <Notice tone="warning" message={t('exit.stockChanged')} />}
      <LotChoices allocation={allocation} />
      {allocation.offersExpiredChoice && (
        <ExpiredStockChoices product={product} allocation={allocation} />
      )}
      {preview && !needsLotChoice && (
        <AllocationList preview={preview} isScannedLot={Boolean(allocation.request?.lot)} />
      )}
      {!preview && quantity && (
        <AllocationPlaceholder
          error={allocation.error}
          unit={product.unit}
          onRetry={allocation.refetch}
          onSetQuantity={form.setQuantityText}
          onRecordEntry={onRecordEntry}
        />
      )}
    </StockFormSheet>
  );
}

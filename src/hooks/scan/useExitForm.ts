import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndo } from '@/hooks/movements/useUndo';
import type { Product } from '@/models/products';
import type { ExitRequest, ScanResult } from '@/models/scan';
import { useRecordExitMutation } from '@/services/entities/scan';
import { formatQuantity, parseQuantity } from '@/utils/quantities';
import { formatQuantityWithUnit } from '@/utils/units';
import { getQuantityError } from '@/utils/validation';

import { useExitAllocation } from './useExitAllocation';
import { useStockWrite } from './useStockWrite';

/** The refusals that mean that stock changed after the preview. */
const OUTDATED_PREVIEW_CODES = [
  'allocation_changed',
  'expired_stock_unconfirmed',
  'insufficient_stock',
];

export function useExitForm(product: Product, result: ScanResult | undefined, onSaved: () => void) {
  const { t } = useTranslation('scan');
  const { showUndoToast } = useUndo();
  const [recordExit] = useRecordExitMutation();
  const [quantityText, setQuantityText] = useState(result?.product.unit_count ?? '1');
  const [hasStockChanged, setHasStockChanged] = useState(false);

  const scan = result?.product.scan;
  const quantityError = getQuantityError(quantityText);
  const quantity = quantityError ? null : parseQuantity(quantityText);
  const scannedLot = scan?.is_lot_ambiguous ? null : (scan?.lot ?? null);
  const allocation = useExitAllocation({ productId: product.id, quantity, scannedLot });

  const write = useStockWrite({
    send: (body: ExitRequest, idempotencyKey) => recordExit({ body, idempotencyKey }).unwrap(),
    onSuccess({ operation_id, total_quantity }, body) {
      const message = t('exit.saved', {
        quantity: formatQuantityWithUnit(String(body.quantity), product.unit),
        total: formatQuantity(total_quantity),
      });
      showUndoToast(message, operation_id);
      onSaved();
    },
    onError(error) {
      if (!OUTDATED_PREVIEW_CODES.includes(error.code)) return false;
      setHasStockChanged(true);
      if (allocation.expiredChoice === 'confirm') allocation.chooseExpired(null);
      return true;
    },
  });

  function submit() {
    const { request, preview } = allocation;
    if (!request || !preview) return;
    setHasStockChanged(false);
    write.submit({
      ...request,
      expected_allocation: preview.allocation,
      confirm_expired: allocation.expiredChoice === 'confirm',
      scanned_code: result?.code,
      serial_number: allocation.replacesPackage ? null : scan?.serial_number,
    });
  }

  return {
    quantityText,
    setQuantityText,
    quantity,
    quantityError,
    allocation,
    hasStockChanged,
    write,
    submit,
  };
}
